import { getJobMinutes } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/layout/Column';
import { BarRow } from '../../components/ui/BarRow';
import { Dialog } from '../../components/ui/Dialog';
import { useFormat } from '../../i18n/useFormat';

interface Props {
  startedAt: string;
  lastEntryAt: string;
  now: string;
  /** Receives `lastEntryAt`, or undefined for "now". */
  onChoose: (at: string | undefined) => void;
  onClose: () => void;
}

export function FinishTimeDialog({
  startedAt,
  lastEntryAt,
  now,
  onChoose,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation('cleaner');
  const { today, formatDuration, formatTimeOn } = useFormat();
  const formatWorkedTime = (finishedAt: string): string =>
    t('finishTime.worked', {
      duration: formatDuration(getJobMinutes(startedAt, finishedAt)),
    });

  return (
    <Dialog
      title={t('finishTime.title')}
      message={t('finishTime.message')}
      onClose={onClose}
    >
      <Column gap="sm">
        <BarRow
          title={t('finishTime.then', {
            time: formatTimeOn(lastEntryAt, today),
          })}
          caption={formatWorkedTime(lastEntryAt)}
          onPress={() => onChoose(lastEntryAt)}
        />
        <BarRow
          title={t('finishTime.now')}
          caption={formatWorkedTime(now)}
          onPress={() => onChoose(undefined)}
        />
      </Column>
    </Dialog>
  );
}
