import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  codeSchema,
  newPasswordSchema,
} from '@spruceline/contract';
import { useFormik } from 'formik';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import * as z from 'zod';
import { CodeField } from '../../components/account/CodeField';
import { PasswordField } from '../../components/account/PasswordField';
import { bindTextField } from '../../components/form/bindField';
import { useValidator } from '../../components/form/useValidator';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useSignIn } from '../../data/account/useSignIn';
import { ResendCodeButton } from './ResendCodeButton';
import { SignInRefusal } from './SignInRefusal';
import type { CodeDelivery, CodePurpose } from './signInSteps';
import { StepFrame } from './StepFrame';

const formSchema = z.object({
  code: codeSchema,
  newPassword: newPasswordSchema.optional(),
});

interface Props {
  email: string;
  purpose: CodePurpose;
  delivery: CodeDelivery;
  onBack: () => void;
}

export function EnterCodeStep({
  email,
  purpose,
  delivery,
  onBack,
}: Props): ReactNode {
  const { t } = useTranslation('auth');
  const signIn = useSignIn();
  const passwordRef = useRef<TextInput>(null);
  const isReset = purpose === 'reset';
  const form = useFormik<z.input<typeof formSchema>>({
    initialValues: { code: '', newPassword: isReset ? '' : undefined },
    validate: useValidator(formSchema),
    onSubmit: values => signIn.mutate({ email, ...values }),
  });

  function submitForm(): void {
    if (!signIn.isPending) {
      form.handleSubmit();
    }
  }

  function changeCode(code: string): void {
    const isNewlyComplete =
      code.length === CODE_LENGTH && code !== form.values.code;
    void form.setFieldValue('code', code);
    if (isNewlyComplete && isReset) {
      passwordRef.current?.focus();
    } else if (isNewlyComplete) {
      signIn.mutate({ email, code });
    }
  }

  return (
    <StepFrame
      title={t('code.title')}
      subtitle={t(delivery === 'mailed' ? 'code.mailed' : 'code.given', {
        email,
        minutes: CODE_LIFETIME_MINUTES,
      })}
      onBack={onBack}
    >
      {delivery === 'unavailable' && (
        <Notice variant="warning" message={t('code.noMail')} />
      )}
      <CodeField
        label={t('code.label')}
        {...bindTextField(form, 'code')}
        onChangeText={changeCode}
        onSubmitEditing={submitForm}
      />
      {isReset && (
        <PasswordField
          isNew
          ref={passwordRef}
          label={t('newPassword')}
          onSubmitEditing={submitForm}
          {...bindTextField(form, 'newPassword')}
        />
      )}
      <SignInRefusal signIn={signIn} />
      <Button
        label={t(isReset ? 'code.saveAndSignIn' : 'signIn')}
        loading={signIn.isPending}
        onPress={submitForm}
      />
      {delivery === 'mailed' && (
        <ResendCodeButton
          email={email}
          onResent={() => {
            signIn.reset();
            form.resetForm({ values: { ...form.values, code: '' } });
          }}
        />
      )}
    </StepFrame>
  );
}
