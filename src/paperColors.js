/** Colours of the signature pad, thumbnails and the PDF page, which are white in both schemes. */
export const PAPER_COLORS = {
  page: '#FFFFFF',
  ink: '#14306B',
  text: '#14233A',
  textSecondary: '#556680',
  line: '#8593A8',
  divider: '#DDE2E9',
  tableHeader: '#F3F5F8',
  watermark: 'rgba(179, 38, 30, 0.16)',
  fieldBorder: '#0B62B0',
  fieldFill: 'rgba(26, 174, 255, 0.14)',
};
