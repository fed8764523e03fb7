import type { FormikProps } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { DiscardGuard } from '../form/DiscardGuard';
import { Column } from '../layout/Column';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { FieldErrorText } from '../ui/FieldErrorText';

interface Props {
  form: Pick<
    FormikProps<unknown>,
    'dirty' | 'handleSubmit' | 'isSubmitting' | 'isValid' | 'submitCount'
  >;
  title: string;
  children: ReactNode;
}

/** A form taller than any screen. Its footer keeps Save in view, and mentions errors that are not. */
export function LongForm({ form, title, children }: Props): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  const isWide = useIsWide();
  return (
    <Screen
      narrow
      title={title}
      footer={
        <Column gap="sm">
          {form.submitCount > 0 && !form.isValid && (
            <FieldErrorText message={t('form.hasErrors')} />
          )}
          <Button
            label={t('common:actions.save')}
            loading={form.isSubmitting}
            onPress={form.handleSubmit}
            style={isWide && styles.wideButton}
          />
        </Column>
      }
    >
      <Column gap="lg">{children}</Column>
      <DiscardGuard hasChanges={form.dirty && !form.isSubmitting} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideButton: { alignSelf: 'flex-end', minWidth: 200 },
});
