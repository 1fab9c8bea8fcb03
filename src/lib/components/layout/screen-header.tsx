import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/lib/components/app-text';
import { IconButton } from '@/src/lib/components/icon-button';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/lib/theme/dimensions';

interface ScreenHeaderProps {
  title: string;
  /** If given, the header has a Back button. */
  onBack?: () => void;
  action?: ReactNode;
}

export function ScreenHeader({ title, onBack, action }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, onBack && styles.headerWithBackButton]}>
      {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      <View style={styles.titleAndAction}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE + SPACING.sm + SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  headerWithBackButton: { paddingLeft: SPACING.xs },
  titleAndAction: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
