import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/src/lib/components/icon';
import { Touchable } from '@/src/lib/components/touchable';
import type { ColorName } from '@/src/lib/theme/colors';
import { MIN_TOUCH_SIZE } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  size?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFilled = false,
  size = MIN_TOUCH_SIZE,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size, borderRadius: size / 2 },
        isFilled && { backgroundColor: colors.primary },
      ]}
    >
      <Icon name={icon} color={isFilled ? 'onPrimary' : color} size={size / 2} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
