import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/lib/components/app-text';
import { ListCard } from '@/src/lib/components/card';
import { Icon } from '@/src/lib/components/icon';
import { Screen } from '@/src/lib/components/layout/screen';
import { ScreenHeader } from '@/src/lib/components/layout/screen-header';
import { ScrollPane } from '@/src/lib/components/layout/scroll-pane';
import { ListRow, ListRowContent } from '@/src/lib/components/list-row';
import { Mascot } from '@/src/lib/components/mascot';
import { SectionHeading } from '@/src/lib/components/section-heading';
import { SPACING } from '@/src/lib/theme/dimensions';

const MENU_ITEMS = [
  { route: 'credits', icon: 'bookshelf' },
  { route: 'licenses', icon: 'scale-balance' },
] as const;

const PRIVACY_TOPICS = [
  { key: 'device', icon: 'cellphone-lock' },
  { key: 'searches', icon: 'magnify' },
  { key: 'encyclopedia', icon: 'earth' },
  { key: 'voice', icon: 'microphone-outline' },
  { key: 'suggestions', icon: 'message-text-outline' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollPane header={<ScreenHeader title={t('more.about')} onBack={router.back} />}>
        <View style={styles.banner}>
          <Mascot expression="happy" icon="hand-wave-outline" />
          <AppText variant="headword">{t('more.app')}</AppText>
          <AppText style={styles.tagline}>{t('about.tagline')}</AppText>
          <AppText selectable variant="caption" color="textMuted">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
        <ListCard>
          {MENU_ITEMS.map(({ route, icon }) => (
            <ListRow
              key={route}
              icon={icon}
              title={t(`about.${route}.title`)}
              description={t(`about.${route}.description`)}
              trailing={<Icon name="chevron-right" />}
              onPress={() => router.navigate(`/more/${route}`)}
            />
          ))}
        </ListCard>
        <SectionHeading>{t('about.privacy.title')}</SectionHeading>
        <ListCard>
          {PRIVACY_TOPICS.map(({ key, icon }) => (
            <ListRowContent
              key={key}
              icon={icon}
              title={t(`about.privacy.${key}.title`)}
              description={t(`about.privacy.${key}.text`)}
            />
          ))}
        </ListCard>
      </ScrollPane>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.md },
  tagline: { textAlign: 'center' },
});
