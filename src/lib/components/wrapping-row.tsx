import type { PropsWithChildren, ReactNode } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { SPACING } from '@/src/lib/theme/dimensions';

/** The width of a long word at font scale 1. */
const MIN_TEXT_WIDTH = 140;

interface Props extends PropsWithChildren {
  trailing: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Shows `trailing` beside the text in `children`, or below it if the text would be too narrow. */
export function WrappingRow({ trailing, style, children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  // With flexShrink instead of maxWidth, Yoga would ignore the flexBasis of a sole flexible child.
  text: { flexGrow: 1, maxWidth: '100%' },
});
