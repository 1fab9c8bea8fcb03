import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/src/lib/components/app-text';
import { Card } from '@/src/lib/components/card';
import type { OptionProps } from '@/src/lib/components/option-sheet';
import { Touchable } from '@/src/lib/components/touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';

export function SegmentedControl<T extends string>({
  title,
  options,
  selectedOption,
  getOptionLabel,
  onSelect,
}: OptionProps<T>): ReactNode {
  const { colors } = useTheme();
  return (
    <Card role="radiogroup" aria-label={title} style={styles.control}>
      {options.map((option) => {
        const isSelected = option === selectedOption;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={getOptionLabel(option)}
            aria-checked={isSelected}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => onSelect(option)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primaryContainer }]}
          >
            <AppText
              variant="captionLabel"
              color={isSelected ? 'primary' : 'text'}
              style={styles.label}
            >
              {getOptionLabel(option)}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE - 2 * SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS - 2,
  },
  label: { textAlign: 'center' },
});
