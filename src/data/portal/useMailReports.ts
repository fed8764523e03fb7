import { useAccountActions } from '../account/useAccountActions';
import { useSession } from '../account/useSession';
import { useOnlineMutation } from '../core/useOnlineMutation';

interface MailReports {
  isEnabled: boolean;
  setEnabled(isEnabled: boolean): Promise<void>;
}

export function useMailReports(): MailReports {
  const { user } = useSession();
  const { refreshSession } = useAccountActions();
  const mutation = useOnlineMutation(async (api, mailReports: boolean) => {
    await api.patch('/auth/me', { mailReports });
    await refreshSession();
  });
  return {
    isEnabled: mutation.isPending ? mutation.variables : user.mailReports,
    setEnabled: mutation.mutateAsync,
  };
}
