import { LIMITS } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import type { UnsentRow } from '../../types/UnsentGroup';
import { BarRow } from '../ui/BarRow';
import { Text } from '../ui/Text';

const MAX_DETAIL_COUNT = 10;

const VARIANTS = {
  waiting: { color: 'caution', icon: 'clock' },
  blocked: { color: 'inkMuted', icon: 'circle-pause' },
  failed: { color: 'danger', icon: 'circle-exclamation' },
} as const;

export function UnsentItemRow({ row }: { row: UnsentRow }): ReactNode {
  const { t } = useTranslation(['sync', 'common', 'problems']);
  const { formatTimeOn, today } = useFormat();
  const { kind, count, category, state, failure, tries } = row;
  const details = row.details.slice(0, MAX_DETAIL_COUNT).join(', ');
  const isChange = kind === 'change';
  const caption = joinParts(
    category && t(`common:category.${category}`),
    !isChange && details,
  );

  return (
    <BarRow
      {...VARIANTS[state]}
      title={(isChange && details) || t(`row.${kind}`, { count })}
      trailing={
        state === 'blocked'
          ? t('row.blocked')
          : formatTimeOn(row.createdAt, today)
      }
    >
      {caption ? (
        <Text variant="caption" numberOfLines={2}>
          {caption}
        </Text>
      ) : null}
      {failure && (
        <Text variant="caption" color="danger">
          {['not_found', 'forbidden'].includes(failure.code) && !isChange
            ? t(
                failure.isBlocking === false
                  ? 'row.taskRemoved'
                  : 'row.unassigned',
              )
            : t([`problems:${failure.code}`, 'problems:unknown'])}
        </Text>
      )}
      {state === 'waiting' && Boolean(tries) && (
        <Text variant="caption" color="caution">
          {t('row.tries', { tries, limit: LIMITS.uploadTries })}
        </Text>
      )}
    </BarRow>
  );
}
