import { lazy, type ComponentType, type FunctionComponent } from 'react';

const loaders = new Set<() => Promise<unknown>>();

/** Splits a screen into a chunk of its own: `lazyScreen(async () => (await import('./A')).A)`. */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): FunctionComponent<Props> {
  loaders.add(load);
  return lazy(async () => ({ default: await load() }));
}

/** Fetches every screen declared so far, so that each opens at once and offline. */
export function prefetchScreens(): void {
  void Promise.allSettled([...loaders].map(load => load()));
}
