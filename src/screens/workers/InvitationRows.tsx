import type { User } from '@spruceline/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarRow } from '../../components/ui/BarRow';
import { useToast } from '../../components/ui/useToast';
import { useSession } from '../../data/account/useSession';
import { useResendInvitation } from '../../data/workers/useInvitation';
import { useErrorToast } from '../../hooks/useErrorToast';
import { SignInCodeDialog } from './SignInCodeDialog';

export function InvitationRows({ worker }: { worker: User }): ReactNode {
  const { t } = useTranslation('workers');
  const { canSendMail } = useSession().server;
  const showToast = useToast();
  const showError = useErrorToast();
  const resend = useResendInvitation();
  const [isCodeShown, setIsCodeShown] = useState(false);

  function resendInvitation(): void {
    resend.mutate(worker.id, {
      onSuccess: () => showToast(t('invitation.sent', { email: worker.email })),
      onError: showError,
    });
  }

  return (
    <>
      <BarRow
        icon="key"
        title={t('access.showCode')}
        caption={t(
          canSendMail ? 'access.showCodeCaption' : 'access.noMailCaption',
        )}
        onPress={() => setIsCodeShown(true)}
      />
      {canSendMail && (
        <BarRow
          icon="paper-plane"
          title={t('access.resend')}
          caption={worker.email}
          disabled={resend.isPending}
          onPress={resendInvitation}
        />
      )}
      {isCodeShown && (
        <SignInCodeDialog user={worker} onClose={() => setIsCodeShown(false)} />
      )}
    </>
  );
}
