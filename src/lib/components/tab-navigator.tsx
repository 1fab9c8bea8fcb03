import { type BottomTabBarButtonProps, Tabs } from 'expo-router/js-tabs';
import omit from 'lodash/omit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppContext } from '@/src/lib/app-context';
import { Icon, ICON_BY_TAB } from '@/src/lib/components/icon';
import { Touchable } from '@/src/lib/components/touchable';
import { MIN_TOUCH_SIZE, TAB_BAR_HEIGHT } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';
import { FONTS } from '@/src/lib/theme/typography';
import { TABS } from '@/src/lib/tools';

const LABEL_FONT_SIZE = 11.5;
const MAX_LABEL_FONT_SIZE = 15;
// The five labels of the longest language need this many times their font size in width.
const LABELS_WIDTH_IN_EM = 35;

/** The default button has no pressed state on iOS. */
function renderTabButton({
  style,
  'aria-label': label = '',
  ...props
}: BottomTabBarButtonProps): ReactNode {
  const pressableProps = omit(props, 'android_ripple', 'hoverEffect', 'href', 'pressOpacity');
  return <Touchable {...pressableProps} aria-label={label} style={[style, styles.button]} />;
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { settings } = useAppContext();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const fontSize = Math.min(
    LABEL_FONT_SIZE * fontScale,
    MAX_LABEL_FONT_SIZE,
    width / LABELS_WIDTH_IN_EM,
  );

  return (
    <Tabs
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarButton: renderTabButton,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: [styles.label, { fontSize }],
        tabBarItemStyle: styles.item,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
          elevation: 0,
        },
      }}
    >
      {TABS.map((tab) => (
        <Tabs.Screen
          key={tab}
          name={tab}
          listeners={{ focus: () => void settings.saveChanges({ lastTab: tab }) }}
          options={{
            title: t(`tabs.${tab}`),
            tabBarAccessibilityLabel: t(`tabs.${tab}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={ICON_BY_TAB[tab]} color={focused ? 'primary' : 'textMuted'} size={26} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  // Each tab's width follows its label, so that "Encyclopedia" fits on a narrow phone.
  item: { flex: undefined, flexGrow: 1, flexBasis: 'auto', minWidth: MIN_TOUCH_SIZE },
  button: { flexGrow: 1 },
  label: { fontFamily: FONTS.sansSemiBold, fontWeight: 'normal', marginHorizontal: -4 },
});
