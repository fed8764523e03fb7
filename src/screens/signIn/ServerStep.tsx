import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { bindTextField } from '../../components/form/bindField';
import { Button } from '../../components/ui/Button';
import { TextField } from '../../components/ui/TextField';
import { useAccountActions } from '../../data/account/useAccountActions';
import { useServerUrl } from '../../data/account/useServerUrl';
import { StepFrame } from './StepFrame';

export function ServerStep({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const serverUrl = useServerUrl();
  const { setServerUrl } = useAccountActions();
  const form = useFormik({
    initialValues: { serverUrl },
    onSubmit: (values, { setFieldError }) => {
      const error = setServerUrl(values.serverUrl);
      if (error === null) {
        onClose();
      } else {
        setFieldError('serverUrl', t(`server.${error}`));
      }
    },
  });

  return (
    <StepFrame
      title={t('server.title')}
      subtitle={t('server.subtitle')}
      onBack={serverUrl === '' ? undefined : onClose}
    >
      <TextField
        icon="server"
        label={t('server.label')}
        placeholder="reports.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => form.handleSubmit()}
        {...bindTextField(form, 'serverUrl')}
      />
      <Button
        label={t('common:actions.continue')}
        onPress={form.handleSubmit}
      />
    </StepFrame>
  );
}
