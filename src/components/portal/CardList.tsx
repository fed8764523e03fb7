import { chunk } from 'es-toolkit';
import { Fragment, useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { SIZE, SPACE } from '../../theme/metrics';
import { Grid } from '../layout/Grid';
import { List } from '../ui/List';
import type { QueryStatus } from '../ui/QueryState';
import { Skeleton } from '../ui/Skeleton';

const MIN_CARD_WIDTH = 380;

interface Props<Item> {
  query: QueryStatus & { items: Item[] };
  renderCard: (item: Item) => ReactNode;
  empty: ReactNode;
}

/** A virtualised list of cards, in as many columns as fit. */
export function CardList<Item extends { id: string }>({
  query,
  renderCard,
  empty,
}: Props<Item>): ReactNode {
  const { width } = useWindowDimensions();
  const gap = useIsWide() ? 'xl' : 'md';
  const columnCount = Math.max(
    1,
    Math.floor(Math.min(width, SIZE.maxContent) / MIN_CARD_WIDTH),
  );
  const rows = useMemo(
    () => chunk(query.items, columnCount),
    [query.items, columnCount],
  );
  return (
    <List
      data={rows}
      query={query}
      empty={empty}
      skeleton={<Skeleton count={2} height={220} />}
      gap={SPACE[gap]}
      keyExtractor={row => row.map(item => item.id).join()}
      renderItem={({ item: row }) => (
        <Grid columnCount={columnCount} gap={gap}>
          {row.map(item => (
            <Fragment key={item.id}>{renderCard(item)}</Fragment>
          ))}
        </Grid>
      )}
    />
  );
}
