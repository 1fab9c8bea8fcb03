import clamp from 'lodash/clamp';
import max from 'lodash/max';
import sum from 'lodash/sum';

const MIN_CHARACTER_COUNT = 3;
const MAX_CHARACTER_COUNT = 22;
const CHARACTER_WIDTH = 8;
// The cell's padding, and a margin for text that is wider than average.
const CELL_EXTRA_WIDTH = 22;
const MAX_COLUMN_SPAN = 100;

export interface CellContent {
  text: string;
  columnSpan: number;
}

interface TableLayout {
  width: number;
  /** Indexed by row, then by cell. */
  cellWidths: number[][];
}

function estimateWidth(text: string): number {
  const characterCount = max(text.split('\n').map((line) => line.length)) ?? 0;
  const textWidth =
    clamp(characterCount, MIN_CHARACTER_COUNT, MAX_CHARACTER_COUNT) * CHARACTER_WIDTH;
  return textWidth + CELL_EXTRA_WIDTH;
}

function assignColumns(row: CellContent[]): { text: string; start: number; end: number }[] {
  let end = 0;
  return row.map(({ text, columnSpan }) => {
    const start = end;
    end += clamp(columnSpan, 1, MAX_COLUMN_SPAN);
    return { text, start, end };
  });
}

/** Flexbox has no table layout, so the width of each column is estimated from its text. */
export function computeTableLayout(rows: CellContent[][]): TableLayout {
  const positionedRows = rows.map(assignColumns);
  const columnWidths: number[] = [];
  for (const { text, start, end } of positionedRows.flat()) {
    const widthPerColumn = estimateWidth(text) / (end - start);
    for (let column = start; column < end; column++) {
      columnWidths[column] = Math.max(columnWidths[column] ?? 0, widthPerColumn);
    }
  }
  return {
    width: sum(columnWidths),
    cellWidths: positionedRows.map((row) =>
      row.map(({ start, end }) => sum(columnWidths.slice(start, end))),
    ),
  };
}
