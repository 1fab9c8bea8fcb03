import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExternalLink } from '@/src/lib/components/about/external-link';
import { libraries, paragraphs } from '@/src/lib/components/about/licenses.generated.json';
import { AppText } from '@/src/lib/components/app-text';
import { Card } from '@/src/lib/components/card';
import { Screen } from '@/src/lib/components/layout/screen';
import { ScreenHeader } from '@/src/lib/components/layout/screen-header';
import { ScrollPane } from '@/src/lib/components/layout/scroll-pane';

export function LicenseTextScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const library = libraries.find(({ name }) => name === params.name);
  if (!library) {
    return <Redirect href="/more/licenses" />;
  }

  const { name, license, author, paragraphIndexes } = library;
  return (
    <Screen>
      <ScrollPane
        header={<ScreenHeader title={t('about.licenses.textTitle')} onBack={router.back} />}
      >
        <Card>
          <AppText role="heading" variant="heading">
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {author ? `${license} · ${author}` : license}
          </AppText>
          {paragraphIndexes.map((paragraphIndex, index) => (
            <AppText key={index} selectable variant="caption" accessibilityLanguage="en">
              {paragraphs[paragraphIndex]}
            </AppText>
          ))}
          {paragraphIndexes.length === 0 && (
            <>
              <AppText variant="caption">{t('about.licenses.noText')}</AppText>
              <ExternalLink
                workName={name}
                text={t('about.licenseLink', { license })}
                url={`https://spdx.org/licenses/${license}.html`}
              />
            </>
          )}
        </Card>
      </ScrollPane>
    </Screen>
  );
}
