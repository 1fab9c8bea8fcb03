import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/lib/components/app-text';
import { Icon } from '@/src/lib/components/icon';
import { IconButton } from '@/src/lib/components/icon-button';
import { OptionSheet } from '@/src/lib/components/option-sheet';
import { Touchable } from '@/src/lib/components/touchable';
import { formatDirection } from '@/src/lib/i18n';
import { type Direction, DIRECTIONS, reverseDirection } from '@/src/lib/languages';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';

interface Props {
  direction: Direction;
  onChange: (direction: Direction) => void;
}

export function DirectionSelector({ direction, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const directionName = formatDirection(t, direction);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('dictionary.directionLabel', { direction: directionName })}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.selector, { backgroundColor: colors.surface }]}
      >
        <AppText variant="label">{directionName}</AppText>
        <Icon name="menu-down" />
      </Touchable>
      <IconButton
        isFilled
        icon="swap-horizontal"
        label={t('dictionary.swap')}
        onPress={() => onChange(reverseDirection(direction))}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('dictionary.direction')}
          options={DIRECTIONS}
          selectedOption={direction}
          getOptionLabel={(option) => formatDirection(t, option)}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  selector: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS,
  },
});
