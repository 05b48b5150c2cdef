import { sum, type Payout, type Position, type TaxRecord, type Transaction } from '@lepta/domain';
import type { Write } from '@lepta/functions';
import { automaticPurchaseBreaches } from './automaticBuyers';
import { ownerOf } from './heldMoney';
import { debtDifferences } from './loans';
import type { Mirror } from './mirror';
import { standingBreaches } from './standingRules';
import { taxBreaches } from './taxRules';
import { tradeBreaches } from './tradeRules';

// The figures here are written apart from the product's own, so that a fault in those shows.
const YEARLY_LIMIT = 60_000_000;
const LOWEST_PER_LOAN_MAXIMUM = 1_000_000;

export const created = <Document>(writes: Write[], name: string) =>
  writes.flatMap((write) =>
    write.kind === 'create' && write.path.startsWith(`${name}/`) ? (write.data as Document) : [],
  );

/** What must hold after every single commit. */
export class CommitRules {
  /** The highest portfolio value of each investor, since a distribution may be seen before a purchase that it followed. */
  private readonly peaks = new Map<string, number>();

  constructor(private readonly mirror: Mirror) {}

  /** `alone` says that nothing raced with this commit, so the mirror shows just what it saw. */
  *breaches(writes: Write[], alone: boolean) {
    for (const write of writes) {
      const [name, id] = write.path.split('/');
      if (write.kind === 'delete') continue;
      if (name === 'wallets') {
        if (write.data.available < 0 || write.data.reserved < 0 || write.data.held < 0)
          yield `${write.path} is overdrawn`;
        const value = sum(Object.values(this.mirror.get(name, id).principalByMacro));
        this.peaks.set(id, Math.max(this.peaks.get(id) ?? 0, value));
      }
      if (name === 'loans' && write.data.raised > this.mirror.get(name, id).amount)
        yield `${write.path} is oversubscribed`;
      if (name === 'loanJournals' && alone) yield* debtDifferences(this.mirror, id);
    }
    for (const position of created<Position>(writes, 'positions')) {
      if (position.source === 'secondary' && alone) yield* tradeBreaches(this.mirror, position, writes);
      if (position.automatic && alone) yield* automaticPurchaseBreaches(this.mirror, position, writes);
    }
    for (const payout of created<Payout>(writes, 'payouts'))
      if (payout.origin === 'standing') yield* standingBreaches(this.mirror, payout, alone);
    for (const record of created<TaxRecord>(writes, 'taxRecords'))
      yield* taxBreaches(this.mirror, record, alone);
    for (const row of created<Transaction>(writes, 'transactions')) {
      if (alone && ['invest', 'buy', 'withdrawal'].includes(row.type) && row.to !== 'operator') {
        const { available, held = 0, debt = 0 } = this.mirror.get('wallets', ownerOf(row));
        if (available + (row.userId ? 0 : held) < debt) yield `${ownerOf(row)} spent money that they owe`;
      }
      if (row.type === 'invest' || row.type === 'buy')
        yield* this.purchaseBreaches({ ...row, userId: ownerOf(row) }, alone);
    }
  }

  private *purchaseBreaches({ type, userId, loanId, day }: Transaction, alone: boolean) {
    const { mirror } = this;
    const user = mirror.get('users', userId);
    const { investedByYear, declaredByYear } = mirror.get('wallets', userId);
    const year = day.slice(0, 4);
    const counted = investedByYear[year] + ((alone && declaredByYear[year]) || 0);
    if (user.investorType === 'unqualified' && counted > YEARLY_LIMIT)
      yield `${userId} passed the yearly limit`;
    if (user.kycStatus !== 'approved' || (alone && user.frozen)) yield `${userId} bought without standing`;
    if (mirror.get('profiles', userId).inn === mirror.get('loanFiles', loanId).representativeInn)
      yield `${userId} bought their own loan`;

    const held =
      type === 'invest'
        ? mirror.get('reservations', `${userId}_${loanId}`).amount
        : sum(
            mirror
              .all('positions')
              .map((each) =>
                each.investorId === userId && each.loanId === loanId ? each.principalOutstanding : 0,
              ),
          );
    if (held > Math.max(LOWEST_PER_LOAN_MAXIMUM, this.peaks.get(userId) / 100))
      yield `${userId} passed the per-loan maximum`;

    const loan = mirror.get('loans', loanId);
    const tradable =
      loan.status === 'active' && loan.nextDueDate > day && !mirror.get('jobQueues', `loan-${loanId}`);
    if (type === 'buy' && alone && !tradable)
      yield `${loanId} was traded while due, in arrears or being paid out`;
  }
}
