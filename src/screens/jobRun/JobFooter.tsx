import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonPair } from '../../components/cleaner/ButtonPair';
import { UndoneTasks } from '../../components/cleaner/UndoneTasks';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { useToast } from '../../components/ui/useToast';
import type { JobView } from '../../data/jobs/jobTypes';
import { useJobActions } from '../../data/jobs/useJobActions';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useFormat } from '../../i18n/useFormat';
import { StartJobDialog } from './StartJobDialog';

export function JobFooter({ job }: { job: JobView }): ReactNode {
  const { t } = useTranslation('cleaner');
  const { today } = useFormat();
  const navigation = useNavigation();
  const showToast = useToast();
  const save = useSaveAction();
  const { startJob } = useJobActions(job.id);
  const [dialog, setDialog] = useState<'start' | 'undone' | null>(null);
  const undoneCount = job.taskCount - job.doneCount;

  function openScreen(name: 'IrregularityForm' | 'Signature' | 'Report'): void {
    setDialog(null);
    navigation.navigate(name, { jobId: job.id });
  }

  function handleStart(): void {
    if (job.date > today) {
      setDialog('start');
    } else {
      save(startJob);
    }
  }

  function handleFinish(): void {
    if (job.doneCount === 0) {
      showToast(t('finish.noTaskDone'), { isError: true });
    } else if (undoneCount > 0) {
      setDialog('undone');
    } else {
      openScreen('Signature');
    }
  }

  function getPrimaryAction(): { label: string; onPress: () => void } {
    switch (job.status) {
      case 'scheduled':
        return { label: t('start.action'), onPress: handleStart };
      case 'in_progress':
        return { label: t('finish.action'), onPress: handleFinish };
      default:
        return {
          label: t('job.viewReport'),
          onPress: () => openScreen('Report'),
        };
    }
  }

  return (
    <>
      <ButtonPair
        secondary={{
          label: t('irregularity.action'),
          icon: 'triangle-exclamation',
          iconColor: 'caution',
          onPress: () => openScreen('IrregularityForm'),
        }}
        primary={getPrimaryAction()}
      />
      {dialog === 'start' && (
        <StartJobDialog job={job} onClose={() => setDialog(null)} />
      )}
      {dialog === 'undone' && (
        <ConfirmDialog
          title={t('finish.undoneTitle', { count: undoneCount })}
          message={t('finish.undoneMessage', { count: undoneCount })}
          cancelLabel={t('finish.keepWorking')}
          confirmLabel={t('finish.finishAnyway')}
          onClose={() => setDialog(null)}
          onConfirm={() => openScreen('Signature')}
        >
          <UndoneTasks tasks={job.tasks} initialCount={4} />
        </ConfirmDialog>
      )}
    </>
  );
}
