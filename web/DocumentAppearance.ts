import { useEffect } from 'react';
import { useTheme } from 'react-native-paper';
import { useLanguage } from '../src/i18n/useLanguage';

/** Tells the browser the language and colour scheme that the app shows. */
export function DocumentAppearance(): null {
  const language = useLanguage();
  const isDark = useTheme().dark;
  useEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = isDark ? 'dark' : 'light';
  }, [language, isDark]);
  return null;
}
