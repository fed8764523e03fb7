import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { FeedItem } from '../../components/feed/FeedItem';
import { omitRevertedTicks } from '../../components/feed/feedRows';
import { NewRowsButton } from '../../components/feed/NewRowsButton';
import { PageTitle } from '../../components/layout/PageTitle';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { Skeleton } from '../../components/ui/Skeleton';
import { useStructuralSharing } from '../../data/core/useStructuralSharing';
import {
  useFeed,
  type FeedFilter,
  type FeedView,
} from '../../data/portal/useFeed';
import { useSeenSeq } from '../../data/portal/useSeenSeq';
import { useIsVisible } from '../../hooks/useIsVisible';
import type { FeedRow } from '../../types/FeedRow';
import { FeedAnnouncer } from './FeedAnnouncer';
import { useFeedRows } from './useFeedRows';
import { useOpenJob } from './useOpenJob';

/** A reader who has scrolled no further than this still follows the feed. */
const MAX_FOLLOW_OFFSET = 16;
/** Rows further below the viewport are rendered once the reader scrolls. */
const FOLLOW_DRAW_DISTANCE = 50;

interface Props {
  view: FeedView;
  /** Must not change while the list is mounted: key the list by it. */
  filter: FeedFilter;
  showsSite: boolean;
  /** The browser tab's title, to which the count of new rows is added. */
  pageTitle: string;
  contentStyle?: StyleProp<ViewStyle>;
}

export function FeedList({
  view,
  filter,
  showsSite,
  pageTitle,
  contentStyle,
}: Props): ReactNode {
  const { t } = useTranslation('portal');
  const openJob = useOpenJob();
  const listRef = useRef<FlashListRef<FeedRow>>(null);

  // While the reader is scrolled down, later events wait so that no row moves.
  const [pausedSeq, setPausedSeq] = useState<number | null>(null);
  const feed = useFeed(view, filter, pausedSeq);
  const pausedEvents = useStructuralSharing(
    useMemo(
      () =>
        pausedSeq === null
          ? null
          : feed.items.filter(event => event.seq <= pausedSeq),
      [feed.items, pausedSeq],
    ),
  );
  const shownEvents = pausedEvents ?? feed.items;
  const shownSeq =
    shownEvents[0]?.seq ?? (feed.isLoading || feed.error ? null : 0);

  const { seenSeq, lastVisitSeq } = useSeenSeq(
    filter,
    shownSeq,
    useIsVisible(),
  );
  const { rows, toggleArea } = useFeedRows(
    shownEvents,
    showsSite,
    lastVisitSeq,
  );
  const newCount = omitRevertedTicks(
    feed.items.filter(event => event.seq > (seenSeq ?? Infinity)),
  ).length;
  const newLabel = t(feed.hasNewerEvents ? 'feed.manyNew' : 'feed.new', {
    count: newCount,
  });

  const renderItem = useCallback<ListRenderItem<FeedRow>>(
    ({ item }) => (
      <FeedItem
        row={item}

        onOpenJob={openJob}
        onToggleArea={toggleArea}
      />
    ),
    [openJob, toggleArea],
  );

  return (
    <View style={styles.fill}>
      <PageTitle
        title={newCount > 0 ? `(${newLabel}) ${pageTitle}` : pageTitle}
      />
      <FeedAnnouncer filter={filter} />
      {newCount > 0 && pausedSeq !== null && (
        <NewRowsButton
          label={newLabel}
          onPress={() => {
            listRef.current?.scrollToOffset({ offset: 0, animated: false });
            setPausedSeq(null);
          }}
        />
      )}
      <List
        ref={listRef}
        testID="feed"
        data={rows}
        query={feed}
        renderItem={renderItem}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        drawDistance={pausedSeq === null ? FOLLOW_DRAW_DISTANCE : undefined}
        contentContainerStyle={contentStyle}
        onScroll={({ nativeEvent }) =>
          setPausedSeq(
            nativeEvent.contentOffset.y > MAX_FOLLOW_OFFSET ? shownSeq : null,
          )
        }
        skeleton={<Skeleton count={8} />}
        empty={
          <EmptyState
            icon="tower-broadcast"
            title={t('feed.emptyTitle')}
            message={t(
              filter.kind === 'all'
                ? 'feed.emptyMessage'
                : 'feed.emptyFiltered',
            )}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
