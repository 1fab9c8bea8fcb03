import { computeTableLayout } from '@/src/lib/encyclopedia/table-layout';

function createCell(text, columnSpan = 1) {
  return { text, columnSpan };
}

function computeWidth(text) {
  return computeTableLayout([[createCell(text)]]).width;
}

test('a column is as wide as its longest line', () => {
  const { cellWidths } = computeTableLayout([[createCell('1')], [createCell('Biztanleria\n2020')]]);

  expect(cellWidths.flat()).toEqual([computeWidth('Biztanleria'), computeWidth('Biztanleria')]);
});

test('a cell is as wide as the columns that it spans', () => {
  const rows = [[createCell('A', 2)], [createCell('Urtea'), createCell('Biztanleria')]];

  const { width, cellWidths } = computeTableLayout(rows);

  expect(cellWidths[0]).toEqual([width]);
});

test('long text does not widen a column beyond the maximum', () => {
  expect(computeWidth('hitz '.repeat(100))).toBe(computeWidth('hitz '.repeat(10)));
});
