import type { ProblemCode } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { useRecurrenceText } from '../../components/planning/useRecurrenceText';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useIsWide } from '../../hooks/useIsWide';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { toPlannedTasks } from './planValues';
import type { PlanFormState } from './usePlanForm';

interface Props {
  form: PlanFormState;
  refusal: ProblemCode | undefined;
}

/** Sums the plan up beside Save, and points to errors that are scrolled out of view. */
export function PlanFooter({ form, refusal }: Props): ReactNode {
  const { t } = useTranslation(['planning', 'common', 'problems']);
  const { formatPlannedStart } = useFormat();
  const formatRecurrence = useRecurrenceText();
  const isWide = useIsWide();
  const { values } = form;
  const workerCount = values.workerIds.length;
  const hasErrors = form.submitCount > 0 && !form.isValid;
  const counts = joinParts(
    t('common:tasks.count', { count: toPlannedTasks(values.tasks).length }),
    workerCount > 0
      ? t('form.workerCount', { count: workerCount })
      : t('jobs.unassigned'),
  );
  return (
    <Column gap="sm">
      {refusal && (
        <Notice
          variant="error"
          title={t('form.refused')}
          message={t(`problems:${refusal}`)}
        />
      )}
      <Row gap="md">
        <View style={styles.summary}>
          <Text variant="label" numberOfLines={2}>
            {values.isRepeating
              ? formatRecurrence(values)
              : formatPlannedStart(values)}
          </Text>
          <Text
            variant="caption"
            color={hasErrors ? 'danger' : undefined}
            numberOfLines={2}
          >
            {hasErrors ? t('form.hasErrors') : counts}
          </Text>
        </View>
        <Button
          label={t('common:actions.save')}
          disabled={refusal !== undefined}
          loading={form.isSubmitting}
          onPress={form.submitForm}
          style={isWide ? styles.wideButton : styles.button}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  button: { minWidth: 120 },
  wideButton: { minWidth: 220 },
});
