const MIN_STROKE_POINT_COUNT = 10;
const PAD_FILL_FACTOR = 0.9;

export function hasSufficientStroke(strokes) {
  return strokes.some(points => points.length >= MIN_STROKE_POINT_COUNT);
}

function formatPoint({ x, y }) {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Smooths with quadratic curves. A single point gives a zero-length line, drawn as a dot. */
function buildStrokePath(points) {
  const curves = points.slice(1, -1).map((point, index) => {
    const nextPoint = points[index + 2];
    const midpoint = {
      x: (point.x + nextPoint.x) / 2,
      y: (point.y + nextPoint.y) / 2,
    };
    return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  return `M${formatPoint(points[0])}${curves.join('')}L${formatPoint(points.at(-1))}`;
}

function getBoundingBox(points) {
  return points.reduce(
    (box, { x, y }) => ({
      left: Math.min(box.left, x),
      top: Math.min(box.top, y),
      right: Math.max(box.right, x),
      bottom: Math.max(box.bottom, y),
    }),
    { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity },
  );
}

/** Scales and centres `strokes` uniformly when they reach beyond a pad of `padSize`. */
export function fitStrokes(strokes, padSize) {
  const { left, top, right, bottom } = getBoundingBox(strokes.flat());
  if (right <= padSize.width && bottom <= padSize.height) {
    return strokes;
  }
  const scale = Math.min(
    1,
    (PAD_FILL_FACTOR * padSize.width) / (right - left),
    (PAD_FILL_FACTOR * padSize.height) / (bottom - top),
  );
  return strokes.map(points =>
    points.map(({ x, y }) => ({
      x: padSize.width / 2 + (x - (left + right) / 2) * scale,
      y: padSize.height / 2 + (y - (top + bottom) / 2) * scale,
    })),
  );
}

/** Builds the path of `strokes` (arrays of `{ x, y }`), cropped to their bounding box. */
export function buildSvgPath(strokes) {
  const { left, top } = getBoundingBox(strokes.flat());
  return strokes
    .map(points => points.map(({ x, y }) => ({ x: x - left, y: y - top })))
    .map(buildStrokePath)
    .join('');
}

/** Returns the attributes that draw `svgPath` whole, with round caps and joins. */
export function getSvgAttributes(svgPath) {
  const points = [...svgPath.matchAll(/([\d.]+) ([\d.]+)/g)].map(
    ([, x, y]) => ({
      x: Number(x),
      y: Number(y),
    }),
  );
  const { right, bottom } = getBoundingBox(points);
  // Proportional to the size, so every signature has the same line in a 3:1 box.
  const strokeWidth = Math.ceil(Math.max(right, bottom * 3, 10) / 11) / 10;
  const viewBox = [
    -strokeWidth,
    -strokeWidth,
    right + 2 * strokeWidth,
    bottom + 2 * strokeWidth,
  ];
  return {
    viewBox: viewBox.map(value => value.toFixed(1)).join(' '),
    strokeWidth,
  };
}
