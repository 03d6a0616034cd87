export const LANGUAGES = ['en', 'nb'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DATE_LOCALES: Record<Language, string> = { en: 'en-GB', nb: 'nb-NO' };

/** Norwegian, Bokmål, Nynorsk, and North, Lule and South Sámi. */
const BOKMAL_READER_CODES = ['no', 'nb', 'nn', 'se', 'smj', 'sma'];

export function resolveDeviceLanguage(languageCode: string | null): Language {
  return languageCode !== null && BOKMAL_READER_CODES.includes(languageCode) ? 'nb' : 'en';
}
