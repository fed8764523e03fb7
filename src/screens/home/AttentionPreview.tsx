import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit';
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
import { joinParts } from '../../i18n/joinParts';
import { ATTENTION_ICONS } from '../attention/AttentionSection';

const MAX_IRREGULARITY_COUNTS = { narrow: 2, wide: 4 };
const SUMMARIZED_KINDS = [
  'syncProblems',
  'failedUploads',
  'missingReports',
  'timeChecks',
] as const;

/** The most severe irregularities, and one row for each other kind of problem. */
export function AttentionPreview(): ReactNode {
  const { t } = useTranslation('office');
  const navigation = useNavigation();
  const now = useNow();
  const maxCount = MAX_IRREGULARITY_COUNTS[useIsWide() ? 'wide' : 'narrow'];
  const attention = useAttention();
  const { irregularities } = attention;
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
        {irregularities.items.slice(0, maxCount).map(irregularity => (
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
        {SUMMARIZED_KINDS.filter(kind => attention[kind].count > 0).map(
          kind => {
            const { count, items } = attention[kind];
            const subjects = items.map(item =>
              'siteName' in item
                ? item.siteName
                : (item.job?.siteName ?? item.userName),
            );
            return (
              <BarRow
                key={kind}
                title={joinParts(
                  t(`attention.kind.${kind}`),
                  count > 1 && String(count),
                )}
                caption={joinParts(...uniq(subjects))}
                color="caution"
                icon={ATTENTION_ICONS[kind]}
                numberOfLines={1}
                onPress={() => navigation.navigate('Attention')}
              />
            );
          },
        )}
      </QueryState>
    </SectionCard>
  );
}
