import { useNavigation } from '@react-navigation/native';
import { dropRightWhile } from 'es-toolkit';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedItem } from '../../components/feed/FeedItem';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryState } from '../../components/ui/QueryState';
import { SectionCard } from '../../components/ui/SectionCard';
import { SectionLink } from '../../components/ui/SectionLink';
import { useFeed, type FeedFilter } from '../../data/portal/useFeed';
import { FeedAnnouncer } from './FeedAnnouncer';
import { useFeedRows } from './useFeedRows';
import { useOpenJob } from './useOpenJob';

/** A day heading and four entries. */
const PREVIEW_ROW_COUNT = 5;

interface Props {
  filter: FeedFilter;
  showsSite: boolean;
}

/** The top of the feed on a phone, where the whole feed has a screen of its own. */
export function FeedPreview({ filter, showsSite }: Props): ReactNode {
  const { t } = useTranslation(['portal', 'common']);
  const navigation = useNavigation();
  const openJob = useOpenJob();
  const feed = useFeed('livePage', filter);
  const { rows } = useFeedRows(feed.items, showsSite);
  const { siteId, kind } = filter;
  const openFeed = useCallback(
    () =>
      navigation.navigate('Feed', {
        site: siteId,
        kind: kind === 'all' ? undefined : kind,
      }),
    [navigation, siteId, kind],
  );
  return (
    <SectionCard
      title={t('feed.title')}
      action={
        <SectionLink
          label={t('common:actions.seeAll')}
          aria-label={t('feed.seeAll')}
          onPress={openFeed}
        />
      }
    >
      <FeedAnnouncer filter={filter} />
      <QueryState
        compact
        query={feed}
        isEmpty={rows.length === 0}
        empty={
          <EmptyState
            compact
            icon="tower-broadcast"
            title={t('feed.emptyTitle')}
            message={t('feed.emptyMessage')}
          />
        }
      >
        {dropRightWhile(
          rows.slice(0, PREVIEW_ROW_COUNT),
          row => row.type === 'heading',
        ).map(row => (
          <FeedItem
            key={row.key}
            row={row}

            onOpenJob={openJob}
            onToggleArea={openFeed}
          />
        ))}
      </QueryState>
    </SectionCard>
  );
}
