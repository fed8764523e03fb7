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

const SHARED_MODULE_PATH =
  /@react-navigation|src.(components.(ui|layout)|hooks|navigation|data.(core|account|report)|screens.shared)/;

// Left alone, the parts that several roles share become a dozen small requests.
const codeSplitting = {
  groups: [
    { name: 'start', tags: ['$initial' as const], priority: 1 },
    // Paper and the navigator each bring a version of it; together they compress to little more than one.
    { name: 'color', test: /node_modules.color(-\w+)?\b/, priority: 2 },
    { name: 'kit', test: SHARED_MODULE_PATH, minShareCount: 2 },
  ],
};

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
      modulePreload: {
        polyfill: false,
        // Without a preload link, a lone chunk is requested only after the running script ends.
        resolveDependencies: (fileName, dependencies) =>
          dependencies.length > 0 ? dependencies : [fileName],
      },
      rolldownOptions: { moduleTypes, output: { codeSplitting } },
    },
  };
}
