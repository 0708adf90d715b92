import { darkenUntilReadable, getReadableTextColor } from '../domain/colors';
import { fitSize } from '../domain/geometry';
import { getImageSize } from '../domain/images';
import { PAPER_COLORS } from '../paperColors';
import {
  createBoxBlock,
  createImageBlock,
  createSpacer,
  createTextBlock,
  EMPTY_BLOCK,
  offsetBlock,
  overlayBlocks,
  stackBlocks,
} from './blocks';
import { measureText } from './fonts';
import { CONTENT_WIDTH, TEXT_STYLES } from './pageStyle';

const HORIZONTAL_PADDING = 26;
const VERTICAL_PADDING = 20;
const GAP = 14;
const LOGO_PADDING = 7;
const LOGO_BOUNDS = { width: 130, height: 44 };
const LOGO_BOX_HEIGHT = LOGO_BOUNDS.height + 2 * LOGO_PADDING;

/** A white box keeps a transparent logo visible on any accent colour. */
function createLogoColumn(logoUri) {
  if (!logoUri) {
    return { block: EMPTY_BLOCK, reservedWidth: 0 };
  }
  const logoSize = fitSize(getImageSize(logoUri), LOGO_BOUNDS);
  const width = Math.max(LOGO_BOX_HEIGHT, logoSize.width + 2 * LOGO_PADDING);
  const block = overlayBlocks([
    createBoxBlock({
      width,
      height: LOGO_BOX_HEIGHT,
      color: PAPER_COLORS.page,
      radius: 8,
    }),
    offsetBlock(
      createImageBlock(logoUri, logoSize),
      (width - logoSize.width) / 2,
      (LOGO_BOX_HEIGHT - logoSize.height) / 2,
    ),
  ]);
  return { block, reservedWidth: width + GAP };
}

function createTitleBlock({ title, subtitle, color, width }) {
  const fitsOneLine = measureText(title, TEXT_STYLES.title) <= width;
  const titleStyle = fitsOneLine
    ? TEXT_STYLES.title
    : { ...TEXT_STYLES.title, size: 18, lineHeight: 23 };
  return stackBlocks([
    createTextBlock(title, { ...titleStyle, color }, width),
    createTextBlock(
      subtitle,
      { ...TEXT_STYLES.emphasis, weight: 400, color },
      width,
    ),
  ]);
}

/** The coloured band of a first page: template logo, title, company name and company logo. */
export function createHeaderBlock({ title, subtitle, template, settings }) {
  const color = getReadableTextColor(template.accentColor);
  const templateLogo = createLogoColumn(template.headerLogoUri);
  const companyLogo = createLogoColumn(settings.logoUri);
  const textLeft = HORIZONTAL_PADDING + templateLogo.reservedWidth;
  const textRight =
    CONTENT_WIDTH - HORIZONTAL_PADDING - companyLogo.reservedWidth;
  const companyWidth = Math.min(
    Math.ceil(measureText(settings.companyName, TEXT_STYLES.emphasis)),
    (textRight - textLeft) * 0.42,
  );
  const titleWidth = textRight - textLeft - companyWidth - GAP;
  const companyStyle = { ...TEXT_STYLES.emphasis, color, align: 'right' };
  const columns = [
    { x: HORIZONTAL_PADDING, block: templateLogo.block },
    {
      x: textLeft,
      block: createTitleBlock({ title, subtitle, color, width: titleWidth }),
    },
    {
      x: textRight - companyWidth,
      block: createTextBlock(settings.companyName, companyStyle, companyWidth),
    },
    { x: textRight + GAP, block: companyLogo.block },
  ];
  const height =
    Math.max(LOGO_BOX_HEIGHT, ...columns.map(({ block }) => block.height)) +
    2 * VERTICAL_PADDING;
  return overlayBlocks([
    createBoxBlock({
      width: CONTENT_WIDTH,
      height,
      color: template.accentColor,
      radius: 10,
    }),
    ...columns.map(({ x, block }) =>
      offsetBlock(block, x, (height - block.height) / 2),
    ),
  ]);
}

/** The one-line header of every later page. */
export function createContinuationHeaderBlock({ title, subtitle, template }) {
  const color = darkenUntilReadable(template.accentColor);
  return stackBlocks([
    createTextBlock(
      `${title} · ${subtitle}`,
      { ...TEXT_STYLES.emphasis, color },
      CONTENT_WIDTH,
    ),
    createSpacer(8),
    createBoxBlock({ width: CONTENT_WIDTH, height: 2, color }),
  ]);
}
