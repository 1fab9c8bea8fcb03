import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from '@/src/lib/components/app-text';
import { Icon, type IconName } from '@/src/lib/components/icon';
import { Touchable } from '@/src/lib/components/touchable';
import type { ColorName } from '@/src/lib/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';

const LABEL_COLOR_BY_VARIANT = {
  filled: 'onPrimary',
  text: 'primary',
  link: 'primary',
  destructive: 'error',
} satisfies Record<string, ColorName>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLOR_BY_VARIANT;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled = false,
  style,
}: Props): ReactNode {
  const { colors } = useTheme();
  const labelColor = isDisabled ? 'textMuted' : LABEL_COLOR_BY_VARIANT[variant];
  const backgroundColor = isDisabled ? colors.border : colors.primary;
  const isLabelCentered = !icon && variant !== 'link';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, variant === 'filled' && [styles.filled, { backgroundColor }], style]}
    >
      {icon && <Icon name={icon} color={labelColor} size={20} />}
      <AppText variant="label" color={labelColor} style={isLabelCentered && styles.centered}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    padding: SPACING.sm,
    borderRadius: RADIUS,
  },
  filled: { minWidth: 176, paddingHorizontal: SPACING.lg },
  centered: { textAlign: 'center' },
});
