import type { Language } from '@spruceline/contract';
import { mapValues } from 'es-toolkit';
import { createInstance } from 'i18next';

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}`
  ? Base
  : Key;

export type Translate<Key extends string> = (
  key: WithoutPluralSuffix<Key>,
  values?: Record<string, string | number>,
) => string;

/**
 * `texts` use i18next's syntax: `{{name}}`, and `_one` and `_other` with `count`.
 * The type requires the same keys in every language. The output is plain text.
 */
export function createTranslator<Key extends string>(
  texts: Record<Language, Record<Key, string>>,
): (language: Language) => Translate<Key> {
  const i18n = createInstance();
  void i18n.init({
    resources: mapValues(texts, translation => ({ translation })),
    initAsync: false,
    keySeparator: false,
    interpolation: { escapeValue: false },
  });
  return language => i18n.getFixedT(language) as unknown as Translate<Key>;
}
