import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonPair } from '../../components/cleaner/ButtonPair';
import { useToast } from '../../components/ui/useToast';
import { useJobActions } from '../../data/jobs/useJobActions';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useFormat } from '../../i18n/useFormat';
import { useJobFields, useJobStore } from './JobStore';
import { StartJobDialog } from './StartJobDialog';
import { UndoneTasksDialog } from './UndoneTasksDialog';

export function JobFooter(): ReactNode {
  const store = useJobStore();
  const job = useJobFields('id', 'date', 'status');
  const { t } = useTranslation('cleaner');
  const { today } = useFormat();
  const navigation = useNavigation();
  const showToast = useToast();
  const saveWrite = useSaveAction();
  const { startJob } = useJobActions(job.id);
  const [dialog, setDialog] = useState<'start' | 'undone' | null>(null);

  function openScreen(name: 'IrregularityForm' | 'Signature' | 'Report'): void {
    setDialog(null);
    navigation.navigate(name, { jobId: job.id });
  }

  function handleStart(): void {
    if (job.date > today) {
      setDialog('start');
    } else {
      saveWrite(startJob);
    }
  }

  function handleFinish(): void {
    const { doneCount, taskCount } = store.getState();
    if (doneCount === 0) {
      showToast(t('finish.noTaskDone'), { isError: true });
    } else if (doneCount < taskCount) {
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
      {dialog === 'start' && <StartJobDialog onClose={() => setDialog(null)} />}
      {dialog === 'undone' && (
        <UndoneTasksDialog
          onClose={() => setDialog(null)}
          onConfirm={() => openScreen('Signature')}
        />
      )}
    </>
  );
}
