import { createContext } from 'react';

/** Where a Screen is mounted: as a tab, pushed on the stack, or beside a list. */
export const PlacementContext = createContext<'tab' | 'stack' | 'pane'>(
  'stack',
);
