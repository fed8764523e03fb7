import type { CustomerTotal } from '@spruceline/contract';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsWide } from '../../hooks/useIsWide';
import { useFormat } from '../../i18n/useFormat';
import { TileGrid } from '../layout/TileGrid';
import { StatTile } from '../ui/StatTile';

interface Props {
  customers: CustomerTotal[];
  onOpenJobs?: () => void;
}

export function MinutesTiles({ customers, onOpenJobs }: Props): ReactNode {
  const { t } = useTranslation('reports');
  const { formatDuration, formatNumber } = useFormat();
  const isWide = useIsWide();
  return (
    <TileGrid gap={isWide ? 'md' : 'sm'}>
      <StatTile
        label={t('tile.time')}
        value={formatDuration(sumBy(customers, total => total.minutes))}
        color="accent"
      />
      <StatTile
        label={t('tile.workerTime')}
        value={formatDuration(sumBy(customers, total => total.workerMinutes))}
      />
      <StatTile
        label={t('completedJobs')}
        value={formatNumber(sumBy(customers, total => total.jobCount))}
        onPress={onOpenJobs}
      />
      <StatTile
        label={t('notInvoiced')}
        value={formatNumber(sumBy(customers, total => total.notInvoicedCount))}
      />
    </TileGrid>
  );
}
