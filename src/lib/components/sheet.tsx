import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/src/lib/components/app-text';
import { Overlay } from '@/src/lib/components/overlay';
import { useAnnouncement } from '@/src/lib/hooks/use-announcement';
import { SPACING } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';

const MAX_SHEET_WIDTH = 560;

// The library's default backdrop, background and handle have English accessibility labels.
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function Handle(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: colors.border }]} />
    </View>
  );
}

/** A bottom sheet that is open while it is mounted. `onClose` must unmount it. */
export function Sheet({
  onClose,
  children,
}: PropsWithChildren<{ onClose: () => void }>): ReactNode {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const marginHorizontal = Math.max((width - MAX_SHEET_WIDTH) / 2, insets.left, insets.right);

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay isOpen onClose={onClose}>
      <GestureHandlerRootView>
        <BottomSheet
          enablePanDownToClose
          accessible={false}
          accessibilityLabel={null}
          accessibilityRole={null}
          topInset={insets.top + SPACING.lg}
          style={{ marginHorizontal }}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View
              // A flattened view would not receive VoiceOver's escape gesture.
              collapsable={false}
              onAccessibilityEscape={onClose}
              style={{ paddingBottom: insets.bottom + SPACING.md }}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}

export function SheetTitle({ children }: { children: string }): ReactNode {
  useAnnouncement(children);
  return (
    <AppText role="heading" variant="heading" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  background: { borderTopLeftRadius: 16, borderTopRightRadius: 16, pointerEvents: 'none' },
  handleArea: { alignItems: 'center', padding: SPACING.sm },
  handle: { width: 36, height: 4, borderRadius: 2 },
});
