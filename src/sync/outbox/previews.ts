import type { Write } from '../../store/Write';

/**
 * Applies the previews of `collection` to `records`. Created records are
 * appended, untouched records keep their identity, and failed writes are skipped.
 */
export function overlayRecords<Item extends { id: string }>(
  collection: string,
  records: Item[],
  writes: readonly Write[],
): Item[] {
  const previews = writes
    .filter(write => write.previews && !write.failure)
    .flatMap(write => write.previews ?? [])
    .filter(preview => preview.collection === collection);
  if (previews.length === 0) {
    return records;
  }
  const recordsById = new Map(records.map(record => [record.id, record]));
  for (const preview of previews) {
    const { id } = preview;
    const record = recordsById.get(id);
    if (preview.action === 'delete') {
      recordsById.delete(id);
    } else if (preview.action === 'update' && record) {
      recordsById.set(id, { ...record, ...preview.fields });
    } else if (preview.action === 'create' && !record) {
      recordsById.set(id, { ...preview.fields, id } as Item);
    }
  }
  return [...recordsById.values()];
}

/** Returns undefined for a record that is deleted, or neither given nor created. */
export function overlayRecord<Item extends { id: string }>(
  collection: string,
  id: string,
  record: Item | undefined,
  writes: readonly Write[],
): Item | undefined {
  return overlayRecords(collection, record ? [record] : [], writes).find(
    item => item.id === id,
  );
}
