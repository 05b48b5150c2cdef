import {
  flagsOf,
  NO_BANK_DETAILS,
  sum,
  type BankDetails,
  type Operator,
  type Payout,
  type QuoteOf,
} from '@lepta/domain';
import type { Proposed } from '../core/commands/handlers';
import { derivedId } from '../core/store/ids';

export type Described<Figures> = Omit<Proposed<Figures, never>, 'apply'>;

/** A batch as it is proposed. Its id follows from its payouts, since each joins one batch in its life. */
export function describeBatch(payouts: readonly Payout[]): Described<QuoteOf<'createBatch'>> {
  const ids = payouts.map(({ id }) => id).sort();
  const [first = '', ...others] = payouts.map(({ payee }) => payee.name);
  return {
    subject: {
      id: derivedId('batch', ...ids),
      name: others.length > 0 ? `${first} +${others.length}` : first,
    },
    basis: ids,
    before: { count: 0, total: 0, flagged: 0 },
    after: {
      count: payouts.length,
      total: sum(payouts.map(({ amount }) => amount)),
      flagged: payouts.filter((payout) => flagsOf(payout).length > 0).length,
    },
  };
}

export function describeBankChange(
  { id, legalName, bank }: Operator,
  after: BankDetails,
): Described<BankDetails> {
  const before = bank ?? NO_BANK_DETAILS;
  const basis = [before.bik, before.account, before.bankName, before.corrAccount];
  return { subject: { id, name: legalName }, basis, before, after };
}
