import { formatTimestamp } from '../domain/formatting';
import { CONFIRMATION_SENTENCE, REMARK_LABEL } from '../labels';
import { PAPER_COLORS } from '../paperColors';
import {
  createBoxBlock,
  createSignatureBlock,
  createSpacer,
  createTextBlock,
  EMPTY_BLOCK,
  offsetBlock,
  overlayBlocks,
  stackBlocks,
} from './blocks';
import { CONTENT_WIDTH, TEXT_STYLES } from './pageStyle';
import { createHeadingBlock } from './sections';

const SIGNATURE_SIZE = { width: 272, height: 72 };

function createSignerBlock(signature) {
  const { width, height } = SIGNATURE_SIZE;
  const caption = signature
    ? `${signature.signerName} · ${formatTimestamp(signature.signedAt)}`
    : 'Datum, Name, Unterschrift';
  return stackBlocks([
    signature
      ? createSignatureBlock(signature.svgPath, SIGNATURE_SIZE)
      : createSpacer(height),
    createSpacer(4),
    createBoxBlock({ width, height: 1, color: PAPER_COLORS.text }),
    createSpacer(5),
    createTextBlock(caption, { ...TEXT_STYLES.body, size: 12 }, width),
  ]);
}

function createRemarkBlock(remark, color) {
  return stackBlocks([
    createHeadingBlock(REMARK_LABEL, color),
    createTextBlock(remark, TEXT_STYLES.body, CONTENT_WIDTH),
    createSpacer(8),
  ]);
}

/** One block, so that remark, sentence, signature, name and time always share a page. */
export function createConfirmationBlock(signature, color) {
  const signerLeft = CONTENT_WIDTH - SIGNATURE_SIZE.width;
  const signerBlock = createSignerBlock(signature);
  const sentenceBlock = stackBlocks([
    createHeadingBlock('Bestätigung des Kunden', color),
    createTextBlock(CONFIRMATION_SENTENCE, TEXT_STYLES.body, signerLeft),
  ]);
  return stackBlocks([
    createSpacer(20),
    signature?.remark
      ? createRemarkBlock(signature.remark, color)
      : EMPTY_BLOCK,
    overlayBlocks([
      offsetBlock(sentenceBlock, 0, signerBlock.height - sentenceBlock.height),
      offsetBlock(signerBlock, signerLeft, 0),
    ]),
  ]);
}
