import { flattenObject, mapValues } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { CATALOGUES } from './catalogues';

/** Maps each key to its placeholders. A singular may spell out its count. */
async function readPlaceholders(loadCatalogue) {
  return mapValues(
    flattenObject((await loadCatalogue()).default),
    (text, key) =>
      [...new Set(text.match(/{{.+?}}/g))]
        .filter(
          placeholder =>
            !(key.endsWith('_one') && placeholder.startsWith('{{count')),
        )
        .sort(),
  );
}

describe.each(Object.entries(CATALOGUES))(
  'the %s namespace',
  (_namespace, loaders) => {
    test.each(['de', 'es'])(
      'has the English keys and placeholders in %s',
      async language => {
        expect(await readPlaceholders(loaders[language])).toEqual(
          await readPlaceholders(loaders.en),
        );
      },
    );
  },
);
