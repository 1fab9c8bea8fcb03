import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/lib/components/app-text';
import { Icon, type IconName } from '@/src/lib/components/icon';
import { Touchable, type TouchableProps } from '@/src/lib/components/touchable';
import { WrappingRow } from '@/src/lib/components/wrapping-row';
import { useCompactLayout } from '@/src/lib/hooks/use-compact-layout';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/lib/theme/dimensions';

interface ContentProps {
  title: ReactNode;
  description?: string;
  icon?: IconName;
  /** Text at the end of the row. It moves below the title if the row is too narrow. */
  detail?: ReactNode;
  trailing?: ReactNode;
  maxTitleLines?: number;
}

/** The layout of a row, for rows that are not themselves pressable. */
export function ListRowContent({
  title,
  description,
  icon,
  detail,
  trailing,
  maxTitleLines,
}: ContentProps): ReactNode {
  // Between `icon` and `trailing`, a narrow row would break its words.
  const hidesIcon = useCompactLayout().isNarrow && trailing !== undefined;
  return (
    <View style={styles.row}>
      {icon && !hidesIcon && <Icon name={icon} />}
      <WrappingRow trailing={detail} style={styles.text}>
        <AppText numberOfLines={maxTitleLines}>{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </WrappingRow>
      {trailing}
    </View>
  );
}

export function ListRow({
  title,
  description,
  icon,
  detail,
  trailing,
  maxTitleLines,
  ...touchableProps
}: ContentProps & Partial<TouchableProps> & { title: string }): ReactNode {
  return (
    <Touchable aria-label={description ? `${title}, ${description}` : title} {...touchableProps}>
      <ListRowContent {...{ title, description, icon, detail, trailing, maxTitleLines }} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
