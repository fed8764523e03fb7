import type { JobSummary } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsWide } from '../../hooks/useIsWide';
import { useFormat } from '../../i18n/useFormat';
import { TileGrid } from '../layout/TileGrid';
import { StatTile } from '../ui/StatTile';

export function ReportTimes({ job }: { job: JobSummary }): ReactNode {
  const { t } = useTranslation('report');
  const { formatDuration, formatTimeOn } = useFormat();
  const isCompact = !useIsWide();
  if (job.startedAt === null) {
    return null;
  }
  const endedAt = job.finishedAt ?? job.lastEntryAt ?? job.startedAt;
  return (
    <TileGrid>
      <StatTile
        compact={isCompact}
        label={t('summary.started')}
        value={formatTimeOn(job.startedAt, job.date)}
      />
      <StatTile
        compact={isCompact}
        label={t(job.finishedAt ? 'summary.finished' : 'summary.lastEntry')}
        value={formatTimeOn(endedAt, job.date)}
      />
      {job.minutes !== null && (
        <StatTile
          compact={isCompact}
          label={t('summary.duration')}
          value={formatDuration(job.minutes)}
        />
      )}
    </TileGrid>
  );
}
