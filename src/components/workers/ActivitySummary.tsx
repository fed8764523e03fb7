import {
  addDays,
  countDaysBetween,
  type UserActivity,
} from '@spruceline/contract';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import type { DateRange } from '../../types/DateRange';
import { Column } from '../layout/Column';
import { TileGrid } from '../layout/TileGrid';
import { BarChart } from '../ui/BarChart';
import { StatTile } from '../ui/StatTile';

interface Props {
  activity: UserActivity;
  period: DateRange;
}

export function ActivitySummary({
  activity,
  period: { from, to },
}: Props): ReactNode {
  const { t } = useTranslation('workers');
  const { formatDate, formatDuration, formatNumber } = useFormat();
  const bars = range(countDaysBetween(from, to) + 1).map(dayIndex => {
    const date = addDays(from, dayIndex);
    const minutes = activity.days.find(day => day.date === date)?.minutes ?? 0;
    return {
      key: date,
      value: minutes,
      description: joinParts(
        formatDate(date, 'compact'),
        formatDuration(minutes),
      ),
    };
  });
  return (
    <Column>
      <TileGrid>
        <StatTile
          label={t('activity.time')}
          value={formatDuration(activity.minutes)}
        />
        <StatTile
          label={t('activity.jobs')}
          value={formatNumber(activity.jobCount)}
        />
        <StatTile
          label={t('activity.tasks')}
          value={formatNumber(activity.taskCount)}
          color="accent"
        />
        <StatTile
          label={t('activity.irregularities')}
          value={formatNumber(activity.irregularityCount)}
        />
      </TileGrid>
      {activity.jobCount > 0 && (
        <BarChart
          label={t('activity.chart')}
          bars={bars}
          startLabel={formatDate(from, 'short')}
          endLabel={formatDate(to, 'short')}
        />
      )}
    </Column>
  );
}
