import type { FormikProps } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { DiscardGuard } from '../form/DiscardGuard';
import { Column } from '../layout/Column';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';

interface Props {
  form: Pick<FormikProps<unknown>, 'dirty' | 'isSubmitting' | 'handleSubmit'>;
  title: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  children: ReactNode;
}

/** A short form. Its button stays above a phone's keyboard, and follows the fields on a wide screen. */
export function SettingsForm({
  form,
  title,
  submitLabel,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const submitButton = (
    <Button
      label={submitLabel ?? t('actions.save')}
      loading={form.isSubmitting}
      onPress={form.handleSubmit}
      style={isWide && styles.wideButton}
    />
  );
  return (
    <Screen narrow title={title} footer={!isWide && submitButton}>
      <Column gap="lg">
        {children}
        {isWide && submitButton}
      </Column>
      <DiscardGuard hasChanges={form.dirty && !form.isSubmitting} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideButton: { alignSelf: 'flex-start', minWidth: 200 },
});
