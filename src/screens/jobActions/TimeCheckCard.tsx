import type { JobSummary } from '@spruceline/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonDialog } from '../../components/cleaner/ReasonDialog';
import { TileGrid } from '../../components/layout/TileGrid';
import { BarRow } from '../../components/ui/BarRow';
import { Button } from '../../components/ui/Button';
import { SectionCard } from '../../components/ui/SectionCard';
import { StatTile } from '../../components/ui/StatTile';
import { useJobWrites } from '../../data/planning/useJobWrites';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useFormat } from '../../i18n/useFormat';

export function TimeCheckCard({ job }: { job: JobSummary }): ReactNode {
  const { t } = useTranslation('planning');
  const { formatDateTime } = useFormat();
  const saveWrite = useSaveAction();
  const { updateJob } = useJobWrites();
  const [isDismissing, setIsDismissing] = useState(false);
  const { timeFlags = [], timeNote, startReceivedAt, finishReceivedAt } = job;
  const color = timeNote ? 'inkMuted' : 'caution';

  if (timeFlags.length === 0) {
    return null;
  }
  return (
    <SectionCard
      title={t(timeNote ? 'timeCheck.dismissed' : 'timeCheck.title')}
      icon="stopwatch"
      iconColor={color}
    >
      {timeFlags.map(flag => (
        <BarRow key={flag} color={color} title={t(`timeCheck.flags.${flag}`)} />
      ))}
      {startReceivedAt && (
        <TileGrid>
          <StatTile
            compact
            label={t('timeCheck.startReceived')}
            value={formatDateTime(startReceivedAt)}
          />
          {finishReceivedAt && (
            <StatTile
              compact
              label={t('timeCheck.finishReceived')}
              value={formatDateTime(finishReceivedAt)}
            />
          )}
        </TileGrid>
      )}
      {timeNote ? (
        <BarRow
          title={timeNote}
          actions={
            <Button
              compact
              variant="text"
              label={t('timeCheck.restore')}
              onPress={() =>
                saveWrite(() => updateJob(job, { timeNote: null }))
              }
            />
          }
        />
      ) : (
        <Button
          compact
          variant="outline"
          icon="check"
          label={t('timeCheck.dismiss')}
          onPress={() => setIsDismissing(true)}
        />
      )}
      {isDismissing && (
        <ReasonDialog
          title={t('timeCheck.dismiss')}
          message={t('timeCheck.dismissMessage')}
          presets={[t('timeCheck.note.confirmed'), t('timeCheck.note.clock')]}
          confirmLabel={t('timeCheck.confirm')}
          onSubmit={note => updateJob(job, { timeNote: note })}
          onClose={() => setIsDismissing(false)}
        />
      )}
    </SectionCard>
  );
}
