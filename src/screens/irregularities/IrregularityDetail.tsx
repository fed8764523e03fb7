import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { PlacementContext } from '../../components/layout/PlacementContext';
import { Screen } from '../../components/layout/Screen';
import { QueryState } from '../../components/ui/QueryState';
import { SeverityBadge } from '../../components/ui/SeverityBadge';
import { Skeleton } from '../../components/ui/Skeleton';
import { useIrregularity } from '../../data/office/useIrregularities';
import { IrregularityFacts } from './IrregularityFacts';
import { IrregularitySummary } from './IrregularitySummary';

export function IrregularityDetail({
  irregularityId,
}: {
  irregularityId: string;
}): ReactNode {
  const { t } = useTranslation(['office', 'common']);
  const { irregularity, ...query } = useIrregularity(irregularityId);
  return (
    <Screen
      narrow={use(PlacementContext) !== 'pane'}
      title={
        irregularity
          ? t(`common:category.${irregularity.category}`)
          : t('irregularity.title')
      }
      subtitle={irregularity?.siteName}
      actions={
        irregularity && <SeverityBadge severity={irregularity.severity} />
      }
      onRefresh={query.refetch}
    >
      {irregularity ? (
        <>
          <IrregularitySummary irregularity={irregularity} />
          <IrregularityFacts irregularity={irregularity} />
        </>
      ) : (
        <QueryState
          isEmpty
          query={query}
          skeleton={<Skeleton count={2} height={200} />}
        />
      )}
    </Screen>
  );
}
