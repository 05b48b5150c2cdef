import { commandNames, KYC_STATUSES, LOAN_STATUSES, PAYMENT_STATUSES, PAYOUT_STATUSES } from '@lepta/domain';
import { Tally } from '../../apps/functions/src/core/ledger/differences';

/** A document that is stored with any other `status` fails the run. */
const STATUSES = {
  users: KYC_STATUSES,
  qualifications: ['pending', 'approved', 'rejected'],
  loans: LOAN_STATUSES,
  reservations: ['held', 'cancelled', 'refunded', 'issued'],
  baskets: ['filling', 'done', 'leg bought', 'leg skipped'],
  positions: ['active', 'repaid', 'default', 'sold'],
  repayments: ['scheduled', 'paid', 'late', 'written_off'],
  schedules: ['issue', 'prepayment', 'short-payoff', 'restructuring'],
  restructurings: ['asked', 'offered', 'accepted', 'declined', 'withdrawn'],
  collectionCases: ['late', 'default', 'closed', 'promise open', 'promise kept', 'promise broken'],
  marketOffers: ['open', 'sold', 'withdrawn'],
  cashOuts: ['running', 'ended'],
  transactions: ['pending', 'done', 'failed'],
  payouts: PAYOUT_STATUSES,
  standingWithdrawals: ['running', 'stopped'],
  taxPeriods: ['running', 'closing', 'closed'],
  bankPayments: PAYMENT_STATUSES,
  statementImports: ['reading', 'preview', 'importing', 'done'],
  payoutBatches: ['approved'],
  approvals: ['pending', 'approved', 'declined', 'lapsed'],
  auditFindings: ['differs', 'postponed'],
  jobs: ['pending', 'done'],
  setAside: ['waiting', 'retrying'],
};

export const ALL_STATUSES = Object.entries(STATUSES).flatMap(([name, all]) =>
  all.map((status) => `${name}.${status}`),
);

/** The statuses that a write stores. A schedule's cause and a case's stage count as such. */
export function statusesIn(name: string, { status, kycStatus, stage, plan, promise, legs = [] }) {
  return [
    status,
    name === 'users' && kycStatus,
    name === 'schedules' && plan.cause,
    ...(name === 'collectionCases' ? [stage, promise?.status && `promise ${promise.status}`] : []),
    ...legs.map(({ outcome }) => outcome && `leg ${outcome.status}`),
  ].flatMap((each) => (each ? `${name}.${each}` : []));
}

const TRADES = ['whole', 'part', 'by hand', 'automatic', 'basket', 'cash-out', 'of a migrated loan'];

export type Counts = Record<string, [string, number][]>;

/** What the runs exercised. */
export class Coverage {
  readonly commands = new Tally();
  readonly refusals = new Tally();
  readonly statuses = new Tally();
  readonly trades = new Tally();
  readonly faults = new Tally();
  readonly schemes = new Tally();
  readonly dates = new Tally();

  counts(): Counts {
    return Object.fromEntries(Object.entries(this).map(([title, tally]) => [title, [...tally].sort()]));
  }

  add(counts: Counts) {
    for (const [title, entries] of Object.entries(counts))
      for (const [key, count] of entries) this[title].add(key, count);
  }

  /** Whether a command, status, kind of trade, fault or date has come up. */
  has(name: string) {
    return Object.values(this).some((tally) => tally.has(name));
  }

  report() {
    const missed = [...commandNames, ...ALL_STATUSES, ...TRADES].filter((name) => !this.has(name));
    const lines = Object.entries(this.counts()).map(
      ([title, entries]) => `${title}: ${entries.map((each) => each.join(' ')).join(', ')}`,
    );
    return [...lines, `not reached: ${missed.join(', ') || 'nothing'}`].join('\n\n');
  }
}
