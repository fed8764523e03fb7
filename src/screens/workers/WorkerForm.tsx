import type { User } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/account/EmailField';
import { LANGUAGE_OPTIONS } from '../../components/account/LanguageSelect';
import { SettingsForm } from '../../components/account/SettingsForm';
import { bindField, bindTextField } from '../../components/form/bindField';
import { ChoiceChips } from '../../components/ui/ChoiceChips';
import { Notice } from '../../components/ui/Notice';
import { TextField } from '../../components/ui/TextField';
import { useSession } from '../../data/account/useSession';
import { useWorkerForm } from './useWorkerForm';

interface Props {
  worker?: User;
  onSaved: (workerId: string) => void;
}

export function WorkerForm({ worker, onSaved }: Props): ReactNode {
  const { t } = useTranslation(['workers', 'common']);
  const { canSendMail } = useSession().server;
  const form = useWorkerForm(worker, onSaved);
  const { email, role } = form.values;
  const inviteLabel = t(canSendMail ? 'form.send' : 'form.add');
  return (
    <SettingsForm
      form={form}
      title={t(worker ? 'form.edit' : 'form.invite')}
      submitLabel={worker ? undefined : inviteLabel}
    >
      <TextField
        icon="user"
        label={t('form.name')}
        autoCapitalize="words"
        autoComplete="off"
        {...bindTextField(form, 'name')}
      />
      <EmailField
        label={t('form.email')}
        autoComplete="off"
        {...bindTextField(form, 'email')}
      />
      {worker && email !== worker.email && (
        <Notice
          variant="warning"
          message={t('form.emailChange', { name: worker.name })}
        />
      )}
      <ChoiceChips
        label={t('form.role')}
        hint={t(
          role === 'admin' ? 'form.roleHint.admin' : 'form.roleHint.cleaner',
        )}
        options={[
          { value: 'cleaner', icon: 'broom', label: t('common:role.cleaner') },
          {
            value: 'admin',
            icon: 'user-shield',
            label: t('common:role.admin'),
          },
        ]}
        {...bindField(form, 'role')}
      />
      {worker && role !== worker.role && !form.errors.role && (
        <Notice
          variant="warning"
          message={t(role === 'admin' ? 'form.promotion' : 'form.roleChange', {
            name: worker.name,
          })}
        />
      )}
      {!worker && canSendMail && (
        <ChoiceChips
          label={t('form.language')}
          options={LANGUAGE_OPTIONS}
          {...bindField(form, 'language')}
        />
      )}
      {!worker && !canSendMail && <Notice message={t('form.noMail')} />}
    </SettingsForm>
  );
}
