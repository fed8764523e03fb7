import { useNavigation } from '@react-navigation/native';
import { decideCancellation, type JobSummary } from '@spruceline/contract';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ReasonDialog } from '../../components/cleaner/ReasonDialog';
import { Row } from '../../components/layout/Row';
import { Button } from '../../components/ui/Button';
import { useJobWrites } from '../../data/planning/useJobWrites';
import { useDisplayStatus } from '../../hooks/useDisplayStatus';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useFormat } from '../../i18n/useFormat';
import { CancelJobDialog } from './CancelJobDialog';
import { RepeatScopeDialog } from './RepeatScopeDialog';

/** The admin's actions that the job's status allows. */
export function PlanActions({ job }: { job: JobSummary }): ReactNode {
  const { t } = useTranslation('planning');
  const { formatDateTime } = useFormat();
  const navigation = useNavigation();
  const saveWrite = useSaveAction();
  const { closeJob, reinstateJob } = useJobWrites();
  const [dialog, setDialog] = useState<'edit' | 'cancel' | 'close'>();

  const isPending = job.status === 'scheduled' || job.status === 'in_progress';
  const canCancel = decideCancellation(job).outcome === 'apply';
  // A started or missed job is changed alone, without the rest of its repeat.
  const repeatId =
    useDisplayStatus()(job) === 'scheduled'
      ? (job.repeatId ?? undefined)
      : undefined;
  const closeDialog = (): void => setDialog(undefined);
  const editJob = (): void => navigation.navigate('JobEdit', { jobId: job.id });
  const buttonProps: Partial<ComponentProps<typeof Button>> = {
    compact: true,
    variant: 'outline',
    style: styles.button,
  };

  return (
    <Row wrap>
      {isPending && (
        <Button
          {...buttonProps}
          icon="pen"
          label={t('actions.edit')}
          onPress={repeatId ? () => setDialog('edit') : editJob}
        />
      )}
      {job.status === 'cancelled' && (
        <Button
          {...buttonProps}
          variant="primary"
          icon="rotate-left"
          label={t('actions.reinstate')}
          onPress={() => saveWrite(() => reinstateJob(job))}
        />
      )}
      <Button
        {...buttonProps}
        icon="copy"
        label={t('actions.duplicate')}
        onPress={() => navigation.navigate('JobEdit', { sourceJobId: job.id })}
      />
      {canCancel && (
        <Button
          {...buttonProps}
          icon="ban"
          iconColor="danger"
          label={t('actions.cancel')}
          onPress={() => setDialog('cancel')}
        />
      )}
      {isPending && !canCancel && (
        <Button
          {...buttonProps}
          icon="flag-checkered"
          label={t('actions.close')}
          onPress={() => setDialog('close')}
        />
      )}
      {dialog === 'edit' && (
        <RepeatScopeDialog
          job={job}
          action="edit"
          onSelectJob={editJob}
          onSelectRepeat={() =>
            navigation.navigate('RepeatEdit', { repeatId, from: job.date })
          }
          onClose={closeDialog}
        />
      )}
      {dialog === 'cancel' && (
        <CancelJobDialog job={job} repeatId={repeatId} onClose={closeDialog} />
      )}
      {dialog === 'close' && job.lastEntryAt !== null && (
        <ReasonDialog
          title={t('actions.closeTitle')}
          message={t('actions.closeMessage', {
            time: formatDateTime(job.lastEntryAt),
          })}
          presets={[
            t('actions.closeReason.forgotten'),
            t('actions.closeReason.phone'),
          ]}
          confirmLabel={t('actions.close')}
          onSubmit={reason => closeJob(job, reason)}
          onClose={closeDialog}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
