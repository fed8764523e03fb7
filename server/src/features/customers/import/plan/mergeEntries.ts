import { foldText } from '@spruceline/contract';
import { maxBy, minBy, sumBy } from 'es-toolkit';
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
  /** An entry is compared with the first record, and with those that share one of these fields. */
  identityFields: string[];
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

function countSharedKeys(first: FieldKeys, second: FieldKeys): number {
  return sumBy([...first], ([field, key]) => Number(second.get(field) === key));
}

function hasConflict(first: FieldKeys, second: FieldKeys): boolean {
  for (const [field, key] of first) {
    if ((second.get(field) ?? key) !== key) {
      return true;
    }
  }
  return false;
}

/** Indexed by field value, because one customer can have thousands of sites. */
class DraftList<Item extends object> {
  readonly drafts: Draft<Item>[] = [];
  private readonly draftsByValue = new Map<string, Draft<Item>[]>();

  constructor(private readonly rules: MergeRules<Item>) {}

  addDraft(item: Item): Draft<Item> {
    const draft: Draft<Item> = {
      item: { ...item },
      keys: new Map(),
      statedKeys: new Map(),
    };
    toFieldKeys(item).forEach((key, field) => this.setKey(draft, field, key));
    this.drafts.push(draft);
    return draft;
  }

  applyEntry(draft: Draft<Item>, entry: Partial<Item>, keys: FieldKeys): void {
    for (const [field, key] of keys) {
      draft.statedKeys.set(field, key);
      if (draft.keys.get(field) !== key) {
        Object.assign(draft.item, { [field]: entry[field as keyof Item] });
        this.setKey(draft, field, key);
      }
    }
  }

  /** Returns a draft that already has every value of the entry. */
  findContainingDraft(keys: FieldKeys): Draft<Item> | undefined {
    const lists = [...keys].map(([field, key]) => this.listDrafts(field, key));
    return minBy(lists, list => list.length)?.find(
      draft => countSharedKeys(keys, draft.keys) === keys.size,
    );
  }

  /** Returns the draft that the entry most likely updates. */
  findSimilarDraft(
    keys: FieldKeys,
    isFirstEntry: boolean,
  ): Draft<Item> | undefined {
    const lists = this.rules.identityFields.map(field =>
      this.listDrafts(field, keys.get(field)),
    );
    const matches = [this.drafts.slice(0, 1), ...lists]
      .flatMap(list =>
        list.filter(draft => !hasConflict(keys, draft.statedKeys)),
      )
      .filter(draft =>
        this.rules.isSameRecord({
          shares: field =>
            keys.has(field) && keys.get(field) === draft.keys.get(field),
          contradicts: field =>
            keys.has(field) &&
            draft.keys.has(field) &&
            keys.get(field) !== draft.keys.get(field),
          isFirstPair: isFirstEntry && draft === this.drafts[0],
        }),
      );
    return maxBy(matches, draft => countSharedKeys(keys, draft.keys));
  }

  private listDrafts(field: string, key = ''): Draft<Item>[] {
    return this.draftsByValue.get(`${field}:${key}`) ?? [];
  }

  private setKey(draft: Draft<Item>, field: string, key: string): void {
    const drafts = this.listDrafts(field, key);
    drafts.push(draft);
    this.draftsByValue.set(`${field}:${key}`, drafts);
    draft.keys.set(field, key);
  }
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
  const list = new DraftList(rules);
  items.forEach(item => list.addDraft(item));
  const changingEntries: { entry: Partial<Item>; keys: FieldKeys }[] = [];

  // Entries that change nothing claim their records first, so that no other entry overwrites those.
  for (const entry of entries) {
    const keys = toFieldKeys(entry);
    const draft = list.findContainingDraft(keys);
    if (draft) {
      list.applyEntry(draft, entry, keys);
    } else {
      changingEntries.push({ entry, keys });
    }
  }
  for (const { entry, keys } of changingEntries) {
    const draft =
      list.findSimilarDraft(keys, entry === entries[0]) ??
      list.addDraft(rules.createItem());
    list.applyEntry(draft, entry, keys);
  }
  return list.drafts.map(draft => draft.item);
}
