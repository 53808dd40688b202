import { getLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { type Language, resources } from './resources';

export type { Language };

function isSupportedLanguage(languageCode: string | null): languageCode is Language {
  return languageCode !== null && languageCode in resources;
}

/** Returns the first of the phone's preferred languages that the app supports, or English. */
export function getSystemLanguage(locales: Locale[]): Language {
  const languageCodes = locales.map((locale) => locale.languageCode);
  return languageCodes.find(isSupportedLanguage) ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getSystemLanguage(getLocales()),
  initAsync: false,
  // React Native renders strings as text. HTML templates escape their own values.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language as Language;
}
