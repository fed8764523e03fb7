import type { Language } from '@spruceline/contract';

/** Each language under its own name. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
};

const DEFAULT_LOCALES: Record<Language, string> = {
  en: 'en-GB',
  de: 'de-DE',
  es: 'es-ES',
};

function findLanguage(locale: string): Language | undefined {
  const [subtag] = locale.split('-');
  return (Object.keys(LANGUAGE_NAMES) as Language[]).find(
    language => language === subtag,
  );
}

export function selectLanguage(
  choice: Language | 'system',
  deviceLocale: string,
): Language {
  return choice === 'system' ? (findLanguage(deviceLocale) ?? 'en') : choice;
}

/** Keeps the device's regional formats unless they name months in another language. */
export function selectLocale(language: Language, deviceLocale: string): string {
  return findLanguage(deviceLocale) === language
    ? deviceLocale
    : DEFAULT_LOCALES[language];
}
