import { createHash } from 'node:crypto';
import { calculateSignatureChecksum } from '../../src/domain/signatureChecksum';
import {
  buildSvgPath,
  fitStrokes,
  hasSufficientStroke,
} from '../../src/domain/signaturePath';
import { buildStrokes } from '../../test-utils/builders';

test.each([
  [9, false],
  [10, true],
])('a stroke of %d points is sufficient: %s', (pointCount, expected) => {
  expect(hasSufficientStroke(buildStrokes(pointCount))).toBe(expected);
});

test('crops the path to the bounding box of the strokes', () => {
  expect(
    buildSvgPath([
      [
        { x: 100, y: 60 },
        { x: 130, y: 50 },
      ],
    ]),
  ).toBe('M0 10L30 0');
});

test('keeps a one-point stroke as a dot', () => {
  expect(buildSvgPath([[{ x: 5, y: 5 }]])).toBe('M0 0L0 0');
});

test('leaves strokes that fit the pad unchanged', () => {
  const strokes = buildStrokes();

  expect(fitStrokes(strokes, { width: 800, height: 200 })).toBe(strokes);
});

test('scales strokes uniformly into a narrower pad', () => {
  const strokes = [
    [
      { x: 0, y: 0 },
      { x: 540, y: 100 },
    ],
  ];

  expect(fitStrokes(strokes, { width: 300, height: 500 })).toEqual([
    [
      { x: 15, y: 225 },
      { x: 285, y: 275 },
    ],
  ]);
});

test('derives the checksum from the SHA-256 of the documented JSON', () => {
  const json =
    '{"clientSnapshot":"a","contentSnapshot":"b","remark":"c","signedAt":"d","signerName":"Ü","svgPath":"f"}';
  const expected = createHash('sha256')
    .update(json)
    .digest('hex')
    .slice(0, 16)
    .toUpperCase();

  expect(calculateSignatureChecksum({ ...JSON.parse(json), valid: true })).toBe(
    expected,
  );
});
