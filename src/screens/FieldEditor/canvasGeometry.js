import {
  changeRowSpacing,
  listRowPositions,
  moveField,
  resizeField,
  toPixelBox,
} from '../../domain/fieldPositions';
import { clampValue } from '../../domain/geometry';
import { SIZES } from '../../theme';

// Field positions are smaller than a finger, so each one reaches half a touch target further.
const TOUCH_RADIUS = SIZES.touchTarget / 2;

/** The resize handle lies this far outside its corner, which leaves a small field draggable. */
export const HANDLE_OFFSET = 8;

export function toFormPercent({ x, y }, formFrame) {
  return { x: (x / formFrame.width) * 100, y: (y / formFrame.height) * 100 };
}

export function toCanvasBox(fieldPosition, formFrame) {
  const box = toPixelBox(fieldPosition, formFrame);
  return {
    ...box,
    left: formFrame.left + box.left,
    top: formFrame.top + box.top,
  };
}

function getDistance(point, { left, top, width, height }) {
  return Math.hypot(
    point.x - clampValue(point.x, left, left + width),
    point.y - clampValue(point.y, top, top + height),
  );
}

function getHandleBox({ left, top, width, height }) {
  return {
    left: left + width,
    top: top + height,
    width: 2 * HANDLE_OFFSET,
    height: 2 * HANDLE_OFFSET,
  };
}

/** Returns the nearest `{ fieldKey, rowIndex, isHandle }` within reach of `point`, or undefined. */
export function findTouchTarget(point, { template, selectedKey, formFrame }) {
  const targets = listRowPositions(template).map(position => ({
    ...position,
    box: toCanvasBox(position, formFrame),
  }));
  const selectedTargets = targets.filter(
    ({ fieldKey }) => fieldKey === selectedKey,
  );
  const handles = selectedTargets.slice(0, 1).map(target => ({
    ...target,
    isHandle: true,
    box: getHandleBox(target.box),
  }));
  // The sort is stable, so at equal distance the handle wins, then the selected field.
  const [nearestTarget] = [...handles, ...selectedTargets, ...targets]
    .map(target => ({ ...target, distance: getDistance(point, target.box) }))
    .filter(({ distance }) => distance <= TOUCH_RADIUS)
    .sort((left, right) => left.distance - right.distance);
  return nearestTarget;
}

/** Dragging the handle resizes, a later worker row sets the spacing, and anything else moves. */
export function applyDrag(template, { fieldKey, rowIndex, isHandle }, delta) {
  if (isHandle) {
    return resizeField(template, fieldKey, delta);
  }
  return rowIndex > 0
    ? changeRowSpacing(template, delta.y / rowIndex)
    : moveField(template, fieldKey, delta);
}
