import {
  setPasswordSchema,
  type SetPasswordRequest,
} from '@spruceline/contract';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../components/account/PasswordField';
import { SettingsForm } from '../../components/account/SettingsForm';
import { bindTextField } from '../../components/form/bindField';
import { useValidator } from '../../components/form/useValidator';
import { Notice } from '../../components/ui/Notice';
import { useToast } from '../../components/ui/useToast';
import { useSetPassword } from '../../data/account/useAccountRequests';
import { useProfile } from '../../data/account/useProfile';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import type { StackScreenProps } from '../../types/routes/params';

export function PasswordEditScreen({
  navigation,
}: StackScreenProps<'PasswordEdit'>): ReactNode {
  const { t } = useTranslation(['account', 'auth']);
  const { user } = useProfile();
  const setPassword = useSetPassword();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const showError = useErrorToast();
  const form = useFormik<SetPasswordRequest>({
    initialValues: {
      password: '',
      currentPassword: user.hasPassword ? '' : undefined,
    },
    validate: useValidator(setPasswordSchema),
    onSubmit: (values, { setFieldError, setSubmitting }) =>
      setPassword.mutate(values, {
        onSuccess: () => {
          showToast(t('password.saved'));
          navigation.goBack();
        },
        onError: error => {
          setSubmitting(false);
          if (error.code === 'wrong_password') {
            setFieldError('currentPassword', getErrorMessage(error));
          } else {
            showError(error);
          }
        },
      }),
  });
  const isChange = form.values.currentPassword !== undefined;

  return (
    <SettingsForm
      form={form}
      title={t(isChange ? 'password.change' : 'password.set')}
    >
      {isChange && (
        <PasswordField
          label={t('password.current')}
          hint={t('password.currentHint')}
          {...bindTextField(form, 'currentPassword')}
        />
      )}
      <PasswordField
        isNew
        label={t('auth:newPassword')}
        onSubmitEditing={() => form.handleSubmit()}
        {...bindTextField(form, 'password')}
      />
      <Notice message={t('password.consequence')} />
    </SettingsForm>
  );
}
