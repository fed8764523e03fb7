import { defineConfig, mergeConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { createBaseConfig } from './viteBase.mjs';

export default defineConfig(({ mode }) =>
  mergeConfig(createBaseConfig(mode), {
    root: import.meta.dirname,
    plugins: [compression({ algorithms: ['brotliCompress', 'gzip'] })],
    build: { outDir: '../dist/web', emptyOutDir: true },
  }),
);
