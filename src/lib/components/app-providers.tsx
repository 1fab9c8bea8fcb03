import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContext, type AppContextValue, loadAppContext } from '@/src/lib/app-context';
import { ToastHost } from '@/src/lib/components/toast-host';
import { useSetting } from '@/src/lib/hooks/use-stored-data';
import { createI18n, selectDeviceLanguage } from '@/src/lib/i18n';
import type { Services } from '@/src/lib/services';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '@/src/lib/theme/theme';
import { FONT_ASSETS } from '@/src/lib/theme/typography';

void preventAutoHideAsync();

function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const setting = useSetting('language');
  const deviceLanguage = selectDeviceLanguage(useLocales().map((locale) => locale.languageCode));
  const language = setting === 'system' ? deviceLanguage : setting;
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const setting = useSetting('theme');
  const deviceScheme = useColorScheme();
  const isDark = (setting === 'system' ? deviceScheme : setting) === 'dark';
  const theme = isDark ? DARK_THEME : LIGHT_THEME;

  // The root view's colour is visible during rotation.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

/** Keeps the splash screen visible until the fonts and the stored data have loaded. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [context, setContext] = useState<AppContextValue | null>(null);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = context !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadAppContext(services).then(setContext);
  }, [services]);

  useEffect(() => context?.suggestionSender.startSending(), [context]);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <AppContext value={context}>
      <LanguageProvider>
        <ThemeProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              {children}
              <ToastHost />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </LanguageProvider>
    </AppContext>
  );
}
