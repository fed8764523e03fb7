import { emailSchema, passwordSchema } from '@spruceline/contract';
import { useFormik } from 'formik';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInput } from 'react-native';
import * as z from 'zod';
import { EmailField } from '../../components/account/EmailField';
import { PasswordField } from '../../components/account/PasswordField';
import { bindTextField } from '../../components/form/bindField';
import { useValidator } from '../../components/form/useValidator';
import { Column } from '../../components/layout/Column';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useAccount } from '../../data/account/useAccount';
import { useServerHost } from '../../data/account/useServerHost';
import { useSignIn } from '../../data/account/useSignIn';
import { SPACE } from '../../theme/metrics';
import { SignInRefusal } from './SignInRefusal';
import type { SignInStep } from './signInSteps';
import { StepFrame } from './StepFrame';

const formSchema = z.object({ email: emailSchema, password: passwordSchema });

interface Props {
  initialEmail: string;
  onOpenStep: (step: SignInStep, typedEmail: string) => void;
}

export function PasswordStep({ initialEmail, onOpenStep }: Props): ReactNode {
  const { t } = useTranslation(['auth', 'problems']);
  const account = useAccount();
  const host = useServerHost();
  const signIn = useSignIn();
  const passwordRef = useRef<TextInput>(null);
  const form = useFormik({
    initialValues: { email: initialEmail, password: '' },
    validate: useValidator<z.input<typeof formSchema>>(formSchema),
    onSubmit: credentials => signIn.mutate(credentials),
  });
  const openStep = (step: SignInStep): void =>
    onOpenStep(step, form.values.email);
  const reason = account.status === 'signed_out' ? account.reason : null;

  function submitForm(): void {
    if (!signIn.isPending) {
      form.handleSubmit();
    }
  }

  return (
    <StepFrame title={t('welcome.title')} subtitle={t('welcome.subtitle')}>
      {reason !== null && signIn.isIdle && (
        <Notice
          message={t(
            `problems:${reason === 'expired' ? 'unauthenticated' : reason}`,
          )}
        />
      )}
      <EmailField
        label={t('email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
        {...bindTextField(form, 'email')}
      />
      <PasswordField
        ref={passwordRef}
        label={t('password')}
        onSubmitEditing={submitForm}
        {...bindTextField(form, 'password')}
      />
      <Button
        compact
        variant="text"
        label={t('welcome.forgotPassword')}
        onPress={() => openStep({ name: 'requestCode', purpose: 'reset' })}
        style={styles.forgotPassword}
      />
      <SignInRefusal signIn={signIn} />
      <Button
        label={t('signIn')}
        loading={signIn.isPending}
        onPress={submitForm}
      />
      <Column gap="sm" style={styles.alternative}>
        <Text variant="caption" align="center">
          {t('welcome.firstTime')}
        </Text>
        <Button
          variant="outline"
          icon="key"
          label={t('request.signIn.title')}
          onPress={() => openStep({ name: 'requestCode', purpose: 'signIn' })}
        />
        {/* A browser always talks to the server that served the page. */}
        {Platform.OS !== 'web' && (
          <Button
            compact
            variant="text"
            icon="server"
            label={t('server.current', { host })}
            onPress={() => openStep({ name: 'server' })}
          />
        )}
      </Column>
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  forgotPassword: {
    alignSelf: 'flex-end',
    marginTop: -SPACE.md,
    marginBottom: -SPACE.sm,
  },
  alternative: { marginTop: SPACE.sm },
});
