import type { UpdateCustomer } from '@spruceline/contract';
import type { ErrorCode } from '../../api/ApiError';
import type { PersistentQueue } from '../../store/PersistentQueue';
import type { NewWrite, Write } from '../../store/Write';
import { getChange } from './customerWrites';

/** A new customer that the server refused. It exists only in the outbox. */
export interface RefusedCustomer {
  id: string;
  code: ErrorCode;
  /** The fields of the create, with the updates that wait behind it applied. */
  fields: UpdateCustomer;
  createWrite: Write;
  updateWriteIds: string[];
}

function getFields(write: Write): UpdateCustomer {
  return (getChange(write) as { fields: UpdateCustomer }).fields;
}

export function listRefusedCustomers(
  writes: readonly Write[],
): RefusedCustomer[] {
  return writes.flatMap(create => {
    if (create.kind !== 'customer.create' || !create.failure) {
      return [];
    }
    const updates = writes.filter(
      ({ kind, recordId }) =>
        kind === 'customer.update' && recordId === create.recordId,
    );
    return {
      id: create.recordId,
      code: create.failure.code,
      fields: Object.assign({}, ...[create, ...updates].map(getFields)),
      createWrite: create,
      updateWriteIds: updates.map(({ id }) => id),
    };
  });
}

/**
 * Puts `correction` at the refused create's position, ahead of the writes that
 * need the customer. The id is reusable: the server forgets a refused write.
 */
export function replaceRefusedCreate(
  outbox: PersistentQueue<Write>,
  { createWrite, updateWriteIds }: RefusedCustomer,
  correction: NewWrite,
): void {
  const { id, sequence, createdAt } = createWrite;
  outbox.replace({ ...correction, id, sequence, createdAt });
  // They are older than the correction, and would overwrite it.
  outbox.remove(updateWriteIds);
}
