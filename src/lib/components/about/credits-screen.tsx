import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Credit, CREDIT_SECTIONS, LICENSE_URLS } from '@/src/lib/components/about/credits';
import { ExternalLink } from '@/src/lib/components/about/external-link';
import { AppText } from '@/src/lib/components/app-text';
import { Card, ListCard } from '@/src/lib/components/card';
import { Screen } from '@/src/lib/components/layout/screen';
import { ScreenHeader } from '@/src/lib/components/layout/screen-header';
import { ScrollPane } from '@/src/lib/components/layout/scroll-pane';
import { SectionHeading } from '@/src/lib/components/section-heading';
import { SPACING } from '@/src/lib/theme/dimensions';

function CreditRow({ credit: { key, name, url, license } }: { credit: Credit }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText variant="label">{name}</AppText>
      <AppText variant="caption" color="textMuted">
        {t(`about.credits.attributions.${key}`)}
      </AppText>
      <View style={styles.links}>
        <ExternalLink workName={name} text={t('about.credits.website')} url={url} />
        <ExternalLink
          workName={name}
          text={t('about.licenseLink', { license })}
          url={LICENSE_URLS[license]}
        />
      </View>
    </View>
  );
}

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollPane header={<ScreenHeader title={t('about.credits.title')} onBack={router.back} />}>
        <Card>
          <AppText>{t('about.credits.introduction')}</AppText>
          <AppText>{t('about.credits.modelWritten')}</AppText>
        </Card>
        {CREDIT_SECTIONS.map(({ key, credits }) => (
          <Fragment key={key}>
            <SectionHeading>{t(`about.credits.sections.${key}`)}</SectionHeading>
            <ListCard>
              {credits.map((credit) => (
                <CreditRow key={credit.key} credit={credit} />
              ))}
            </ListCard>
          </Fragment>
        ))}
      </ScrollPane>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.md, paddingHorizontal: SPACING.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
});
