import { joinDetails } from '../domain/formatting';
import { fitSize } from '../domain/geometry';
import { getImageSize } from '../domain/images';
import {
  createImageBlock,
  createLinesBlock,
  createSignatureBlock,
  EMPTY_BLOCK,
  offsetBlock,
  overlayBlocks,
} from './blocks';
import { findUnpositionedFields, layOutFormFields } from './formLayout';
import {
  createFooterBlock,
  createWatermarkBlock,
  getWatermarkText,
} from './pageMarks';
import { LANDSCAPE_PAGE, PORTRAIT_PAGE } from './pageStyle';
import { buildAttachmentPages } from './standardPages';
import { HIDDEN_BREAK_NOTE } from './timesheetSections';

const FOOTER_MARGIN = { side: 40, bottom: 18 };

function createFormFooter(
  { timesheet, template, settings, signature },
  pageSize,
  pageCount,
) {
  const footerText = joinDetails([
    `Auftrag ${timesheet.jobNumber}`,
    settings.companyName,
    !template.showBreak && HIDDEN_BREAK_NOTE,
    !template.fieldPositions.footerText && template.footerText,
  ]);
  return createFooterBlock({
    footerText,
    signature,
    pageNumber: 1,
    pageCount,
    width: pageSize.width - 2 * FOOTER_MARGIN.side,
  });
}

/** The form is scaled into the space above the footer, so the footer covers none of it. */
export function getFormGeometry(printData) {
  const imageSize = getImageSize(printData.template.backgroundImageUri);
  const isLandscape = imageSize.width > imageSize.height;
  const pageSize = isLandscape ? LANDSCAPE_PAGE : PORTRAIT_PAGE;
  const footerTop =
    pageSize.height -
    FOOTER_MARGIN.bottom -
    createFormFooter(printData, pageSize, 1).height;
  return {
    isLandscape,
    pageSize,
    footerTop,
    formSize: fitSize(imageSize, { width: pageSize.width, height: footerTop }),
  };
}

function createFieldBlock({ box, svgPath, imageUri, imageSize, textLayout }) {
  if (svgPath) {
    return offsetBlock(createSignatureBlock(svgPath, box), box.left, box.top);
  }
  if (imageUri) {
    return offsetBlock(
      createImageBlock(imageUri, imageSize),
      box.left,
      box.top,
    );
  }
  if (!textLayout) {
    return EMPTY_BLOCK;
  }
  const { lines, style, width, left, top } = textLayout;
  return offsetBlock(
    createLinesBlock(lines, style, width),
    box.left + left,
    box.top + top,
  );
}

/** The client's form, followed by an attachment for every value that it cannot hold. */
export function buildFormPages(printData) {
  const { isLandscape, pageSize, footerTop, formSize } =
    getFormGeometry(printData);
  const fieldLayouts = layOutFormFields(printData, formSize);
  const attachedFields = [
    ...findUnpositionedFields(printData),
    ...fieldLayouts
      .filter(({ textLayout }) => textLayout?.isOverflowing)
      .map(({ field }) => field),
  ];
  const attachmentPages =
    attachedFields.length > 0
      ? buildAttachmentPages(
          printData,
          attachedFields.map(field => field.section),
        )
      : [];
  const formBlock = overlayBlocks([
    createImageBlock(printData.template.backgroundImageUri, formSize),
    ...fieldLayouts.map(createFieldBlock),
  ]);
  const block = overlayBlocks([
    offsetBlock(formBlock, (pageSize.width - formSize.width) / 2, 0),
    offsetBlock(
      createFormFooter(printData, pageSize, 1 + attachmentPages.length),
      FOOTER_MARGIN.side,
      footerTop,
    ),
    createWatermarkBlock(getWatermarkText(printData.signature), pageSize),
  ]);
  return [{ isLandscape, block }, ...attachmentPages];
}
