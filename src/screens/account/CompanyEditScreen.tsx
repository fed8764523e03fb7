import { updateCompanySchema, type Company } from '@spruceline/contract';
import { useFormik } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsForm } from '../../components/account/SettingsForm';
import { bindField, bindTextField } from '../../components/form/bindField';
import { pickChangedFields } from '../../components/form/pickChangedFields';
import { useValidator } from '../../components/form/useValidator';
import { Select } from '../../components/ui/Select';
import { TextField } from '../../components/ui/TextField';
import { useTimeZones } from '../../data/account/useAccountRequests';
import { useProfile } from '../../data/account/useProfile';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import type { StackScreenProps } from '../../types/routes/params';
import { formatTimeZone } from './formatTimeZone';

export function CompanyEditScreen({
  navigation,
}: StackScreenProps<'CompanyEdit'>): ReactNode {
  const { t } = useTranslation('account');
  const { company, updateCompany } = useProfile();
  const { data, error } = useTimeZones();
  const getErrorMessage = useErrorMessage();
  const saveWrite = useSaveAction();
  const [initialValues] = useState({
    name: company.name,
    timeZone: company.timeZone,
  });
  const form = useFormik<Pick<Company, 'name' | 'timeZone'>>({
    initialValues,
    validate: useValidator(updateCompanySchema),
    onSubmit: (values, { setSubmitting }) => {
      const changes = pickChangedFields(
        updateCompanySchema.parse(values),
        initialValues,
      );
      return saveWrite(() => updateCompany(changes))
        ? navigation.goBack()
        : setSubmitting(false);
    },
  });
  const timeZones = data?.timeZones ?? [company.timeZone];
  return (
    <SettingsForm form={form} title={t('company.title')}>
      <TextField
        icon="building"
        label={t('company.name')}
        hint={t('company.nameHint')}
        autoCapitalize="words"
        {...bindTextField(form, 'name')}
      />
      <Select
        icon="globe"
        label={t('company.timeZone')}
        hint={
          error && !data ? getErrorMessage(error) : t('company.timeZoneHint')
        }
        options={timeZones.map(value => ({
          value,
          label: formatTimeZone(value),
        }))}
        {...bindField(form, 'timeZone')}
      />
    </SettingsForm>
  );
}
