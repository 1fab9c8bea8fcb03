import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/src/lib/components/app-text';
import { Touchable } from '@/src/lib/components/touchable';
import type { ColorName } from '@/src/lib/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';

export const CHIP_HEIGHT = 40;

interface ChipProps {
  text: string;
  label: string;
  onPress: () => void;
  color?: ColorName;
  backgroundColor?: ColorName;
}

export function Chip({
  text,
  label,
  onPress,
  color = 'primary',
  backgroundColor = 'primaryContainer',
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      style={[styles.chip, { backgroundColor: colors[backgroundColor] }]}
    >
      <AppText variant="label" color={color}>
        {text}
      </AppText>
    </Touchable>
  );
}

interface TermChipsProps {
  terms: string[];
  onSelect: (term: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** Wrapping chips, each of which searches for its term. */
export function TermChips({ terms, onSelect, style }: TermChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.chips, style]}>
      {terms.map((term) => (
        <Chip
          key={term}
          text={term}
          label={t('search.searchFor', { term })}
          onPress={() => onSelect(term)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    flexDirection: 'row',
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 12,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS,
  },
});
