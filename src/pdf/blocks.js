import escapeHtml from 'escape-html';
import { getSvgAttributes } from '../domain/signaturePath';
import { PAPER_COLORS } from '../paperColors';
import { wrapText } from './wrapText';

// A block is `{ height, html }`, drawn from its top left corner, in px. This module
// is the only one that puts text or attribute values into a page, and it escapes them.

export const EMPTY_BLOCK = { height: 0, html: '' };

function toCssValue(value) {
  return typeof value === 'number'
    ? `${Math.round(value * 100) / 100}px`
    : value;
}

function buildStyleAttribute(declarations) {
  const css = Object.entries(declarations)
    .filter(([, value]) => value)
    .map(([property, value]) => `${property}:${toCssValue(value)}`)
    .join(';');
  return `style="${escapeHtml(css)}"`;
}

/** `style` is `{ size, lineHeight, weight, color, align }`. */
export function createLinesBlock(lines, style, width) {
  if (lines.length === 0) {
    return EMPTY_BLOCK;
  }
  const styleAttribute = buildStyleAttribute({
    width,
    'font-size': style.size,
    'line-height': style.lineHeight,
    'font-weight': String(style.weight),
    'text-align': style.align,
    color: style.color,
  });
  return {
    height: lines.length * style.lineHeight,
    html: `<p ${styleAttribute}>${escapeHtml(lines.join('\n'))}</p>`,
  };
}

export function createTextBlock(text, style, width) {
  return createLinesBlock(wrapText(text, style, width), style, width);
}

export function createBoxBlock({ width, height, color, radius }) {
  const styleAttribute = buildStyleAttribute({
    width,
    height,
    background: color,
    'border-radius': radius,
  });
  return { height, html: `<div ${styleAttribute}></div>` };
}

/** A document defines each image once, as a CSS class of this name. */
export function getImageClassName(imageUri) {
  return imageUri.replace(/\W/g, '-');
}

export function createImageBlock(imageUri, { width, height }) {
  return {
    height,
    html: `<div class="image ${getImageClassName(imageUri)}" ${buildStyleAttribute({ width, height })}></div>`,
  };
}

/** Draws the signature undistorted at the bottom left of its box. */
export function createSignatureBlock(svgPath, { width, height }) {
  const { viewBox, strokeWidth } = getSvgAttributes(svgPath);
  const path = `<path d="${escapeHtml(svgPath)}" stroke="${PAPER_COLORS.ink}" stroke-width="${strokeWidth}"/>`;
  return {
    height,
    html: `<svg viewBox="${viewBox}" preserveAspectRatio="xMinYMax" ${buildStyleAttribute({ width, height })}>${path}</svg>`,
  };
}

export function createSpacer(height) {
  return { height, html: '' };
}

/** Moves `block` by `x` and `y`; the returned height includes `y`. */
export function offsetBlock(block, x, y) {
  const needsWrapper = block.html !== '' && (x !== 0 || y !== 0);
  return {
    height: y + block.height,
    html: needsWrapper
      ? `<div ${buildStyleAttribute({ left: x, top: y })}>${block.html}</div>`
      : block.html,
  };
}

/**
 * Rotates `block` clockwise around its top left corner, then moves it down by `translateY`.
 * An offset in its place would lay the block out across a page break.
 */
export function rotateBlock(block, degrees, translateY = 0) {
  return {
    ...block,
    html: `<div ${buildStyleAttribute({ transform: `translateY(${translateY}px) rotate(${degrees}deg)` })}>${block.html}</div>`,
  };
}

/** Draws `blocks` from the same corner. */
export function overlayBlocks(blocks) {
  return {
    height: Math.max(0, ...blocks.map(block => block.height)),
    html: blocks.map(block => block.html).join(''),
  };
}

/** Draws `blocks` below each other. */
export function stackBlocks(blocks) {
  const offsetBlocks = [];
  for (const block of blocks) {
    offsetBlocks.push(offsetBlock(block, 0, offsetBlocks.at(-1)?.height ?? 0));
  }
  return overlayBlocks(offsetBlocks);
}
