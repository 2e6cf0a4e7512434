import * as english from './en';
import * as vietnamese from './vi';

/**
 * Hermes has no Intl.PluralRules, so i18next selects `_one` and `_other` in every language.
 * Vietnamese therefore defines both forms.
 */
export const resources = {
  en: { translation: { ...english } },
  vi: { translation: { ...vietnamese } },
};

export type LanguageCode = keyof typeof resources;

/** Each language under its own name. */
export const LANGUAGES: { code: LanguageCode; name: string }[] = [
  { code: 'vi', name: 'Tiếng Việt' },
  { code: 'en', name: 'English' },
];
