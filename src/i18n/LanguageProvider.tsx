import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { useDevice } from '../device/DeviceContext';
import { useAppearance } from '../theme/useAppearance';
import { createI18n } from './createI18n';
import { selectLanguage } from './languages';

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const language = selectLanguage(
    useAppearance().languageChoice,
    useDevice().locale,
  );
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
