import type { Plugin } from 'vite';

/**
 * Gives one of the entry's chunks a script tag of its own. Without it, a
 * browser evaluates no chunk until the entry and all its imports have arrived.
 */
export function runChunkEarly(chunkName: string): Plugin {
  let base: string;
  return {
    name: 'run-chunk-early',
    apply: 'build',
    configResolved(config) {
      base = config.base;
    },
    transformIndexHtml(_html, { bundle, chunk: entry }) {
      const fileNames = entry?.imports ?? [];
      return fileNames
        .filter(fileName => bundle?.[fileName]?.name === chunkName)
        .map(fileName => ({
          tag: 'script',
          attrs: {
            type: 'module',
            async: true,
            crossorigin: true,
            src: base + fileName,
          },
          injectTo: 'head',
        }));
    },
  };
}
