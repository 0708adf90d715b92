import { joinDetails } from '../domain/formatting';
import { formatSignatureChecksum } from '../domain/signatureChecksum';
import { EARLIER_VERSION_LABEL } from '../labels';
import { PAPER_COLORS } from '../paperColors';
import {
  createLinesBlock,
  createTextBlock,
  EMPTY_BLOCK,
  offsetBlock,
  overlayBlocks,
  rotateBlock,
} from './blocks';
import { TEXT_STYLES } from './pageStyle';

const PAGE_LABEL_WIDTH = 280;
const WATERMARK_WIDTH = 1000;
const WATERMARK_STYLE = {
  size: 96,
  lineHeight: 120,
  weight: 600,
  color: PAPER_COLORS.watermark,
  align: 'center',
};

/** Returns "" for a valid signature. */
export function getWatermarkText(signature) {
  if (!signature) {
    return 'UNSIGNIERT';
  }
  return signature.valid ? '' : EARLIER_VERSION_LABEL;
}

export function createWatermarkBlock(watermarkText, pageSize) {
  if (!watermarkText) {
    return EMPTY_BLOCK;
  }
  const textBlock = createLinesBlock(
    [watermarkText],
    WATERMARK_STYLE,
    WATERMARK_WIDTH,
  );
  const centeredBlock = offsetBlock(
    textBlock,
    -WATERMARK_WIDTH / 2,
    -textBlock.height / 2,
  );
  return offsetBlock(
    rotateBlock(centeredBlock, -35),
    pageSize.width / 2,
    pageSize.height / 2,
  );
}

/** Draws `footerText` on the left, and the checksum and the page number on the right. */
export function createFooterBlock({
  footerText,
  signature,
  pageNumber,
  pageCount,
  width,
}) {
  const pageLabel = joinDetails([
    signature && formatSignatureChecksum(signature.signatureChecksum),
    `Seite ${pageNumber} von ${pageCount}`,
  ]);
  const textWidth = width - PAGE_LABEL_WIDTH;
  const textBlock = createTextBlock(footerText, TEXT_STYLES.note, textWidth);
  const labelBlock = createLinesBlock(
    [pageLabel],
    { ...TEXT_STYLES.note, align: 'right' },
    PAGE_LABEL_WIDTH,
  );
  return overlayBlocks([
    textBlock,
    offsetBlock(
      labelBlock,
      textWidth,
      Math.max(0, textBlock.height - labelBlock.height),
    ),
  ]);
}
