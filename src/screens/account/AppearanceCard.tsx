import type { Language } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_OPTIONS } from '../../components/account/LanguageSelect';
import { Column } from '../../components/layout/Column';
import { ChoiceChips } from '../../components/ui/ChoiceChips';
import { SectionCard } from '../../components/ui/SectionCard';
import { Select } from '../../components/ui/Select';
import { useProfile } from '../../data/account/useProfile';
import { useDevice } from '../../device/DeviceContext';
import { useSaveAction } from '../../hooks/useSaveAction';
import { selectLanguage } from '../../i18n/languages';
import { useAppearance } from '../../theme/useAppearance';

export function AppearanceCard(): ReactNode {
  const { t } = useTranslation('account');
  const { locale } = useDevice();
  const appearance = useAppearance();
  const { updateProfile } = useProfile();
  const saveWrite = useSaveAction();

  function changeLanguage(choice: Language | 'system'): void {
    saveWrite(() => {
      appearance.setLanguageChoice(choice);
      // The server writes mails and PDFs in the account's language.
      updateProfile({ language: selectLanguage(choice, locale) });
    });
  }

  return (
    <SectionCard title={t('appearance.title')}>
      <Column>
        <Select
          icon="globe"
          label={t('appearance.language')}
          value={appearance.languageChoice}
          onChange={changeLanguage}
          options={[
            { value: 'system', label: t('appearance.system') },
            ...LANGUAGE_OPTIONS,
          ]}
        />
        <ChoiceChips
          label={t('appearance.theme')}
          value={appearance.themeChoice}
          onChange={appearance.setThemeChoice}
          options={[
            { value: 'system', label: t('appearance.system') },
            { value: 'light', icon: 'sun', label: t('appearance.light') },
            { value: 'dark', icon: 'moon', label: t('appearance.dark') },
          ]}
        />
      </Column>
    </SectionCard>
  );
}
