import { updateProfileSchema } from '@spruceline/contract';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsForm } from '../../components/account/SettingsForm';
import { bindTextField } from '../../components/form/bindField';
import { useValidator } from '../../components/form/useValidator';
import { TextField } from '../../components/ui/TextField';
import { useProfile } from '../../data/account/useProfile';
import { useSaveAction } from '../../hooks/useSaveAction';
import type { StackScreenProps } from '../../types/routes/params';

export function NameEditScreen({
  navigation,
}: StackScreenProps<'NameEdit'>): ReactNode {
  const { t } = useTranslation('account');
  const { user, updateProfile } = useProfile();
  const saveWrite = useSaveAction();
  const form = useFormik<{ name: string }>({
    initialValues: { name: user.name },
    validate: useValidator(updateProfileSchema),
    onSubmit: (values, { setSubmitting }) =>
      saveWrite(() => updateProfile(updateProfileSchema.parse(values)))
        ? navigation.goBack()
        : setSubmitting(false),
  });
  return (
    <SettingsForm form={form} title={t('profile.nameTitle')}>
      <TextField
        icon="user"
        label={t('profile.name')}
        hint={user.role === 'customer' ? undefined : t('profile.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={() => form.handleSubmit()}
        {...bindTextField(form, 'name')}
      />
    </SettingsForm>
  );
}
