import react from '@vitejs/plugin-react';
import type { UserConfig } from 'vite';
import { subsetIconFont } from './subsetIconFont.mjs';

// React Native libraries ship their browser code as .web files, and JSX in .js files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

/** What Vite needs to run the app in a browser, whichever entry it builds. */
export function createBaseConfig(mode: string): UserConfig {
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
  };
  return {
    base: '/app/',
    define,
    plugins: [react(), subsetIconFont()],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      // The content security policy allows no inlined fonts.
      assetsInlineLimit: 0,
      modulePreload: { polyfill: false },
      rolldownOptions: { moduleTypes },
    },
  };
}
