import { Children, use, type ReactNode } from 'react';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsExtraWide } from '../../hooks/useIsExtraWide';
import { useIsWide } from '../../hooks/useIsWide';
import type { SPACE } from '../../theme/metrics';
import { Column } from './Column';
import { Grid } from './Grid';
import { PlacementContext } from './PlacementContext';
import { Row } from './Row';

const MAX_NARROW_COLUMN_COUNT = 3;

interface Props {
  gap?: keyof typeof SPACE;
  children: ReactNode;
}

/** Lays out up to four StatTiles: in one row where they fit, else in pairs or one under the other. */
export function TileGrid({ gap = 'sm', children }: Props): ReactNode {
  const hasLargeText = useHasLargeText();
  const isWide = useIsWide();
  const isExtraWide = useIsExtraWide();
  const fitsOneRow =
    (use(PlacementContext) === 'pane' ? isExtraWide : isWide) ||
    Children.toArray(children).length <= MAX_NARROW_COLUMN_COUNT;

  if (hasLargeText) {
    return <Column gap={gap}>{children}</Column>;
  }
  return fitsOneRow ? (
    <Row gap={gap}>{children}</Row>
  ) : (
    <Grid gap={gap} columnCount={2}>
      {children}
    </Grid>
  );
}
