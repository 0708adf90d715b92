import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

const WHITE = '#FFFFFF';
const BLACK = '#000000';

function contrastsWithWhite(color) {
  return colord(color).contrast(WHITE) >= 4.5;
}

/** Returns white or black; one of them always has a contrast of 4.5:1. */
export function getReadableTextColor(backgroundColor) {
  return contrastsWithWhite(backgroundColor) ? WHITE : BLACK;
}

/** Darkens `color` until it has a contrast of 4.5:1 on white. */
export function darkenUntilReadable(color) {
  let darkenedColor = color;
  while (!contrastsWithWhite(darkenedColor)) {
    darkenedColor = colord(darkenedColor).darken(0.03).toHex();
  }
  return darkenedColor;
}
