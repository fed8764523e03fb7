import type { CustomerActivity } from '@spruceline/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { TileGrid } from '../layout/TileGrid';
import { StatTile } from '../ui/StatTile';

interface Props {
  siteCount: number;
  /** Null for a customer with no activity, and undefined while that is unknown. */
  activity: CustomerActivity | null | undefined;
}

// A recycled card often shows the same figure again.
const MemoizedTile = memo(StatTile);

export const CustomerTiles = memo(function CustomerTiles({
  siteCount,
  activity,
}: Props): ReactNode {
  const { t } = useTranslation('records');
  const { formatDay } = useFormat();
  const emptyValue = activity === undefined ? '–' : t('card.none');
  const nextJobText = activity?.nextJobDate
    ? formatDay(activity.nextJobDate)
    : emptyValue;
  const uninvoicedCount = activity?.uninvoicedJobCount;

  return (
    <TileGrid>
      <MemoizedTile compact label={t('card.sites')} value={siteCount} />
      <MemoizedTile
        compact
        label={t('card.nextJob')}
        value={activity?.hasRunningJob ? t('card.now') : nextJobText}
        color={activity?.hasRunningJob ? 'info' : undefined}
      />
      <MemoizedTile
        compact
        label={t('card.notInvoiced')}
        value={
          uninvoicedCount
            ? t('count.jobs', { count: uninvoicedCount })
            : emptyValue
        }
      />
    </TileGrid>
  );
});
