import { colord } from 'colord';
import {
  darkenUntilReadable,
  getReadableTextColor,
} from '../../src/domain/colors';

const ACCENT_COLORS = ['#FFE600', '#FFFFFF', '#777777', '#1AAEFF', '#183D72'];

test.each(ACCENT_COLORS)(
  'header text on %s has a contrast of 4.5',
  accentColor => {
    expect(
      colord(getReadableTextColor(accentColor)).contrast(accentColor),
    ).toBeGreaterThanOrEqual(4.5);
  },
);

test.each(ACCENT_COLORS)(
  'headings in %s have a contrast of 4.5 on white',
  accentColor => {
    expect(
      colord(darkenUntilReadable(accentColor)).contrast('#FFFFFF'),
    ).toBeGreaterThanOrEqual(4.5);
  },
);
