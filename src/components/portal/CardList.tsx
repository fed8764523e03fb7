import { chunk } from 'es-toolkit';
import { Fragment, useMemo, type ReactNode } from 'react';
import { useIsWide } from '../../hooks/useIsWide';
import { SPACE } from '../../theme/metrics';
import { Grid } from '../layout/Grid';
import { List } from '../ui/List';
import type { QueryStatus } from '../ui/QueryState';
import { Skeleton } from '../ui/Skeleton';

interface Props<Item> {
  query: QueryStatus & { items: Item[] };
  renderCard: (item: Item) => ReactNode;
  empty: ReactNode;
  columnCount?: number;
}

/** A virtualised grid of cards. */
export function CardList<Item extends { id: string }>({
  query,
  renderCard,
  empty,
  columnCount = 1,
}: Props<Item>): ReactNode {
  const gap = useIsWide() ? 'xl' : 'md';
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
