import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '@/src/lib/theme/theme';

export interface TouchableProps extends PressableProps {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a required label, a ripple on Android, a pressed state on iOS. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [
        styles.clipped,
        style,
        pressed && Platform.OS !== 'android' && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  pressed: { opacity: 0.55 },
});
