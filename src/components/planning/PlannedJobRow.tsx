import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/useFormat';
import { BarRow } from '../ui/BarRow';
import { STATUS_STYLES } from '../ui/domainIcons';
import { Text } from '../ui/Text';
import { JobStatusLine, type PlannedJob } from './JobStatusLine';
import { WorkerNames } from './WorkerNames';

interface Props {
  job: PlannedJob;
  /** The date of the list. A job of another date names its own. */
  date: string;
  selected?: boolean;
  onPress: () => void;
}

export function PlannedJobRow({
  job,
  date,
  selected,
  onPress,
}: Props): ReactNode {
  const { formatClockTime, formatDay } = useFormat();
  const startTime = job.startTime && formatClockTime(job.startTime);
  return (
    <BarRow
      title={job.siteName}
      numberOfLines={2}
      color={STATUS_STYLES[job.displayStatus].color}
      trailing={job.date === date ? startTime : formatDay(job.date)}
      selected={selected}
      onPress={onPress}
    >
      <Text variant="caption" numberOfLines={1}>
        <WorkerNames workers={job.workers} />
        {job.customerName !== job.siteName && ` · ${job.customerName}`}
      </Text>
      <JobStatusLine job={job} />
    </BarRow>
  );
}
