import type { Write, WriteFailure } from '../../store/Write';

function getChangedIds({ recordId, partId, previews = [] }: Write): string[] {
  return partId ? [partId] : [recordId, ...previews.map(({ id }) => id)];
}

function getRequiredIds(write: Write): string[] {
  return [write.recordId, ...getChangedIds(write), ...(write.dependsOn ?? [])];
}

/** Returns each write's own failure, or the earlier failure that blocks it. */
export function getFailuresByWriteId(
  writes: readonly Write[],
): Map<string, WriteFailure> {
  const failuresByRecordId = new Map<string, WriteFailure>();
  const failuresByWriteId = new Map<string, WriteFailure>();
  for (const write of writes.filter(({ isConfirmed }) => !isConfirmed)) {
    const failure =
      write.failure ??
      getRequiredIds(write)
        .map(id => failuresByRecordId.get(id))
        .find(Boolean);
    if (failure) {
      failuresByWriteId.set(write.id, failure);
    }
    if (failure?.isBlocking) {
      getChangedIds(write).forEach(id => failuresByRecordId.set(id, failure));
    }
  }
  return failuresByWriteId;
}

/**
 * The locks of writes that cannot be sent yet: exclusive on what they change,
 * and shared on what they depend on.
 */
export class RecordLocks {
  private readonly exclusiveIds = new Set<string>();
  private readonly sharedIds = new Set<string>();

  addWrite(write: Write): void {
    this.exclusiveIds.add(write.recordId);
    getChangedIds(write).forEach(id => this.exclusiveIds.add(id));
    write.dependsOn?.forEach(id => this.sharedIds.add(id));
  }

  blocksWrite(write: Write): boolean {
    return (
      getRequiredIds(write).some(id => this.exclusiveIds.has(id)) ||
      getChangedIds(write).some(id => this.sharedIds.has(id))
    );
  }
}
