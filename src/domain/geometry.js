export function clampValue(value, minimum, maximum) {
  return Math.max(minimum, Math.min(value, maximum));
}

/** Returns the largest size with the aspect ratio of `size` that fits into `bounds`. */
export function fitSize(size, bounds) {
  const scale = Math.min(
    bounds.width / size.width,
    bounds.height / size.height,
  );
  return { width: size.width * scale, height: size.height * scale };
}
