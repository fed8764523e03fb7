import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { LanguageSelect } from '../../components/account/LanguageSelect';
import { CenteredScreen } from '../../components/layout/CenteredScreen';
import { IconButton } from '../../components/ui/IconButton';

interface Props {
  title: string;
  subtitle: string;
  onBack?: () => void;
  children: ReactNode;
}

export function StepFrame({ onBack, ...screenProps }: Props): ReactNode {
  const { t } = useTranslation();

  useEffect(() => {
    if (Platform.OS !== 'android' || onBack === undefined) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);

  return (
    <CenteredScreen
      {...screenProps}
      actions={
        <>
          {onBack && (
            <IconButton
              icon="chevron-left"
              label={t('actions.back')}
              onPress={onBack}
            />
          )}
          <LanguageSelect />
        </>
      }
    />
  );
}
