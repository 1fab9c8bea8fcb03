import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAppContext } from '@/src/lib/app-context';
import { ListCard } from '@/src/lib/components/card';
import { Icon, type IconName } from '@/src/lib/components/icon';
import { Screen } from '@/src/lib/components/layout/screen';
import { ScreenHeader } from '@/src/lib/components/layout/screen-header';
import { ScrollPane } from '@/src/lib/components/layout/scroll-pane';
import { ListRow } from '@/src/lib/components/list-row';
import { type OptionProps, OptionSheet } from '@/src/lib/components/option-sheet';
import { SectionHeading } from '@/src/lib/components/section-heading';
import { useSaveReporter } from '@/src/lib/hooks/use-save-reporter';
import { formatDirection } from '@/src/lib/i18n';
import { DIRECTIONS } from '@/src/lib/languages';
import {
  HISTORY_LIMITS,
  LANGUAGE_SETTINGS,
  type Settings,
  THEME_SETTINGS,
} from '@/src/lib/storage/settings-store';

function SettingRow<T extends string | number>({
  icon,
  ...optionProps
}: OptionProps<T> & { icon: IconName }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={optionProps.title}
        description={optionProps.getOptionLabel(optionProps.selectedOption)}
        trailing={<Icon name="menu-down" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...optionProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { settings, history } = useAppContext();
  const values = useStore(settings.state);
  const reportSave = useSaveReporter();

  function saveSettings(changes: Partial<Settings>): void {
    reportSave(settings.saveChanges(changes));
  }

  function saveHistoryLimit(historyLimit: Settings['historyLimit']): void {
    saveSettings({ historyLimit });
    reportSave(history.pruneEntries());
  }

  return (
    <Screen>
      <ScrollPane header={<ScreenHeader title={t('more.settings')} onBack={router.back} />}>
        <SectionHeading>{t('settings.search')}</SectionHeading>
        <ListCard>
          <SettingRow
            icon="swap-horizontal"
            title={t('settings.defaultDirection')}
            options={DIRECTIONS}
            selectedOption={values.defaultDictDirection}
            getOptionLabel={(direction) => formatDirection(t, direction)}
            onSelect={(defaultDictDirection) => saveSettings({ defaultDictDirection })}
          />
          <SettingRow
            icon="history"
            title={t('settings.historyLimit')}
            options={HISTORY_LIMITS}
            selectedOption={values.historyLimit}
            getOptionLabel={(limit) => t('settings.historyLimitValue', { limit })}
            onSelect={saveHistoryLimit}
          />
        </ListCard>
        <SectionHeading>{t('settings.appearance')}</SectionHeading>
        <ListCard>
          <SettingRow
            icon="theme-light-dark"
            title={t('settings.theme')}
            options={THEME_SETTINGS}
            selectedOption={values.theme}
            getOptionLabel={(theme) => t(`settings.themes.${theme}`)}
            onSelect={(theme) => saveSettings({ theme })}
          />
          <SettingRow
            icon="web"
            title={t('settings.language')}
            options={LANGUAGE_SETTINGS}
            selectedOption={values.language}
            getOptionLabel={(language) => t(`settings.languages.${language}`)}
            onSelect={(language) => saveSettings({ language })}
          />
        </ListCard>
      </ScrollPane>
    </Screen>
  );
}
