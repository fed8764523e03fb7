import react from '@vitejs/plugin-react';
import type { UserConfig } from 'vite';
import { runChunkEarly } from './runChunkEarly.mjs';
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

// A group takes the modules that match and their imports, unless an earlier group has them.
const codeSplitting = {
  groups: [
    // Needs no renderer, so it runs while the larger `start` is still downloading.
    {
      name: 'client',
      test: /web.preloadFirstScreen|src.sync\b|node_modules.(@tanstack|i18next|react-i18next)\b/,
      tags: ['$initial' as const],
    },
    // Paper and the navigator each bring a version of it; together they compress to little more than one.
    { name: 'color', test: /node_modules.color(-\w+)?\b/ },
    { name: 'start', tags: ['$initial' as const] },
    // A customer's first screen in one request. The other roles need most of it too.
    { name: 'portal', test: /navigation.(RoleNavigator|roles.customer)\./ },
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
    plugins: [react(), subsetIconFont(), runChunkEarly('client')],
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
