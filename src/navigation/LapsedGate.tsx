import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CenteredScreen } from '../components/layout/CenteredScreen';
import { Button } from '../components/ui/Button';

interface Props {
  /** Lets an admin on to read and export. Undefined for the other roles. */
  onContinue?: () => void;
}

export function LapsedGate({ onContinue }: Props): ReactNode {
  const { t } = useTranslation(['common', 'problems']);
  return (
    <CenteredScreen title={t('problems:subscription_inactive')}>
      {onContinue && (
        <Button label={t('actions.continue')} onPress={onContinue} />
      )}
    </CenteredScreen>
  );
}
