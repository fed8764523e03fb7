import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { useAppearance } from '../../theme/useAppearance';
import { IconButton } from '../ui/IconButton';

export function ThemeButton(): ReactNode {
  const { t } = useTranslation();
  const isDark = useTheme().dark;
  const { setThemeChoice } = useAppearance();
  return (
    <IconButton
      icon={isDark ? 'sun' : 'moon'}
      label={t(isDark ? 'header.useLightTheme' : 'header.useDarkTheme')}
      onPress={() => setThemeChoice(isDark ? 'light' : 'dark')}
    />
  );
}
