import { FORM_FIELDS } from './formFields';
import { clampValue } from './geometry';
import { MAX_WORKER_COUNT } from './limits';

// Every value is a percentage of the form. Each edit returns a new template.

const MIN_SIZE = { w: 1.5, h: 1.2 };
const FOLLOWING_ROW_COUNT = MAX_WORKER_COUNT - 1;

function clampPercent(value, minimum, maximum) {
  return Math.round(clampValue(value, minimum, maximum) * 100) / 100;
}

function listWorkerPositions({ fieldPositions }) {
  return Object.entries(fieldPositions)
    .filter(([fieldKey]) => FORM_FIELDS[fieldKey].isPerWorker)
    .map(([, fieldPosition]) => fieldPosition);
}

/** The lowest edge of the first row at which all rows of the field lie on the form. */
function getMaxBottom(template, fieldKey) {
  return FORM_FIELDS[fieldKey].isPerWorker
    ? 100 - FOLLOWING_ROW_COUNT * template.workerRowSpacing
    : 100;
}

function setFieldPosition(template, fieldKey, fieldPosition) {
  return {
    ...template,
    fieldPositions: { ...template.fieldPositions, [fieldKey]: fieldPosition },
  };
}

/** Returns `{ fieldKey, rowIndex, x, y, w, h }` for each field, and four times for a worker field. */
export function listRowPositions({ fieldPositions, workerRowSpacing }) {
  return Object.entries(fieldPositions).flatMap(([fieldKey, fieldPosition]) => {
    const rowCount = FORM_FIELDS[fieldKey].isPerWorker ? MAX_WORKER_COUNT : 1;
    return Array.from({ length: rowCount }, (_, rowIndex) => ({
      ...fieldPosition,
      fieldKey,
      rowIndex,
      y: fieldPosition.y + rowIndex * workerRowSpacing,
    }));
  });
}

export function toPixelBox({ x, y, w, h }, formSize) {
  return {
    left: (x * formSize.width) / 100,
    top: (y * formSize.height) / 100,
    width: (w * formSize.width) / 100,
    height: (h * formSize.height) / 100,
  };
}

export function moveField(template, fieldKey, delta) {
  const { x, y, w, h } = template.fieldPositions[fieldKey];
  return setFieldPosition(template, fieldKey, {
    x: clampPercent(x + delta.x, 0, 100 - w),
    y: clampPercent(y + delta.y, 0, getMaxBottom(template, fieldKey) - h),
    w,
    h,
  });
}

export function resizeField(template, fieldKey, delta) {
  const { x, y, w, h } = template.fieldPositions[fieldKey];
  return setFieldPosition(template, fieldKey, {
    x,
    y,
    w: clampPercent(w + delta.x, MIN_SIZE.w, 100 - x),
    h: clampPercent(
      h + delta.y,
      MIN_SIZE.h,
      getMaxBottom(template, fieldKey) - y,
    ),
  });
}

export function changeRowSpacing(template, deltaY) {
  const lowestEdge = Math.max(
    ...listWorkerPositions(template).map(({ y, h }) => y + h),
  );
  const maxSpacing = (100 - lowestEdge) / FOLLOWING_ROW_COUNT;
  return {
    ...template,
    workerRowSpacing: clampPercent(
      template.workerRowSpacing + deltaY,
      MIN_SIZE.h,
      maxSpacing,
    ),
  };
}

/** Adds a field around `center`. A further worker field continues the existing row. */
export function addField(template, fieldKey, center) {
  const { w, h, isPerWorker } = FORM_FIELDS[fieldKey];
  const neighbor = isPerWorker && listWorkerPositions(template).at(-1);
  const fieldPosition = neighbor
    ? { x: neighbor.x + neighbor.w, y: neighbor.y, w, h: neighbor.h }
    : { x: center.x - w / 2, y: center.y - h / 2, w, h };
  // A move by zero clamps the position to the form.
  return moveField(
    setFieldPosition(template, fieldKey, fieldPosition),
    fieldKey,
    { x: 0, y: 0 },
  );
}

export function removeField(template, fieldKey) {
  const { [fieldKey]: removedPosition, ...fieldPositions } =
    template.fieldPositions;
  return { ...template, fieldPositions };
}
