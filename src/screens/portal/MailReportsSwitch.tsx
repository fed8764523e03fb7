import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useProfile } from '../../data/account/useProfile';
import { useSession } from '../../data/account/useSession';
import { useSaveAction } from '../../hooks/useSaveAction';

export function MailReportsSwitch(): ReactNode {
  const { t } = useTranslation('portal');
  const { server } = useSession();
  const { user, updateProfile } = useProfile();
  const saveWrite = useSaveAction();
  return (
    <SwitchRow
      icon="envelope"
      label={t('mail.label')}
      caption={
        server.canSendMail
          ? t('mail.caption', { email: user.email })
          : t('mail.unavailable')
      }
      value={user.mailReports}
      disabled={!server.canSendMail && !user.mailReports}
      onChange={mailReports => saveWrite(() => updateProfile({ mailReports }))}
    />
  );
}
