import { randomInt } from 'node:crypto';
import {
  formatReference,
  hasCheckDigit,
  REFERENCE_DIGITS,
  type PaymentReference,
  type StatementLine,
} from '@lepta/domain';
import type { Work } from '../core/store/work';

/** Drafts an unused reference and returns it. It is random, so that no client's neighbours another's. */
export async function assignReference(
  work: Work,
  kind: PaymentReference['kind'],
  targetId: string,
): Promise<string> {
  for (;;) {
    const digits = String(randomInt(10 ** (REFERENCE_DIGITS - 1), 10 ** REFERENCE_DIGITS));
    const id = formatReference(kind, digits);
    if (!hasCheckDigit(digits) || (await work.get('references', id))) continue;
    work.create('references', { id, kind, targetId });
    return id;
  }
}

/** What a line's references point to. `work` must have loaded them. */
export const referencesOf = (work: Work, line: StatementLine): PaymentReference[] =>
  line.references.flatMap((id) => work.peek('references', id) ?? []);
