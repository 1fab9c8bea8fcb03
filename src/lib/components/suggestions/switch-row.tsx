import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import type { IconName } from '@/src/lib/components/icon';
import { ListRow } from '@/src/lib/components/list-row';
import { LIGHT_COLORS } from '@/src/lib/theme/colors';
import { useTheme } from '@/src/lib/theme/theme';

interface Props {
  icon: IconName;
  title: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control; the native switch only displays its state. */
export function SwitchRow({ icon, title, isOn, isDisabled, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      icon={icon}
      title={title}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.switch}>
          <Switch
            value={isOn}
            thumbColor={LIGHT_COLORS.surface}
            trackColor={{ false: colors.textMuted, true: colors.primary }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { pointerEvents: 'none' },
});
