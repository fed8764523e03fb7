import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useRequestCode } from '../../data/account/useSignIn';
import { useNow } from '../../hooks/useNow';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { SPACE } from '../../theme/metrics';

/** A new code replaces the previous one, so that one gets time to arrive. */
const COOLDOWN_SECONDS = 20;

interface Props {
  email: string;
  onResent: () => void;
}

export function ResendCodeButton({ email, onResent }: Props): ReactNode {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const requestCode = useRequestCode();
  const [sentAt, setSentAt] = useState(Date.now);
  const elapsedMs = Math.max(0, useNow(1000) - sentAt);
  const seconds = COOLDOWN_SECONDS - Math.round(elapsedMs / 1000);

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess: () => {
        setSentAt(Date.now());
        onResent();
      },
    });
  }

  return (
    <>
      {seconds > 0 ? (
        <Text color="inkMuted" align="center" style={styles.countdown}>
          {t('code.resendIn', { seconds })}
        </Text>
      ) : (
        <Button
          compact
          variant="text"
          label={t('code.resend')}
          loading={requestCode.isPending}
          onPress={resendCode}
        />
      )}
      {requestCode.isSuccess && (
        <Notice variant="success" message={t('code.resent')} />
      )}
      {requestCode.isError && (
        <Notice variant="error" message={getErrorMessage(requestCode.error)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: SPACE.md } });
