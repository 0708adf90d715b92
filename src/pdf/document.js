import escapeHtml from 'escape-html';
import { getImageClassName, rotateBlock } from './blocks';
import { buildFontCss } from './fonts';
import { LANDSCAPE_PAGE, PORTRAIT_PAGE } from './pageStyle';

const PREVIEW_MARGIN = 32;

// Scripts run during the conversion, so the policy allows only inline styles and data URIs.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

// iOS drops backgrounds without print-color-adjust. Containment keeps the print engine
// from searching each page for breaks, which is slow in a long document.
function buildPageCss({ width, height }) {
  return `@page{margin:0}
html{-webkit-print-color-adjust:exact;print-color-adjust:exact;-webkit-text-size-adjust:100%}
body{margin:0;font-family:Inter,sans-serif;text-rendering:geometricPrecision}
section{position:relative;width:${width}px;height:${height}px;overflow:hidden;contain:strict;background:#fff}
section+section{break-before:page}
div,p,svg{position:absolute;left:0;top:0;margin:0;white-space:pre}
path{fill:none;stroke-linecap:round;stroke-linejoin:round}
.image{background-size:100% 100%;background-repeat:no-repeat}
@media screen{body{width:${width}px;padding:0 ${PREVIEW_MARGIN}px}section{margin:${PREVIEW_MARGIN}px 0;box-shadow:0 4px 16px #0003}}`;
}

function buildImageCss(imageDataUris) {
  return [...imageDataUris]
    .map(
      ([imageUri, dataUri]) =>
        `.${getImageClassName(imageUri)}{background-image:url(${dataUri})}`,
    )
    .join('\n');
}

/** A file has one paper size, so a landscape page among portrait pages is turned. */
function buildSectionHtml(page, isLandscapeDocument) {
  const block =
    page.isLandscape && !isLandscapeDocument
      ? rotateBlock(page.block, -90, PORTRAIT_PAGE.height)
      : page.block;
  return `<section>${block.html}</section>`;
}

/**
 * Joins `pages` into the self-contained HTML that both the preview and the PDF show.
 * `imageDataUris` is a Map from relative image path to data URI.
 */
export function buildPdfDocument({ title, pages, imageDataUris }) {
  const isLandscape = pages.every(page => page.isLandscape);
  const pageSize = isLandscape ? LANDSCAPE_PAGE : PORTRAIT_PAGE;
  const body = pages.map(page => buildSectionHtml(page, isLandscape)).join('');
  const html = `<!doctype html><html lang="de"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(title)}</title>
<style>${buildPageCss(pageSize)}
${buildFontCss(body)}
${buildImageCss(imageDataUris)}</style></head><body>${body}</body></html>`;
  return {
    title,
    html,
    isLandscape,
    pageCount: pages.length,
    previewWidth: pageSize.width + 2 * PREVIEW_MARGIN,
  };
}
