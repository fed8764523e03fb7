import { foldText } from '@spruceline/contract';
import { maxBy } from 'es-toolkit';
import { toComparisonKey } from '../rows/cellValues';

/** These identify a record in any case and spelling of accents, and keep the stored one. */
const FOLDED_FIELDS = ['name', 'address'];

/** The comparable form of each non-empty field. */
type FieldKeys = Map<string, string>;

interface Draft<Item> {
  item: Item;
  keys: FieldKeys;
  /** The fields that the file has stated. A later row never overwrites them. */
  statedKeys: FieldKeys;
}

export interface Comparison {
  /** The entry and the record both have the field, with the same value. */
  shares(field: string): boolean;
  /** The entry and the record both have the field, with different values. */
  contradicts(field: string): boolean;
  /** This is the first entry and the first record. */
  isFirstPair: boolean;
}

interface MergeRules<Item> {
  createItem(): Item;
  isSameRecord(comparison: Comparison): boolean;
}

function toFieldKeys(values: object): FieldKeys {
  const keys: FieldKeys = new Map();
  for (const [field, value] of Object.entries(values)) {
    if ((value ?? '') !== '') {
      const key = toComparisonKey(String(value));
      keys.set(field, FOLDED_FIELDS.includes(field) ? foldText(key) : key);
    }
  }
  return keys;
}

function applyEntry<Item extends object>(
  draft: Draft<Item>,
  entry: Partial<Item>,
  keys: FieldKeys,
): void {
  const newCells: Partial<Item> = {};
  for (const [field, key] of keys) {
    if (draft.keys.get(field) !== key) {
      newCells[field as keyof Item] = entry[field as keyof Item];
    }
    draft.statedKeys.set(field, key);
    draft.keys.set(field, key);
  }
  draft.item = { ...draft.item, ...newCells };
}

/**
 * Merges a file's contacts or sites into a customer's. Afterwards some item
 * contains each entry, so merging the same entries again changes nothing.
 */
export function mergeEntries<Item extends object>(
  items: Item[],
  entries: Partial<Item>[],
  rules: MergeRules<Item>,
): Item[] {
  const drafts: Draft<Item>[] = items.map(item => ({
    item,
    keys: toFieldKeys(item),
    statedKeys: new Map(),
  }));
  const unmatchedEntries: { entry: Partial<Item>; keys: FieldKeys }[] = [];

  // Entries that change nothing claim their records first, so that no other entry overwrites those.
  for (const entry of entries) {
    const keys = toFieldKeys(entry);
    const keyList = [...keys];
    const draft = drafts.find(candidate =>
      keyList.every(([field, key]) => candidate.keys.get(field) === key),
    );
    if (draft) {
      applyEntry(draft, entry, keys);
    } else {
      unmatchedEntries.push({ entry, keys });
    }
  }

  for (const { entry, keys } of unmatchedEntries) {
    const keyList = [...keys];
    const candidates = drafts.filter(
      (candidate, index) =>
        keyList.every(
          ([field, key]) => (candidate.statedKeys.get(field) ?? key) === key,
        ) &&
        rules.isSameRecord({
          shares: field =>
            keys.has(field) && keys.get(field) === candidate.keys.get(field),
          contradicts: field =>
            keys.has(field) &&
            candidate.keys.has(field) &&
            keys.get(field) !== candidate.keys.get(field),
          isFirstPair: index === 0 && entry === entries[0],
        }),
    );
    let draft = maxBy(
      candidates,
      candidate =>
        keyList.filter(([field, key]) => candidate.keys.get(field) === key)
          .length,
    );
    if (!draft) {
      draft = {
        item: rules.createItem(),
        keys: new Map(),
        statedKeys: new Map(),
      };
      drafts.push(draft);
    }
    applyEntry(draft, entry, keys);
  }
  return drafts.map(draft => draft.item);
}
