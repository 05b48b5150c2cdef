import { commandNames, LOAN_STATUSES, PAYMENT_STATUSES, PAYOUT_STATUSES } from '@lepta/domain';
import { Tally } from '../../apps/functions/src/core/ledger/differences';

const DECISIONS = ['pending', 'approved', 'declined'];

/** A schedule's cause counts as its status. */
export const STATUSES = {
  users: ['none', 'pending', 'approved', 'rejected'],
  qualifications: ['pending', 'approved', 'rejected'],
  loans: LOAN_STATUSES,
  reservations: ['held', 'cancelled', 'refunded', 'issued'],
  baskets: ['filling', 'done'],
  positions: ['active', 'repaid', 'default', 'sold'],
  repayments: ['scheduled', 'paid', 'late', 'written_off'],
  schedules: ['issue', 'prepayment', 'short-payoff', 'restructuring'],
  restructurings: ['asked', 'offered', 'accepted', 'declined', 'withdrawn'],
  marketOffers: ['open', 'sold', 'withdrawn'],
  cashOuts: ['running', 'ended'],
  transactions: ['pending', 'done', 'failed'],
  payouts: PAYOUT_STATUSES,
  standingWithdrawals: ['running', 'stopped'],
  taxPeriods: ['running', 'closing', 'closed'],
  bankPayments: PAYMENT_STATUSES,
  statementImports: ['reading', 'preview', 'importing', 'done'],
  payoutBatches: ['approved'],
  approvals: [...DECISIONS, 'lapsed'],
  jobs: ['pending', 'done'],
};

/** What the runs exercised. */
export class Coverage {
  readonly commands = new Tally();
  readonly refusals = new Tally();
  readonly statuses = new Tally();
  readonly faults = new Tally();
  readonly schemes = new Tally();
  readonly dates = new Tally();

  report() {
    const statuses = Object.entries(STATUSES).flatMap(([name, all]) =>
      all.map((status) => `${name}.${status}`),
    );
    const missed = [
      ...commandNames.filter((name) => !this.commands.has(name)),
      ...statuses.filter((status) => !this.statuses.has(status)),
    ];
    const lines = Object.entries(this).map(
      ([title, tally]) =>
        `${title}: ${[...tally]
          .sort()
          .map((each) => each.join(' '))
          .join(', ')}`,
    );
    return [...lines, `not reached: ${missed.join(', ') || 'nothing'}`].join('\n\n');
  }
}
