import { languageSchema } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppearance } from '../../theme/useAppearance';
import { Select } from '../ui/Select';

export const LANGUAGE_OPTIONS = languageSchema.options.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function LanguageSelect(): ReactNode {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const { setLanguageChoice } = useAppearance();
  return (
    <Select
      compact
      icon="globe"
      label={t('language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={setLanguageChoice}
    />
  );
}
