import { FORM_CELLS } from './files';

const HANDLE_OFFSET = 8;

/** Adds the field `label` in the open field editor, then drags and resizes it onto its cell. */
export async function positionField(app, label) {
  await app.tapButtons('Feld hinzufügen', label);
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
  const form = await app.page
    .getByLabel('Formular', { exact: true })
    .boundingBox();
  const toPoint = (x, y) => ({
    x: form.x + (x * form.width) / 100,
    y: form.y + (y * form.height) / 100,
  });
  const offsetPoint = (point, offset) => ({
    x: point.x + offset,
    y: point.y + offset,
  });
  const { x, y, w, h } = FORM_CELLS[label];

  const box = await app.getButton(label).boundingBox();
  await app.dragFinger(offsetPoint(box, 3), offsetPoint(toPoint(x, y), 3));
  const movedBox = await app.getButton(label).boundingBox();
  const corner = {
    x: movedBox.x + movedBox.width,
    y: movedBox.y + movedBox.height,
  };
  await app.dragFinger(
    offsetPoint(corner, HANDLE_OFFSET),
    offsetPoint(toPoint(x + w, y + h), HANDLE_OFFSET),
  );
}
