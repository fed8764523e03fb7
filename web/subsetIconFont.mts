import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

const SOURCE_DIRECTORY = join(import.meta.dirname, '../src');
const CODE_POINTS: Record<string, number> = createRequire(import.meta.url)(
  '@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_solid.json',
);

/** Returns the glyphs whose names occur as string literals in the app's source. */
async function findUsedGlyphs(): Promise<string> {
  const paths = await readdir(SOURCE_DIRECTORY, { recursive: true });
  const sources = await Promise.all(
    paths
      .filter(path => /\.tsx?$/.test(path))
      .map(path => readFile(join(SOURCE_DIRECTORY, path), 'utf8')),
  );
  const literals = new Set(
    sources.join('\n').match(/(?<=['"])[a-z0-9-]+(?=['"])/g),
  );
  return Object.entries(CODE_POINTS)
    .filter(([name]) => literals.has(name))
    .map(([, codePoint]) => String.fromCodePoint(codePoint))
    .join('');
}

/** Cuts the 426 kB icon font down to the glyphs in use. */
export function subsetIconFont(): Plugin {
  return {
    name: 'subset-icon-font',
    apply: 'build',
    enforce: 'pre',
    load: {
      filter: { id: /FontAwesome6_Solid\.ttf$/ },
      async handler(path) {
        const source = await subsetFont(
          await readFile(path),
          await findUsedGlyphs(),
          { targetFormat: 'woff2' },
        );
        const referenceId = this.emitFile({
          type: 'asset',
          name: 'icons.woff2',
          source,
        });
        return `export default import.meta.ROLLUP_FILE_URL_${referenceId};`;
      },
    },
  };
}
