import type { JobSummary } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { useJobWrites } from '../../data/planning/useJobWrites';
import { useRepeatWrites } from '../../data/planning/useRepeatWrites';
import { useSaveAction } from '../../hooks/useSaveAction';
import { RepeatScopeDialog } from './RepeatScopeDialog';

interface Props {
  job: JobSummary;
  /** Offers to cancel the later jobs of this repeat too. */
  repeatId: string | undefined;
  onClose: () => void;
}

export function CancelJobDialog({ job, repeatId, onClose }: Props): ReactNode {
  const { t } = useTranslation('planning');
  const saveWrite = useSaveAction();
  const { cancelJob } = useJobWrites();
  const { cancelRepeat } = useRepeatWrites();

  if (repeatId) {
    const repeat = { id: repeatId, siteName: job.siteName };
    return (
      <RepeatScopeDialog
        job={job}
        action="cancel"
        onSelectJob={() => saveWrite(() => cancelJob(job))}
        onSelectRepeat={() =>
          saveWrite(() => cancelRepeat(repeat, job.date, job.id))
        }
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      destructive
      title={t('actions.cancelTitle')}
      message={t('actions.cancelMessage')}
      cancelLabel={t('actions.keep')}
      confirmLabel={t('actions.cancel')}
      onConfirm={() => {
        onClose();
        saveWrite(() => cancelJob(job));
      }}
      onClose={onClose}
    />
  );
}
