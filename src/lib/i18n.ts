// Hermes has no Intl.PluralRules, which i18next uses.
import 'intl-pluralrules';
import 'dayjs/locale/es';
import 'dayjs/locale/eu';
import 'dayjs/locale/fr';

import { extend as extendDayjs } from 'dayjs';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import { createInstance, type i18n, type TFunction } from 'i18next';
import compact from 'lodash/compact';

import en from '@/locales/en.json';
import es from '@/locales/es.json';
import eu from '@/locales/eu.json';
import fr from '@/locales/fr.json';
import {
  type Direction,
  getSourceLanguage,
  getTargetLanguage,
  type Language,
  LANGUAGES,
} from '@/src/lib/languages';

const RESOURCES = {
  eu: { translation: eu },
  es: { translation: es },
  fr: { translation: fr },
  en: { translation: en },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof RESOURCES.en;
  }
}

extendDayjs(localizedFormat);

/** Returns the first of the device's preferred languages that the interface has. */
export function selectDeviceLanguage(languageCodes: (string | null)[]): Language {
  const supported = languageCodes.map((code) => LANGUAGES.find((language) => language === code));
  return supported.find((language) => language !== undefined) ?? 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: RESOURCES,
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}

function getLanguageNames(t: TFunction, direction: Direction): { source: string; target: string } {
  return {
    source: t(`languages.${getSourceLanguage(direction)}`),
    target: t(`languages.${getTargetLanguage(direction)}`),
  };
}

/** Returns, for example, "Basque → Spanish". */
export function formatDirection(t: TFunction, direction: Direction): string {
  return t('common.direction', getLanguageNames(t, direction));
}

/** Joins the non-empty `details` with a middle dot, which never starts a line. */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return compact(details).join('\u00A0· ');
}
