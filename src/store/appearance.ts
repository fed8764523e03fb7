import type { Language } from '@spruceline/contract';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../device/Device';

export interface Appearance {
  themeChoice: 'system' | 'light' | 'dark';
  languageChoice: 'system' | Language;
  setThemeChoice(themeChoice: Appearance['themeChoice']): void;
  setLanguageChoice(languageChoice: Appearance['languageChoice']): void;
}

/** The choices belong to the device, so they apply before signing in too. */
export function createAppearanceStore(
  storage: KeyValueStorage,
): StoreApi<Appearance> {
  return createStore<Appearance>()(
    persist(
      set => ({
        themeChoice: 'system',
        languageChoice: 'system',
        setThemeChoice: themeChoice => set({ themeChoice }),
        setLanguageChoice: languageChoice => set({ languageChoice }),
      }),
      {
        name: 'appearance',
        version: 1,
        storage: createJSONStorage(() => storage),
      },
    ),
  );
}
