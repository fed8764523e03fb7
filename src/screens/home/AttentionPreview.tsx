import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IrregularityRow } from '../../components/office/IrregularityRow';
import { BarRow } from '../../components/ui/BarRow';
import { QueryState } from '../../components/ui/QueryState';
import { SectionCard } from '../../components/ui/SectionCard';
import { SectionLink } from '../../components/ui/SectionLink';
import { Skeleton } from '../../components/ui/Skeleton';
import { useAttention } from '../../data/office/useAttention';
import { useIsWide } from '../../hooks/useIsWide';
import { useNow } from '../../hooks/useNow';
import { ProblemSummaryRows } from './ProblemSummaryRows';

const LIMITS_BY_LAYOUT = {
  narrow: { maxRowCount: 3, maxIrregularityCount: 2 },
  wide: { maxRowCount: 8, maxIrregularityCount: 4 },
};

/** The most severe irregularities, and a summary of the other problems. */
export function AttentionPreview(): ReactNode {
  const { t } = useTranslation('office');
  const navigation = useNavigation();
  const now = useNow();
  const { maxRowCount, maxIrregularityCount } =
    LIMITS_BY_LAYOUT[useIsWide() ? 'wide' : 'narrow'];
  const attention = useAttention();
  const { irregularities } = attention;
  const topIrregularities = irregularities.items.slice(0, maxIrregularityCount);
  return (
    <SectionCard
      title={t('attention.title')}
      action={
        !attention.isLoading &&
        !attention.error && (
          <SectionLink
            label={t('home.openCount', { count: irregularities.count })}
            onPress={() => navigation.navigate('Irregularities')}
          />
        )
      }
    >
      <QueryState
        compact
        query={attention}
        isEmpty={attention.totalCount === 0}
        skeleton={<Skeleton count={2} />}
        empty={<BarRow title={t('attention.emptyTitle')} icon="circle-check" />}
      >
        {topIrregularities.map(irregularity => (
          <IrregularityRow
            key={irregularity.id}
            irregularity={irregularity}
            now={now}
            onPress={() =>
              navigation.navigate('Irregularity', {
                irregularityId: irregularity.id,
              })
            }
          />
        ))}
        <ProblemSummaryRows
          attention={attention}
          maxRowCount={maxRowCount - topIrregularities.length}
        />
      </QueryState>
    </SectionCard>
  );
}
