import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useCallback, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { SPACE } from '../../theme/metrics';
import { ErrorState } from './ErrorState';
import { QueryState, type QueryStatus } from './QueryState';
import { Skeleton } from './Skeleton';

/** FlashList's default on phones. Its browser default draws twice as far, which slows every tap. */
const DRAW_DISTANCE = 250;

interface ListQuery extends QueryStatus {
  hasMore?: boolean;
  isLoadingMore?: boolean;
  loadMore?: () => unknown;
}

interface Props<Item> extends FlashListProps<Item> {
  /** Adds the loading, offline and error states, pull to refresh and paging. */
  query?: ListQuery;
  empty?: ReactNode;
  skeleton?: ReactNode;
  gap?: number;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualised list that fills its parent, such as a Screen with `scroll={false}`. */
export function List<Item>({
  query,
  empty,
  skeleton,
  gap = SPACE.sm,
  ...listProps
}: Props<Item>): ReactNode {
  const refreshControl = useRefreshControl(query?.refetch);
  const Separator = useCallback(() => <View style={{ height: gap }} />, [gap]);
  const loadMore = (): void => void query?.loadMore?.();
  const hasMore = Boolean(query?.hasMore && listProps.data?.length);
  return (
    <FlashList
      tabIndex={0}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={hasMore ? loadMore : undefined}
      onEndReachedThreshold={1}
      ItemSeparatorComponent={Separator}
      ListEmptyComponent={
        <>
          {query ? (
            <QueryState
              isEmpty
              query={query}
              empty={empty}
              skeleton={skeleton}
            />
          ) : (
            empty
          )}
        </>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query?.isLoadingMore ? (
            <Skeleton count={1} />
          ) : (
            hasMore &&
            Boolean(query?.error) && (
              <ErrorState compact error={query?.error} onRetry={loadMore} />
            )
          )}
        </View>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: SPACE.sm },
});
