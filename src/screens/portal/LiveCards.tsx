import type { LiveOverview } from '@spruceline/contract';
import { useDeferredValue, type ReactNode } from 'react';
import { Column } from '../../components/layout/Column';
import { Grid } from '../../components/layout/Grid';
import { LatestVisitCard } from '../../components/portal/LatestVisitCard';
import { PlanChartCard } from '../../components/portal/PlanChartCard';
import { RunningJobCard } from '../../components/portal/RunningJobCard';
import { VisitRow } from '../../components/portal/VisitRow';
import { useIsWide } from '../../hooks/useIsWide';
import { useOpenJob } from './useOpenJob';
import { VisitsSection } from './VisitsSection';

const MIN_TILE_WIDTH = 240;
const MIN_SECTION_WIDTH = 320;

interface Props {
  overview: LiveOverview;
  siteId: string | undefined;
  /** The approximate width available, divided by the font scale. */
  width: number;
  /** Shown under the current jobs. */
  children?: ReactNode;
}

export function LiveCards({
  overview,
  siteId,
  width,
  children,
}: Props): ReactNode {
  const gap = useIsWide() ? 'lg' : 'md';
  const openJob = useOpenJob();
  const { running, pending, completed, lastMissed } = overview;
  const maxRowCount = running.length > 0 ? 2 : 3;
  // The current jobs paint first; the cards under them follow in a second pass.
  const isSecondPass = useDeferredValue(true, false);
  return (
    <Column gap={gap}>
      {lastMissed && (
        <VisitRow job={lastMissed} status="no_report" onOpenJob={openJob} />
      )}
      {running.map(job => (
        <RunningJobCard
          key={job.id}
          job={job}
          columnCount={Math.max(1, Math.floor(width / MIN_TILE_WIDTH))}
          onOpenJob={openJob}
        />
      ))}
      {running.length === 0 && completed[0] && (
        <LatestVisitCard job={completed[0]} onOpenJob={openJob} />
      )}
      {children}
      {isSecondPass && (
        <>
          <Grid gap={gap} columnCount={width >= 2 * MIN_SECTION_WIDTH ? 2 : 1}>
            <VisitsSection
              status="pending"
              jobs={pending}
              maxRowCount={maxRowCount}
              siteId={siteId}
            />
            <VisitsSection
              status="completed"
              jobs={completed}
              maxRowCount={maxRowCount}
              siteId={siteId}
            />
          </Grid>
          <PlanChartCard days={overview.days} runningJobs={running} />
        </>
      )}
    </Column>
  );
}
