import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/lib/components/icon';
import { ListRow } from '@/src/lib/components/list-row';
import { Sheet, SheetTitle } from '@/src/lib/components/sheet';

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
  return (
    <Sheet onClose={onClose}>
      <SheetTitle>{title}</SheetTitle>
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
