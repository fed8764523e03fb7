import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Appearance } from '../store/appearance';

export const AppearanceContext = createContext<StoreApi<Appearance> | null>(
  null,
);

export function useAppearance(): Appearance {
  const store = use(AppearanceContext);
  if (!store) {
    throw new Error('useAppearance requires an AppearanceContext provider.');
  }
  return useStore(store);
}
