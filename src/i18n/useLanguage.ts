import type { Language } from '@spruceline/contract';
import { useTranslation } from 'react-i18next';

/** Returns the language on screen. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
