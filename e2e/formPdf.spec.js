import {
  buildFormTemplate,
  buildTestPrintData,
  buildWorkerEntry,
} from '../test-utils/builders';
import { buildPngFile, toDataUri } from './support/files';
import { expect, test } from './support/fixtures';
import { findColorBounds } from './support/readPdf';

const POINTS_PER_MILLIMETER = 72 / 25.4;
const FORM_SIZES = {
  portrait: { width: 210, height: 297 },
  landscape: { width: 297, height: 210 },
};

/** The form is one yellow rectangle, so that its position can be measured in the PDF. */
function printForm(printTimesheet, formSize, timesheet) {
  const backgroundImageUri = `images/form_${formSize.width}x${formSize.height}.png`;
  const dataUri = toDataUri(buildPngFile({ ...formSize, color: '#FFFF00' }));
  return printTimesheet(
    buildTestPrintData({
      timesheet,
      template: buildFormTemplate({ backgroundImageUri }),
    }),
    new Map([[backgroundImageUri, dataUri]]),
  );
}

for (const [orientation, formSize] of Object.entries(FORM_SIZES)) {
  test(`prints values within 1 mm of their positions on a ${orientation} form`, async ({
    printTimesheet,
  }) => {
    const { fieldPositions, workerRowSpacing } = buildFormTemplate();
    const positionsByText = {
      '08.01.2027': fieldPositions.billingDate,
      'Maria Berger': fieldPositions.signerName,
      '15:30': fieldPositions.workerEnd,
      Anton: fieldPositions.workerName,
      Dora: {
        ...fieldPositions.workerName,
        y: fieldPositions.workerName.y + 3 * workerRowSpacing,
      },
    };
    const workerEntries = ['Anton', 'Berta', 'Cem', 'Dora'].map(name =>
      buildWorkerEntry({ name }),
    );

    const pages = await printForm(printTimesheet, formSize, { workerEntries });

    expect(pages).toHaveLength(1);
    const form = await findColorBounds(pages[0], [255, 255, 0]);
    for (const [text, { x, y, h }] of Object.entries(positionsByText)) {
      const item = pages[0].items.find(candidate => candidate.text === text);
      const expectedLeft = form.left + ((form.right - form.left) * x) / 100;
      const expectedMiddle =
        form.top + ((form.bottom - form.top) * (y + h / 2)) / 100;
      const capitalMiddle = item.baseline - item.fontSize * 0.36;
      expect(Math.abs(item.left - expectedLeft), text).toBeLessThan(
        POINTS_PER_MILLIMETER,
      );
      expect(Math.abs(capitalMiddle - expectedMiddle), text).toBeLessThan(
        POINTS_PER_MILLIMETER,
      );
    }
  });
}

test('turns a landscape form onto a portrait page when an attachment follows', async ({
  printTimesheet,
}) => {
  const pages = await printForm(printTimesheet, FORM_SIZES.landscape, {
    distanceKm: 12,
  });

  expect(pages.map(({ width, height }) => width < height)).toEqual([
    true,
    true,
  ]);
  const { left, top, right, bottom } = await findColorBounds(
    pages[0],
    [255, 255, 0],
  );
  expect((bottom - top) / (right - left)).toBeCloseTo(297 / 210, 1);
});
