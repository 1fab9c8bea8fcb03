import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TChildrenRenderer, type TNode } from 'react-native-render-html';

import { WideContent } from '@/src/lib/components/encyclopedia/wide-content';
import { type CellContent, computeTableLayout } from '@/src/lib/encyclopedia/table-layout';
import { RADIUS } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';

const IMAGE_CHARACTER_COUNT = 12;

/** Returns text whose lines are as wide as those of `node`. */
function getLayoutText(node: TNode): string {
  switch (node.tagName) {
    case 'br':
      return '\n';
    case 'img':
      return ' '.repeat(IMAGE_CHARACTER_COUNT);
    default:
      return node.type === 'text' ? node.data : node.children.map(getLayoutText).join('');
  }
}

function getCellContent(cell: TNode): CellContent {
  return { text: getLayoutText(cell), columnSpan: parseInt(cell.attributes.colspan ?? '') || 1 };
}

export function TableRenderer({ tnode }: { tnode: TNode }): ReactNode {
  const { border: borderColor } = useTheme().colors;
  const { fontScale } = useWindowDimensions();
  const rows = tnode.children.filter((node) => node.tagName === 'tr');
  const { width, cellWidths } = computeTableLayout(
    rows.map((row) => row.children.map(getCellContent)),
  );

  return (
    <>
      <TChildrenRenderer tchildren={tnode.children.filter((node) => node.tagName === 'caption')} />
      <WideContent>
        <View style={[styles.grid, { width: width * fontScale, borderColor }]}>
          {rows.map((row, rowIndex) => (
            <View
              key={rowIndex}
              style={[styles.row, { borderColor }, rowIndex > 0 && styles.divided]}
            >
              {row.children.map((cell, index) => (
                <View
                  key={index}
                  style={{ width: `${(100 * (cellWidths[rowIndex]?.[index] ?? 0)) / width}%` }}
                >
                  <TChildrenRenderer tchildren={[cell]} />
                </View>
              ))}
            </View>
          ))}
        </View>
      </WideContent>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, borderWidth: 1, borderRadius: RADIUS, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  divided: { borderTopWidth: 1 },
});
