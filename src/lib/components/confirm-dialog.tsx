import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/src/lib/components/app-text';
import { Button } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { Overlay } from '@/src/lib/components/overlay';
import { SPACING } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';

/** At font scale 1. */
const MAX_DIALOG_WIDTH = 400;

interface Props {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called on cancellation, and before `onConfirm`. */
  onClose: () => void;
}

/** Asks for confirmation of a destructive action. */
export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const maxWidth = MAX_DIALOG_WIDTH * useWindowDimensions().fontScale;

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Overlay isOpen={isOpen} onClose={onClose}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Card onAccessibilityEscape={onClose} style={[styles.dialog, { maxWidth }]}>
          <ScrollView contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText color="textMuted">{message}</AppText>
          </ScrollView>
          <View style={styles.actions}>
            <Button variant="text" label={t('common.cancel')} onPress={onClose} />
            <Button variant="destructive" label={confirmLabel} onPress={handleConfirm} />
          </View>
        </Card>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  dialog: { width: '100%', maxHeight: '90%', paddingBottom: SPACING.sm },
  content: { gap: SPACING.sm, padding: SPACING.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
});
