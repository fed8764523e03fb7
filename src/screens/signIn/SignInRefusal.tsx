import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarRow } from '../../components/ui/BarRow';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { Notice } from '../../components/ui/Notice';
import type { SignInMutation } from '../../data/account/useSignIn';
import type { ErrorCode } from '../../api/ApiError';
import { useErrorMessage } from '../../i18n/useErrorMessage';

type MessageKey =
  'wrongPassword' | 'wrongCode' | 'tooManyPasswords' | 'noServer';

const MESSAGE_KEYS: Record<
  'password' | 'code',
  Partial<Record<ErrorCode, MessageKey>>
> = {
  password: {
    invalid_credentials: 'wrongPassword',
    too_many_requests: 'tooManyPasswords',
    offline: 'noServer',
  },
  code: { invalid_credentials: 'wrongCode', offline: 'noServer' },
};

/** Shows why `signIn` failed, or asks for the company and repeats it. */
export function SignInRefusal({
  signIn,
}: {
  signIn: SignInMutation;
}): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const getErrorMessage = useErrorMessage();
  if (!signIn.isError) {
    return null;
  }
  const { error, variables: credentials } = signIn;
  const companies = error.problem?.companies;
  if (companies === undefined) {
    const key =
      MESSAGE_KEYS[credentials.code ? 'code' : 'password'][error.code];
    return (
      <Notice
        variant="error"
        message={key ? t(`error.${key}`) : getErrorMessage(error)}
      />
    );
  }
  return (
    <Dialog
      title={t('company.title')}
      message={t('company.message')}
      onClose={signIn.reset}
      actions={
        <Button
          compact
          variant="outline"
          label={t('common:actions.cancel')}
          onPress={signIn.reset}
        />
      }
    >
      {companies.map(({ id, name }) => (
        <BarRow
          key={id}
          title={name}
          onPress={() => signIn.mutate({ ...credentials, companyId: id })}
        />
      ))}
    </Dialog>
  );
}
