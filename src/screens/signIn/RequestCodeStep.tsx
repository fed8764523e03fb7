import { codeRequestSchema, type CodeRequest } from '@spruceline/contract';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/account/EmailField';
import { bindTextField } from '../../components/form/bindField';
import { useValidator } from '../../components/form/useValidator';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useRequestCode } from '../../data/account/useSignIn';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import type { CodeDelivery, CodePurpose, SignInStep } from './signInSteps';
import { StepFrame } from './StepFrame';

interface Props {
  purpose: CodePurpose;
  initialEmail: string;
  onOpenStep: (step: SignInStep, typedEmail: string) => void;
}

export function RequestCodeStep({
  purpose,
  initialEmail,
  onOpenStep,
}: Props): ReactNode {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const requestCode = useRequestCode();
  const form = useFormik<CodeRequest>({
    initialValues: { email: initialEmail },
    validate: useValidator(codeRequestSchema),
    onSubmit: ({ email }) =>
      requestCode.mutate(email, {
        onSuccess: ({ canSendMail }) =>
          openCodeEntry(email, canSendMail ? 'mailed' : 'unavailable'),
      }),
  });

  function openCodeEntry(email: string, delivery: CodeDelivery): void {
    onOpenStep({ name: 'enterCode', purpose, delivery }, email.trim());
  }

  async function skipRequest(): Promise<void> {
    const errors = await form.setFieldTouched('email');
    if (!errors?.email) {
      openCodeEntry(form.values.email, 'given');
    }
  }

  return (
    <StepFrame
      title={t(`request.${purpose}.title`)}
      subtitle={t(`request.${purpose}.subtitle`)}
      onBack={() => onOpenStep({ name: 'password' }, form.values.email)}
    >
      <EmailField
        label={t('email')}
        autoFocus={initialEmail === ''}
        enterKeyHint="send"
        onSubmitEditing={() => form.handleSubmit()}
        {...bindTextField(form, 'email')}
      />
      {requestCode.isError && (
        <Notice variant="error" message={getErrorMessage(requestCode.error)} />
      )}
      <Button
        label={t('request.send')}
        loading={requestCode.isPending}
        onPress={form.handleSubmit}
      />
      <Button
        compact
        variant="text"
        label={t('request.haveCode')}
        onPress={() => void skipRequest()}
      />
    </StepFrame>
  );
}
