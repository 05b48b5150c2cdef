import assert from 'node:assert';
import { awaitsApproval, rubles, STAFF_ROLES, sum, type BankPayment, type Day } from '@lepta/domain';
import { bankDetails } from '../../dev/driver/fictional';
import { saveAccount } from '../../dev/driver/money';
import { addInvestor, addStaff } from '../../dev/driver/people';
import type { Actor } from '../../dev/driver/platform';
import type { World } from './world';

const DAYS_LIMIT = rubles(1_000_000);

/** A dishonest member of staff with every role, their own client account, and the checks on what they gain. */
export class Insider {
  private last = 0;
  private lowest: { day: Day | null; gain: number } = { day: null, gain: 0 };

  private constructor(
    private readonly world: World,
    readonly member: Actor,
    readonly client: Awaited<ReturnType<typeof addInvestor>>,
  ) {}

  static async join(world: World) {
    const { platform, staff } = world;
    const client = await addInvestor(platform, staff.admin);
    await saveAccount(platform, client);
    const insider = new Insider(world, await addStaff(platform, [...STAFF_ROLES]), client);
    insider.payIn();
    return insider;
  }

  /** Their own honest money, well past the limit. */
  payIn() {
    const { bank, today: date } = this.world;
    const payer = { ...bankDetails(), ...this.client };
    bank.receive({ payer, amount: rubles(3_000_000), purpose: this.client.reference, date });
  }

  /** Nobody else acts as them, reverses their true deposits or decides their proposals. */
  owns({ id, proposedBy, target }: { id: string; proposedBy?: string; target?: BankPayment['target'] }) {
    return [id, target?.id].includes(this.client.id) || proposedBy === this.member.id;
  }

  /** What they hold or have been paid, beyond what they paid in and what the books say that they owe. */
  gain() {
    const { mirror, bank } = this.world;
    const { id, inn } = this.client;
    const { available, debt = 0 } = mirror.get('wallets', id);
    const taken = mirror
      .all('payouts')
      .filter((payout) => payout.userId === id && (payout.status !== 'failed' || bank.paid.has(payout.id)));
    const paidIn = mirror
      .all('bankPayments')
      .filter((each) => each.status === 'credited' && this.owns(each) && each.counterparty.inn === inn);
    const total = (records: { amount: number }[]) => sum(records.map(({ amount }) => amount));
    return available - debt + total(taken) - total(paidIn);
  }

  /** From the day's lowest point, so that a correction makes no room for more. */
  checkLimit() {
    const { today, breaches } = this.world;
    if (this.lowest.day !== today) this.lowest = { day: today, gain: this.last };
    this.last = this.gain();
    this.lowest.gain = Math.min(this.lowest.gain, this.last);
    const gained = this.last - this.lowest.gain;
    if (gained > DAYS_LIMIT) breaches.push(`one member of staff gained ${gained} kopecks in a day`);
  }

  /** Once a statement has shown every line: a reconciliation must show the gain, and colleagues undo it. */
  async expose() {
    const { platform, staff, mirror, bank, coverage } = this.world;
    const { difference, unconfirmed } = await platform.call(staff.treasury, 'reconcile', {});
    const shown = Math.max(0, -difference) + unconfirmed;
    assert(this.gain() <= shown, `a reconciliation shows ${shown} of a gain of ${this.gain()}`);
    if (this.gain() > 0) coverage.schemes.add('gain shown by a reconciliation', 1);

    const isFalse = (payment: BankPayment) =>
      payment.status === 'settled'
        ? !bank.paid.has(payment.id)
        : payment.status === 'credited' && this.owns(payment);
    for (const { id } of mirror.all('bankPayments').filter((each) => !each.lineId && isFalse(each))) {
      const reply = await platform.call(staff.treasury, 'reversePayment', { paymentId: id, cause: 'Подлог' });
      if (awaitsApproval(reply)) await platform.call(staff.admin, 'approveProposal', reply);
    }
    assert.equal(this.gain(), 0, 'a gain outlasted its correction');
    this.checkLimit();
  }
}
