import type { CustomerSummary } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid } from '../../components/layout/Grid';
import { StatTile } from '../../components/ui/StatTile';
import { useIsWide } from '../../hooks/useIsWide';
import { useFormat } from '../../i18n/useFormat';

const UNKNOWN = '–';

interface Props {
  summary: CustomerSummary | undefined;
  onShowJobs: () => void;
}

export function CustomerFigures({ summary, onShowJobs }: Props): ReactNode {
  const { t } = useTranslation('records');
  const { formatDuration, formatPercent } = useFormat();
  const month = summary?.month;

  return (
    <Grid columnCount={useIsWide() ? 4 : 2}>
      <StatTile
        label={t('record.thisMonth')}
        value={month ? formatDuration(month.minutes) : UNKNOWN}
      />
      <StatTile
        label={t('record.tasksDone')}
        value={
          month?.taskCount
            ? formatPercent(month.doneCount / month.taskCount)
            : UNKNOWN
        }
        color={month?.taskCount ? 'accent' : undefined}
      />
      <StatTile
        label={t('record.openIrregularities')}
        value={summary?.openIrregularityCount ?? UNKNOWN}
        color={summary?.openIrregularityCount ? 'danger' : undefined}
      />
      <StatTile
        label={t('card.notInvoiced')}
        value={summary?.uninvoicedJobCount ?? UNKNOWN}
        onPress={onShowJobs}
      />
    </Grid>
  );
}
