import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_PANE_WIDTH } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';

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
        <View testID="side-pane" style={styles.sidePane}>
          {sidePane}
        </View>
      )}
      <View testID="main-pane" style={styles.mainPane}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  sidePane: { flex: 2, minWidth: 320, maxWidth: 480 },
  mainPane: { flex: 3, maxWidth: MAX_PANE_WIDTH },
});
