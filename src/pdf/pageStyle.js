import { PAPER_COLORS } from '../paperColors';

// Slightly smaller than A4 at 96 dpi, so that rounding never starts another page.
export const PORTRAIT_PAGE = { width: 794, height: 1120 };
export const LANDSCAPE_PAGE = { width: 1122, height: 790 };

export const PAGE_MARGIN = { side: 56, top: 48, bottom: 42 };
export const CONTENT_WIDTH = PORTRAIT_PAGE.width - 2 * PAGE_MARGIN.side;
export const CELL_PADDING = 10;

const { text, textSecondary } = PAPER_COLORS;

export const TEXT_STYLES = {
  title: { size: 26, lineHeight: 32, weight: 600, color: text },
  emphasis: { size: 14, lineHeight: 19, weight: 600, color: text },
  value: { size: 13, lineHeight: 19, weight: 600, color: text },
  body: { size: 13, lineHeight: 19, weight: 400, color: text },
  label: { size: 11, lineHeight: 16, weight: 600, color: textSecondary },
  note: { size: 10.5, lineHeight: 15, weight: 400, color: textSecondary },
};
