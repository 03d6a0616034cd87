// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from './language';
import { en } from './locales/en/dictionary';
import { nb } from './locales/nb/dictionary';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, nb: { translation: nb } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** One instance per language, so that the store is the only holder of the current language. */
export const I18N_INSTANCES: Record<Language, i18n> = {
  en: createI18n('en'),
  nb: createI18n('nb'),
};
