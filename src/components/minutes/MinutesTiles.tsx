import type { CustomerTotal } from '@spruceline/contract';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { useFormat } from '../../i18n/useFormat';
import { Grid } from '../layout/Grid';
import { StatTile } from '../ui/StatTile';

/** What two tiles side by side need to keep a large value on one line. */
const WINDOW_WIDTH_PER_CHARACTER = 26;

interface Props {
  customers: CustomerTotal[];
  onOpenJobs?: () => void;
}

export function MinutesTiles({ customers, onOpenJobs }: Props): ReactNode {
  const { t } = useTranslation('reports');
  const { formatDuration, formatNumber } = useFormat();
  const isWide = useIsWide();
  const { width, fontScale } = useWindowDimensions();
  const workerTime = formatDuration(
    sumBy(customers, total => total.workerMinutes),
  );
  const isCompact =
    workerTime.length * WINDOW_WIDTH_PER_CHARACTER * fontScale > width;
  return (
    <Grid columnCount={isWide ? 4 : 2} gap={isWide ? 'md' : 'sm'}>
      <StatTile
        compact={isCompact}
        label={t('tile.time')}
        value={formatDuration(sumBy(customers, total => total.minutes))}
        color="accent"
      />
      <StatTile
        compact={isCompact}
        label={t('tile.workerTime')}
        value={workerTime}
      />
      <StatTile
        compact={isCompact}
        label={t('completedJobs')}
        value={formatNumber(sumBy(customers, total => total.jobCount))}
        onPress={onOpenJobs}
      />
      <StatTile
        compact={isCompact}
        label={t('notInvoiced')}
        value={formatNumber(sumBy(customers, total => total.notInvoicedCount))}
      />
    </Grid>
  );
}
