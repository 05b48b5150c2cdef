import { AssertionError } from 'node:assert';
import { Refused } from '@lepta/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { Contention, statusOf } from '../store/store';

/** The SDK refuses a value such as `undefined` with a plain `Error`, which only its words set apart. */
const REFUSED_BY_SDK = /(Value for argument "\w+"|Element at index \d+) (is not a valid|must point to)/;

/** Whether the fault lies in the documents, so that it would only come again. Anything else is worth repeating. */
export function isRecordFault(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if (error instanceof Refused) return !['upgrading', 'busy'].includes(error.refusal.reason);
  // A document that is missing, or in the way, however often the commit is decided afresh.
  if (error instanceof Contention)
    return [GrpcStatus.NOT_FOUND, GrpcStatus.ALREADY_EXISTS].some((each) => each === statusOf(error.cause));
  return (
    [AssertionError, TypeError, RangeError, SyntaxError].some((kind) => error instanceof kind) ||
    REFUSED_BY_SDK.test(error.message) ||
    statusOf(error) === GrpcStatus.INVALID_ARGUMENT
  );
}

/** Attempts the items together. On a record's fault it halves them, in order, until the cause stands alone. */
export async function isolatingFaults<Item>(
  items: readonly Item[],
  attempt: (items: readonly Item[]) => Promise<unknown>,
  onFault: (item: Item, fault: unknown) => Promise<unknown>,
): Promise<void> {
  try {
    await attempt(items);
  } catch (error) {
    const [first] = items;
    if (first === undefined || !isRecordFault(error)) throw error;
    if (items.length === 1) {
      await onFault(first, error);
      return;
    }
    const middle = Math.ceil(items.length / 2);
    await isolatingFaults(items.slice(0, middle), attempt, onFault);
    await isolatingFaults(items.slice(middle), attempt, onFault);
  }
}
