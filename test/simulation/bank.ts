import { payoutPurpose, sum, type Day, type Payee, type Payout } from '@lepta/domain';
import type { PaymentOrder } from '../../apps/functions/src/bank/payouts/paymentOrders';
import { asUpload, writeStatement } from '../../dev/driver/statements';

/** The operator's account as the bank keeps it: the truth that the books must come to. */
export class Bank {
  private readonly lines: PaymentOrder[] = [];
  /** Payout id → the day that the bank paid it. */
  readonly paid = new Map<string, Day>();
  /** How many of the lines an imported statement has shown. */
  shown = 0;

  constructor(
    readonly operator: Payee,
    private readonly opening = 0,
    /** No new payment is dated before it. */
    readonly firstDay: Day = '',
  ) {}

  private book(line: Omit<PaymentOrder, 'number'>) {
    const order = { number: String((this.lines.length % 999) + 1), ...line };
    this.lines.push(order);
    return order;
  }

  receive(line: Pick<PaymentOrder, 'payer' | 'amount' | 'purpose' | 'date'> & { number?: string }) {
    return this.book({ ...line, payee: this.operator });
  }

  send(line: Pick<PaymentOrder, 'payee' | 'amount' | 'purpose' | 'date'>) {
    this.book({ ...line, payer: this.operator });
  }

  /** Pays an order once, however often it is sent, and gives the day that it did. */
  pay(payout: Payout, date: Day) {
    if (!this.paid.has(payout.id)) {
      this.paid.set(payout.id, date);
      this.send({ payee: payout.payee, amount: payout.amount, purpose: payoutPurpose(payout), date });
    }
    return this.paid.get(payout.id);
  }

  balance(lines = this.lines) {
    return this.opening + sum(lines.map(({ payee, amount }) => (payee === this.operator ? amount : -amount)));
  }

  /** From `earliest`, or from the oldest line not yet shown, through today. */
  statement(earliest: Day, today: Day) {
    const [from] = [earliest, ...this.lines.slice(this.shown).map(({ date }) => date)].sort();
    const opening = this.balance(this.lines.filter(({ date }) => date < from));
    const within = this.lines.filter(({ date }) => date >= from);
    const file = writeStatement(this.operator.account, { from, to: today, opening }, within);
    return { shows: this.lines.length, upload: asUpload(file) };
  }
}
