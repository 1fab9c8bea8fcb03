import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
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

/** The height above the bottom inset. It is 0 on iOS, where the library avoids the keyboard. */
function useAndroidKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}

/** Renders the messages of showToast above the tab bar and the keyboard. */
export function ToastHost(): ReactNode {
  const coveredHeight = Math.max(TAB_BAR_HEIGHT, useAndroidKeyboardHeight());
  const bottomOffset = useSafeAreaInsets().bottom + coveredHeight + SPACING.md;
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
