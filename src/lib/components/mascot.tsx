import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { Icon, type IconName } from '@/src/lib/components/icon';
import { useCompactLayout } from '@/src/lib/hooks/use-compact-layout';
import { useTheme } from '@/src/lib/theme/theme';

const WIDTH = 176;
const HEIGHT = 156;
// Keeps the text and the actions below the mascot visible in a short window.
const COMPACT_SCALE = 0.55;

const FACE_PATH_BY_EXPRESSION = {
  happy: 'M63 101v4 M89 101v4 M68 113q8 9 16 0',
  puzzled: 'M63 101v4 M89 101v4 M84 93q5-4 10-1 M70 118l12-3',
  asleep: 'M57 103q6 6 12 0 M83 103q6 6 12 0 M73 118h6',
  worried: 'M63 102v4 M89 102v4 M57 96l9-3 M95 96l-9-3 M69 120q7-7 14 0',
};
const BODY_PATH = 'M56 70c1 9-21 14-21 38c0 17 12 28 20 31h42c8-3 20-14 20-31c0-24-22-29-21-38z';
const RIM_PATH = 'M54 58h44a6 6 0 0 1 0 12H54a6 6 0 0 1 0-12z';
const HANDLES_PATH = 'M45 86c-17-11-29 12-10 22 M107 86c17-11 29 12 10 22';
const GROUND_PATH = 'M32 139h88 M128 139h8';
const SPEECH_BUBBLE_PATH =
  'M122 4h34a14 14 0 0 1 14 14v18a14 14 0 0 1-14 14h-30l-15 9l3-11a14 14 0 0 1-6-12V18a14 14 0 0 1 14-14z';

export interface MascotProps {
  expression: keyof typeof FACE_PATH_BY_EXPRESSION;
  /** Shown in the speech bubble. */
  icon: IconName;
}

/** The app's character, a talking pot: "hitzontzi" literally means "word vessel". */
export function Mascot({ expression, icon }: MascotProps): ReactNode {
  const { colors } = useTheme();
  const scale = useCompactLayout().isShort ? COMPACT_SCALE : 1;
  return (
    <View aria-hidden>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Circle cx={82} cy={88} r={66} fill={colors.primaryContainer} />
        <G
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={HANDLES_PATH} />
          <Path d={BODY_PATH} fill={colors.surface} />
          <Path d={RIM_PATH} fill={colors.surface} />
          <Path d={GROUND_PATH} />
          <Path d={FACE_PATH_BY_EXPRESSION[expression]} strokeWidth={3.5} />
          <Path d={SPEECH_BUBBLE_PATH} fill={colors.surface} />
        </G>
      </Svg>
      <View style={{ position: 'absolute', top: 13 * scale, left: 125 * scale }}>
        <Icon name={icon} color="primary" size={28 * scale} />
      </View>
    </View>
  );
}
