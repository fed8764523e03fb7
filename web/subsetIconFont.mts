import { pick } from 'es-toolkit';
import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

type GlyphMap = Record<string, number>;

const SOURCE_DIRECTORY = join(import.meta.dirname, '../src');
const GLYPH_MAP_PATH = /glyphmaps\/FontAwesome6_(\w+)\.json$/;
const SOLID_GLYPHS: GlyphMap = createRequire(import.meta.url)(
  '@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_solid.json',
);

/** Returns the solid glyphs whose names occur as string literals in the app's source. */
async function findUsedGlyphs(): Promise<GlyphMap> {
  const paths = await readdir(SOURCE_DIRECTORY, { recursive: true });
  const sources = await Promise.all(
    paths
      .filter(path => /(?<!\.test)\.tsx?$/.test(path))
      .map(path => readFile(join(SOURCE_DIRECTORY, path), 'utf8')),
  );
  const literals = sources.join('\n').match(/(?<=['"])[a-z0-9-]+(?=['"])/g);
  return pick(SOLID_GLYPHS, literals ?? []);
}

/** Cuts the 426 kB icon font, and the name tables that describe it, down to the glyphs in use. */
export function subsetIconFont(): Plugin {
  let glyphs: GlyphMap;
  return {
    name: 'subset-icon-font',
    apply: 'build',
    enforce: 'pre',
    async buildStart() {
      glyphs = await findUsedGlyphs();
    },
    load: {
      filter: { id: /FontAwesome6_Solid\.ttf$/ },
      async handler(path) {
        const text = String.fromCodePoint(...Object.values(glyphs));
        const source = await subsetFont(await readFile(path), text, {
          targetFormat: 'woff2',
        });
        const referenceId = this.emitFile({
          type: 'asset',
          name: 'icons.woff2',
          source,
        });
        return `export default import.meta.ROLLUP_FILE_URL_${referenceId};`;
      },
    },
    transform: {
      filter: { id: GLYPH_MAP_PATH },
      handler(_json, path) {
        const tables: Record<string, object> = {
          solid: glyphs,
          meta: { solid: Object.keys(glyphs) },
        };
        return JSON.stringify(
          tables[GLYPH_MAP_PATH.exec(path)?.[1] ?? ''] ?? {},
        );
      },
    },
  };
}
