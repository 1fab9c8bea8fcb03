import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/lib/components/app-text';
import { IconButton } from '@/src/lib/components/icon-button';
import { useTwoPaneLayout } from '@/src/lib/hooks/use-two-pane-layout';
import { SPACING } from '@/src/lib/theme/dimensions';

export interface NavigationActions {
  onBack: () => void;
  onOpenSearch: () => void;
}

interface Props extends NavigationActions {
  title?: string;
  onOpenContents?: () => void;
}

export function ArticleToolbar({ title, onBack, onOpenSearch, onOpenContents }: Props): ReactNode {
  const { t } = useTranslation();
  const hasTwoPanes = useTwoPaneLayout();
  return (
    <View style={styles.toolbar}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
      <AppText variant="heading" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {!hasTwoPanes && (
        <IconButton icon="magnify" label={t('encyclopedia.newSearch')} onPress={onOpenSearch} />
      )}
      {onOpenContents && (
        <IconButton
          icon="format-list-bulleted"
          label={t('encyclopedia.contents')}
          onPress={onOpenContents}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  title: { flex: 1 },
});
