import { useNavigation } from '@react-navigation/native';
import type { CustomerSummary } from '@spruceline/contract';
import { addDays, LIMITS } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TileGrid } from '../../components/layout/TileGrid';
import { StatTile } from '../../components/ui/StatTile';
import { getMonthRange } from '../../i18n/getMonthRange';
import { useFormat } from '../../i18n/useFormat';

const UNKNOWN = '–';
const LONGEST_REPORT_DAYS = LIMITS.reportRangeYears * 365 - 1;

interface Props {
  summary: CustomerSummary | undefined;
  customerId: string;
}

export function CustomerFigures({ summary, customerId }: Props): ReactNode {
  const { t } = useTranslation('records');
  const { formatDuration, formatPercent, today } = useFormat();
  const navigation = useNavigation();
  const month = summary?.month;

  return (
    <TileGrid>
      <StatTile
        label={t('record.thisMonth')}
        value={month ? formatDuration(month.minutes) : UNKNOWN}
        onPress={() =>
          navigation.navigate('MinutesJobs', {
            customerId,
            ...getMonthRange(today, 0),
          })
        }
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
        onPress={() =>
          navigation.navigate('MinutesJobs', {
            customerId,
            from: addDays(today, -LONGEST_REPORT_DAYS),
            to: today,
            invoiced: 'false',
          })
        }
      />
    </TileGrid>
  );
}
