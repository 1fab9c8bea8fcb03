import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { IconName } from '@/src/lib/components/icon';
import { ListRow } from '@/src/lib/components/list-row';
import { SPACING } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';

const THUMB_SIZE = 20;
const THUMB_TRANSITION = { transitionProperty: 'transform', transitionDuration: 150 } as const;

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  const transform = [{ translateX: isOn ? THUMB_SIZE : 0 }];
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.border }]}>
      <Animated.View
        style={[
          styles.thumb,
          THUMB_TRANSITION,
          { transform, backgroundColor: isOn ? colors.onPrimary : colors.textMuted },
        ]}
      />
    </View>
  );
}

interface Props {
  icon: IconName;
  title: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is one switch, for touch and for screen readers. */
export function SwitchRow({ icon, title, isOn, isDisabled, onChange }: Props): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      icon={icon}
      title={title}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 2 * (THUMB_SIZE + SPACING.xs), padding: SPACING.xs, borderRadius: THUMB_SIZE },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
});
