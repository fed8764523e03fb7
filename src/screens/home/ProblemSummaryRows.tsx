import { useNavigation } from '@react-navigation/native';
import type { Attention } from '@spruceline/contract';
import { sumBy, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarRow } from '../../components/ui/BarRow';
import { joinParts } from '../../i18n/joinParts';
import { ATTENTION_ICONS } from '../attention/AttentionSection';

const KINDS = [
  'syncProblems',
  'failedUploads',
  'missingReports',
  'timeChecks',
] as const;

interface Props {
  attention: Attention;
  /** More kinds than this share one row. */
  maxRowCount: number;
}

export function ProblemSummaryRows({
  attention,
  maxRowCount,
}: Props): ReactNode {
  const { t } = useTranslation('office');
  const navigation = useNavigation();
  const openAttention = (): void => navigation.navigate('Attention');
  const kinds = KINDS.filter(kind => attention[kind].count > 0);

  if (kinds.length > maxRowCount) {
    return (
      <BarRow
        title={t('home.problemCount', {
          count: sumBy(kinds, kind => attention[kind].count),
        })}
        caption={joinParts(...kinds.map(kind => t(`attention.kind.${kind}`)))}
        color="caution"
        numberOfLines={2}
        onPress={openAttention}
      />
    );
  }
  return kinds.map(kind => {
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
        onPress={openAttention}
      />
    );
  });
}
