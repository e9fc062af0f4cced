import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { i18n, languageFor } from '../locales';
import { declareLanguage } from '../services/typefaces';
import { useSettings } from '../stores/settings';

/** Keeps the text in the chosen language, and follows the system's while the app is open. */
export function useLanguage(): void {
  const chosen = useSettings(settings => settings.language);
  const system = useLocales();
  const language = chosen === 'system' ? languageFor(system) : chosen;
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    declareLanguage(language);
  }, [language]);
}
