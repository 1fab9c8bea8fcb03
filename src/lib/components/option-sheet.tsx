import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/lib/components/app-text';
import { Icon } from '@/src/lib/components/icon';
import { ListRow } from '@/src/lib/components/list-row';
import { Sheet } from '@/src/lib/components/sheet';
import { useAnnouncement } from '@/src/lib/hooks/use-announcement';
import { SPACING } from '@/src/lib/theme/dimensions';

export interface OptionProps<T> {
  title: string;
  options: readonly T[];
  selectedOption: T;
  getOptionLabel: (option: T) => string;
  onSelect: (option: T) => void;
}

export function OptionSheet<T extends string | number>({
  title,
  options,
  selectedOption,
  getOptionLabel,
  onSelect,
  onClose,
}: OptionProps<T> & { onClose: () => void }): ReactNode {
  useAnnouncement(title);
  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <View role="radiogroup">
        {options.map((option) => (
          <ListRow
            key={option}
            role="radio"
            aria-checked={option === selectedOption}
            title={getOptionLabel(option)}
            trailing={option === selectedOption && <Icon name="check" color="primary" />}
            onPress={() => {
              onClose();
              onSelect(option);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
