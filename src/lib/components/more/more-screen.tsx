import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/src/lib/components/card';
import { Icon, type IconName } from '@/src/lib/components/icon';
import { Screen } from '@/src/lib/components/layout/screen';
import { ScreenHeader } from '@/src/lib/components/layout/screen-header';
import { ScrollPane } from '@/src/lib/components/layout/scroll-pane';
import { ListRow } from '@/src/lib/components/list-row';
import { SectionHeading } from '@/src/lib/components/section-heading';

interface MenuRowProps {
  route: 'history' | 'cache' | 'settings' | 'suggestions' | 'about';
  icon: IconName;
}

function MenuRow({ route, icon }: MenuRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={icon}
      title={t(`more.${route}`)}
      description={t(`more.${route}Description`)}
      trailing={<Icon name="chevron-right" />}
      onPress={() => router.navigate(`/more/${route}`)}
    />
  );
}

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollPane header={<ScreenHeader title={t('tabs.more')} />}>
        <SectionHeading>{t('more.onThisDevice')}</SectionHeading>
        <ListCard>
          <MenuRow route="history" icon="history" />
          <MenuRow route="cache" icon="cloud-check-outline" />
          <MenuRow route="settings" icon="cog-outline" />
        </ListCard>
        <SectionHeading>{t('more.app')}</SectionHeading>
        <ListCard>
          <MenuRow route="suggestions" icon="message-text-outline" />
          <MenuRow route="about" icon="information-outline" />
        </ListCard>
      </ScrollPane>
    </Screen>
  );
}
