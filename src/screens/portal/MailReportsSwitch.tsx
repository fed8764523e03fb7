import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useToast } from '../../components/ui/useToast';
import { useSession } from '../../data/account/useSession';
import { useMailReports } from '../../data/portal/useMailReports';
import { useErrorMessage } from '../../i18n/useErrorMessage';

export function MailReportsSwitch(): ReactNode {
  const { t } = useTranslation('portal');
  const { user, server } = useSession();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { isEnabled, setEnabled } = useMailReports();
  return (
    <SwitchRow
      icon="envelope"
      label={t('mail.label')}
      caption={
        server.canSendMail
          ? t('mail.caption', { email: user.email })
          : t('mail.unavailable')
      }
      value={isEnabled}
      disabled={!server.canSendMail && !isEnabled}
      onChange={value =>
        setEnabled(value).catch(error =>
          showToast(getErrorMessage(error), { isError: true }),
        )
      }
    />
  );
}
