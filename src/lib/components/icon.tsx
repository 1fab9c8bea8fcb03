import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/src/lib/theme/colors';
import { useTheme } from '@/src/lib/theme/theme';
import type { Tab } from '@/src/lib/tools';

export type IconName = MaterialDesignIconsIconName;

export const ICON_BY_TAB: Record<Tab, IconName> = {
  dictionary: 'book-open-variant',
  translator: 'translate',
  synonyms: 'approximately-equal-box',
  encyclopedia: 'earth',
  more: 'dots-horizontal',
};

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control that contains it has the accessibility label. */
export function Icon({ name, color = 'textMuted', size = 24 }: Props): ReactNode {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} color={colors[color]} size={size} />;
}
