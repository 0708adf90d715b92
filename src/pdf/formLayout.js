import { listRowPositions, toPixelBox } from '../domain/fieldPositions';
import { FORM_FIELDS } from '../domain/formFields';
import { fitSize } from '../domain/geometry';
import { getImageSize } from '../domain/images';
import { PAPER_COLORS } from '../paperColors';
import { wrapText } from './wrapText';

const PIXELS_PER_POINT = 96 / 72;
const FONT_SIZES_IN_POINTS = [10.5, 10, 9.5, 9, 8.5, 8, 7.5, 7];
const LINE_HEIGHT_FACTOR = 1.2;
const TEXT_PADDING = 3;
const ATTACHMENT_REFERENCES = ['siehe Anlage', 's. Anl.'];
const SHORTEST_REFERENCE = 'Anl.';

function createTextStyle(sizeInPoints, align) {
  const size = sizeInPoints * PIXELS_PER_POINT;
  return {
    size,
    lineHeight: size * LINE_HEIGHT_FACTOR,
    weight: 400,
    color: PAPER_COLORS.ink,
    align,
  };
}

/** Returns `{ lines, style }` at the largest font size that fits `box` with whole words, or null. */
function fitText(text, box, align) {
  const width = box.width - 2 * TEXT_PADDING;
  const words = text.split(/\s/);
  for (const sizeInPoints of FONT_SIZES_IN_POINTS) {
    const style = createTextStyle(sizeInPoints, align);
    const lines = wrapText(text, style, width);
    const breaksWord = words.some(
      word => wrapText(word, style, width).length > 1,
    );
    // One line of the smallest size is allowed in a box of any height.
    const isSmallestLine =
      lines.length === 1 && sizeInPoints === FONT_SIZES_IN_POINTS.at(-1);
    if (
      !breaksWord &&
      (lines.length * style.lineHeight <= box.height || isSmallestLine)
    ) {
      return { lines, style };
    }
  }
  return null;
}

function fitReference(box, align) {
  const fittedReference = ATTACHMENT_REFERENCES.map(reference =>
    fitText(reference, box, align),
  ).find(Boolean);
  return (
    fittedReference ?? {
      lines: [SHORTEST_REFERENCE],
      style: createTextStyle(FONT_SIZES_IN_POINTS.at(-1), align),
    }
  );
}

function layOutText(text, box, fieldType) {
  const align = fieldType === 'cross' ? 'center' : 'left';
  const fittedText = fitText(text, box, align);
  const { lines, style } = fittedText ?? fitReference(box, align);
  const spareHeight = box.height - lines.length * style.lineHeight;
  return {
    lines,
    style,
    left: TEXT_PADDING,
    top:
      fieldType === 'multiline'
        ? Math.min(TEXT_PADDING, spareHeight / 2)
        : spareHeight / 2,
    width: box.width - 2 * TEXT_PADDING,
    isOverflowing: fittedText === null,
  };
}

function layOutValue(value, box, fieldType) {
  switch (fieldType) {
    case 'signature':
      return { svgPath: value };
    case 'image':
      return { imageUri: value, imageSize: fitSize(getImageSize(value), box) };
    default:
      return { textLayout: layOutText(value, box, fieldType) };
  }
}

function getFieldValues(field, printData) {
  return field.isPerWorker
    ? printData.timesheet.workerEntries.map(entry =>
        field.getValue(printData, entry),
      )
    : [field.getValue(printData)];
}

/**
 * Returns `{ field, rowIndex, box }` for each position on a form of `formSize` px. A filled
 * one also has `svgPath`, or `imageUri` and `imageSize`, or a `textLayout` relative to its box.
 */
export function layOutFormFields(printData, formSize) {
  return listRowPositions(printData.template).map(
    ({ fieldKey, rowIndex, ...fieldPosition }) => {
      const field = FORM_FIELDS[fieldKey];
      const box = toPixelBox(fieldPosition, formSize);
      const value = getFieldValues(field, printData)[rowIndex];
      return {
        field,
        rowIndex,
        box,
        ...(value && layOutValue(value, box, field.type)),
      };
    },
  );
}

/** Returns the fields that have a value but no position, neither their own nor a variant's. */
export function findUnpositionedFields(printData) {
  const filledFields = Object.values(FORM_FIELDS).filter(field =>
    getFieldValues(field, printData).some(Boolean),
  );
  const printedKeys = filledFields
    .filter(field => field.key in printData.template.fieldPositions)
    .map(field => field.variantOf ?? field.key);
  return filledFields.filter(
    field =>
      !field.isOptional && !field.variantOf && !printedKeys.includes(field.key),
  );
}
