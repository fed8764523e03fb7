import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Notice } from '../../components/ui/Notice';
import { useSignOut } from '../../data/account/useAccountRequests';
import { useUnsentCounts } from '../../data/core/useUnsentWork';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useNeedsPassword } from './useNeedsPassword';

interface Props {
  /** Also ends the sessions on the user's other devices. */
  everywhere?: boolean;
  compact?: boolean;
}

export function SignOutButton({
  everywhere = false,
  compact,
}: Props): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const getErrorMessage = useErrorMessage();
  const { unsentCount } = useUnsentCounts();
  const needsPassword = useNeedsPassword();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        compact={compact}
        variant={everywhere ? 'dangerText' : 'outline'}
        icon={everywhere ? undefined : 'right-from-bracket'}
        label={t(everywhere ? 'signOut.everywhere' : 'common:actions.signOut')}
        onPress={() => {
          signOut.reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive={everywhere}
        title={t(everywhere ? 'signOut.everywhereTitle' : 'signOut.title')}
        message={t(
          everywhere ? 'signOut.everywhereMessage' : 'signOut.message',
        )}
        confirmLabel={t('common:actions.signOut')}
        loading={signOut.isPending}
        onConfirm={() => signOut.mutate({ everywhere })}
        onClose={() => setIsConfirming(false)}
      >
        {unsentCount > 0 && (
          <Notice
            variant="warning"
            icon="cloud-arrow-up"
            message={t('signOut.unsent', { count: unsentCount })}
          />
        )}
        {needsPassword && (
          <Notice variant="warning" icon="key" message={t('password.needed')} />
        )}
        {signOut.isError && (
          <Notice variant="error" message={getErrorMessage(signOut.error)} />
        )}
      </ConfirmDialog>
    </>
  );
}
