import clamp from 'lodash/clamp';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaneWidthContext } from '@/src/lib/hooks/use-pane-width';
import { MAX_PANE_WIDTH } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';

const SIDE_PANE_FRACTION = 0.4;
const MIN_SIDE_PANE_WIDTH = 320;
const MAX_SIDE_PANE_WIDTH = 480;

interface Props extends PropsWithChildren {
  /** If given, the screen has two panes, and `children` is the wider one on the right. */
  sidePane?: ReactNode;
}

/**
 * The root of every screen. It keeps its panes inside the safe area and above the keyboard.
 * The tab bar covers the bottom inset.
 */
export function Screen({ sidePane, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right;
  const sidePaneWidth = sidePane
    ? clamp(width * SIDE_PANE_FRACTION, MIN_SIDE_PANE_WIDTH, MAX_SIDE_PANE_WIDTH)
    : 0;
  const mainPaneWidth = Math.min(width - sidePaneWidth, MAX_PANE_WIDTH);
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so it needs padding too.
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
        { backgroundColor: colors.background },
      ]}
    >
      {sidePane && (
        <View testID="side-pane" style={{ width: sidePaneWidth }}>
          <PaneWidthContext value={sidePaneWidth}>{sidePane}</PaneWidthContext>
        </View>
      )}
      <View testID="main-pane" style={styles.mainPane}>
        <PaneWidthContext value={mainPaneWidth}>{children}</PaneWidthContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  mainPane: { flex: 1, maxWidth: MAX_PANE_WIDTH },
});
