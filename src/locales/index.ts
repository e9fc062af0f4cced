import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as zhHans from './zh-Hans';

export type Language = 'en' | 'zh-Hans';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = i18next;

// No text has a `count`, because Hermes lacks the Intl.PluralRules that plurals need.
void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: { ...en } }, 'zh-Hans': { translation: { ...zhHans } } },
  interpolation: { escapeValue: false },
});

/** The first of the system's preferred languages that the app has. */
export function languageFor(preferred: readonly { languageCode: string | null }[]): Language {
  const known = preferred.find(
    ({ languageCode }) => languageCode === 'en' || languageCode === 'zh',
  );
  return known?.languageCode === 'zh' ? 'zh-Hans' : 'en';
}
