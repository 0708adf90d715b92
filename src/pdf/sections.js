import { sumBy } from '../domain/collections';
import { PAPER_COLORS } from '../paperColors';
import {
  createBoxBlock,
  createSpacer,
  createTextBlock,
  EMPTY_BLOCK,
  offsetBlock,
  overlayBlocks,
  stackBlocks,
} from './blocks';
import { CELL_PADDING, CONTENT_WIDTH, TEXT_STYLES } from './pageStyle';

// A section is `{ header, continuationHeader, rows }`. A page may end after any row.

export function createHeadingBlock(title, color) {
  return stackBlocks([
    createTextBlock(
      title.toUpperCase(),
      { ...TEXT_STYLES.label, color },
      CONTENT_WIDTH,
    ),
    createSpacer(7),
  ]);
}

export function createRuleBlock(color = PAPER_COLORS.divider, height = 1) {
  return createBoxBlock({ width: CONTENT_WIDTH, height, color });
}

export function createSection({
  title,
  color,
  tableHeader = EMPTY_BLOCK,
  rows,
}) {
  const createHeader = heading =>
    stackBlocks([
      createSpacer(24),
      createHeadingBlock(heading, color),
      tableHeader,
    ]);
  return {
    header: createHeader(title),
    continuationHeader: createHeader(`${title} (Fortsetzung)`),
    rows,
  };
}

/** The first column takes the remaining width; the others are right-aligned. */
function createCellsBlock(columns, texts, style, verticalPadding) {
  const firstWidth =
    CONTENT_WIDTH - sumBy(columns.slice(1), column => column.width);
  let x = 0;
  const cells = columns.map((column, index) => {
    const width = index === 0 ? firstWidth : column.width;
    const cellStyle = index === 0 ? style : { ...style, align: 'right' };
    const textBlock = createTextBlock(
      texts[index],
      cellStyle,
      width - 2 * CELL_PADDING,
    );
    const cell = offsetBlock(textBlock, x + CELL_PADDING, verticalPadding);
    x += width;
    return cell;
  });
  return stackBlocks([overlayBlocks(cells), createSpacer(verticalPadding)]);
}

function createTableHeaderBlock(columns) {
  const cells = createCellsBlock(
    columns,
    columns.map(column => column.label),
    TEXT_STYLES.label,
    7,
  );
  const background = createBoxBlock({
    width: CONTENT_WIDTH,
    height: cells.height,
    color: PAPER_COLORS.tableHeader,
  });
  return stackBlocks([overlayBlocks([background, cells]), createRuleBlock()]);
}

function createTotalBlock({ columns, color, note }) {
  return stackBlocks([
    offsetBlock(createRuleBlock(color, 2), 0, -1),
    createCellsBlock(
      columns,
      columns.map(column => column.total ?? ''),
      TEXT_STYLES.emphasis,
      8,
    ),
    offsetBlock(
      createTextBlock(note, TEXT_STYLES.note, CONTENT_WIDTH - 2 * CELL_PADDING),
      CELL_PADDING,
      0,
    ),
  ]);
}

/** Each column is `{ label, width, getText(item), total }`; a `total` adds a closing row. */
export function createTableSection({
  title,
  color,
  columns,
  items,
  note = '',
}) {
  const rows = items.map(item => {
    const texts = columns.map(column => column.getText(item));
    return stackBlocks([
      createCellsBlock(columns, texts, TEXT_STYLES.body, 8),
      createRuleBlock(),
    ]);
  });
  if (columns.some(column => column.total)) {
    // The total stays on the page of the last row.
    rows.push(
      stackBlocks([rows.pop(), createTotalBlock({ columns, color, note })]),
    );
  }
  return createSection({
    title,
    color,
    tableHeader: createTableHeaderBlock(columns),
    rows,
  });
}

const FACT_COLUMNS = [
  { x: CELL_PADDING, width: 268 },
  { x: 296, width: 180 },
  { x: 494, width: 178 },
];

function createFactBlock({ label, value, detail = '' }, { x, width }) {
  const block = stackBlocks([
    createTextBlock(label, TEXT_STYLES.label, width),
    createTextBlock(value, TEXT_STYLES.value, width),
    createTextBlock(detail, TEXT_STYLES.body, width),
  ]);
  return offsetBlock(block, x, 14);
}

/** `factRows` are arrays of up to three `{ label, value, detail }`. */
export function createFactsSection(factRows) {
  return {
    header: createSpacer(10),
    continuationHeader: EMPTY_BLOCK,
    rows: factRows.map(facts =>
      overlayBlocks(
        facts.map((fact, index) => createFactBlock(fact, FACT_COLUMNS[index])),
      ),
    ),
  };
}
