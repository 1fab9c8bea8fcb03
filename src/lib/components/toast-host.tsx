import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { AppText } from '@/src/lib/components/app-text';
import { RADIUS, SPACING, TAB_BAR_HEIGHT } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';

function Notice({ message }: { message?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors.text }]}>
      <AppText variant="caption" color="background">
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { notice: ({ text1 }) => <Notice message={text1} /> };

/** Renders the messages of showToast above the tab bar. */
export function ToastHost(): ReactNode {
  const bottomOffset = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + SPACING.md;
  return (
    <Toast config={TOAST_CONFIG} type="notice" position="bottom" bottomOffset={bottomOffset} />
  );
}

const styles = StyleSheet.create({
  notice: {
    marginHorizontal: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
    borderRadius: RADIUS,
  },
});
