import type { Language } from '@spruceline/contract';

const LOCALES: Record<Language, string> = {
  en: 'en-GB',
  de: 'de-DE',
  es: 'es-ES',
};

export interface Formatter {
  /** Formats a calendar day (YYYY-MM-DD), for example "7 January 2027". */
  formatDate(date: string): string;
  /** For example "18:02". */
  formatTime(instant: string): string;
  /** For example "7 Jan 2027, 18:02". */
  formatDateTime(instant: string): string;
}

/** Instants are formatted in `timeZone`, whatever the zone of the server. */
export function createFormatter(
  language: Language,
  timeZone: string,
): Formatter {
  function createFormat(
    options: Intl.DateTimeFormatOptions,
  ): (value: string) => string {
    const format = new Intl.DateTimeFormat(LOCALES[language], options);
    return value => format.format(new Date(value));
  }

  return {
    formatDate: createFormat({ dateStyle: 'long', timeZone: 'UTC' }),
    formatTime: createFormat({ timeStyle: 'short', timeZone }),
    formatDateTime: createFormat({
      dateStyle: 'medium',
      timeStyle: 'short',
      timeZone,
    }),
  };
}
