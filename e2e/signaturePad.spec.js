import { expect, test } from './support/fixtures';
import { describeTimesheet } from './support/records';

test.beforeEach(async ({ app }) => {
  await app.open({ timesheets: [describeTimesheet()] });
  await app.tapButtons(/K-1001/, 'Unterschreiben');
});

function getExtent(values) {
  return Math.max(...values) - Math.min(...values);
}

/** Confirms, and expects one stored stroke with the aspect ratio of `points`. */
async function expectStoredStroke(app, points) {
  await app.fillFields({ 'Name in Druckbuchstaben': 'Maria Berger' });
  await app.tapButtons('Bestätigen');
  const svgPath = await app
    .getByRole('img', 'Unterschrift von Maria Berger')
    .locator('path')
    .getAttribute('d');
  const storedPoints = [...svgPath.matchAll(/([\d.]+) ([\d.]+)/g)].map(
    ([, x, y]) => ({ x, y }),
  );
  const getAspectRatio = list =>
    getExtent(list.map(({ x }) => x)) / getExtent(list.map(({ y }) => y));

  expect(svgPath.match(/M/g)).toHaveLength(1);
  expect(getAspectRatio(storedPoints) / getAspectRatio(points)).toBeCloseTo(
    1,
    1,
  );
}

const THUMB = { id: 1, x: 350, y: 500 };

test('ignores a thumb that lands during the stroke', async ({ app }) => {
  const points = await app.getSignaturePoints();

  await app.sendTouchFrames(
    points.map((point, index) =>
      index > 20 && index < 40 ? [point, THUMB] : [point],
    ),
  );

  await expectStoredStroke(app, points);
});

test('ignores a thumb that rests before the stroke starts', async ({ app }) => {
  const points = await app.getSignaturePoints();

  await app.sendTouchFrames([
    [THUMB],
    ...points.map(point => [THUMB, point]),
    [THUMB],
  ]);

  await expectStoredStroke(app, points);
});

test('keeps a wide signature undistorted when the device rotates', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await app.waitUntilStable();
  const points = (await app.getSignaturePoints()).map(point => ({
    ...point,
    x: point.x * 2.5,
  }));
  await app.sendTouchFrames(points.map(point => [point]));

  await page.setViewportSize({ width: 390, height: 844 });

  await expectStoredStroke(app, points);
});
