import {
  doubtAboutPayer,
  paymentTitle,
  refuse,
  taxLeftBy,
  walletChange,
  type BankPayment,
  type Payee,
  type PaymentChange,
  type PaymentFigures,
  type PaymentGround,
  type PaymentTarget,
} from '@lepta/domain';
import { autoInvestFor } from '../../autoInvest/triggers';
import type { Proposed } from '../../core/commands/handlers';
import type { Work } from '../../core/store/work';
import { ownerOf } from '../../transfers/owners';
import { collectDebt } from '../../wallet/debts';
import { soleAllowance } from '../../transfers/allowance';
import { credit } from './credit';
import { loanChange, operatorChange } from './figures';

/** Money whose owner a member of staff chooses. */
interface Directed extends Pick<BankPayment, 'id' | 'amount' | 'date' | 'number' | 'rowId'> {
  /** Unknown for a hand entry, whose payer is checked when a statement shows it. */
  payer: Payee | null;
  /** Whose its statement's line seems to say that it is. */
  target?: PaymentTarget | null;
  /** Gives its record, drafting it if there is none yet. */
  record(): BankPayment | Promise<BankPayment>;
}

async function changeOf(
  work: Work,
  { amount, date }: Directed,
  { kind, id }: PaymentTarget,
): Promise<PaymentChange> {
  if (kind === 'investor') return walletChange(await work.need('wallets', id), amount);
  if (kind === 'operator') return operatorChange(work, amount);
  if (kind === 'tax') {
    if (amount > taxLeftBy(await work.need('payouts', id))) refuse({ reason: 'not-a-tax-return' });
    return { before: {}, after: {} };
  }
  return loanChange(work, id, (events) => [...events, { kind: 'payment', amount, date }]);
}

/** Decides a hand entry or an assignment. Applying it gives the payment's id. */
export async function directCredit(
  work: Work,
  money: Directed,
  target: PaymentTarget,
  authorId: string,
): Promise<Proposed<PaymentFigures, string>> {
  const { amount, payer } = money;
  const toWallet = target.kind === 'investor';
  const allowance = await soleAllowance(work, authorId, amount);
  const { before, after } = await changeOf(work, money, target);

  const grounds: PaymentGround[] = [];
  if (toWallet && payer) {
    const doubt = doubtAboutPayer(payer, await ownerOf(work, target.id));
    if (doubt) grounds.push(doubt);
  }
  if (target.kind === 'loan' && payer && money.target?.id !== target.id) {
    const { borrowerId } = await work.need('loans', target.id);
    const doubt = doubtAboutPayer(payer, await ownerOf(work, borrowerId));
    if (doubt) grounds.push(doubt === 'not-the-owner' ? 'not-the-borrower' : doubt);
  }
  if (after.operatorLoss) grounds.push('operator-pays');
  if (!allowance.fits) grounds.push('daily-limit');

  return {
    subject: { id: money.id, name: paymentTitle(money.number, target.name) },
    basis: [money.rowId, after.operatorLoss ?? 0],
    before: { ...before, credited: 0 },
    after: { ...after, credited: amount, target, grounds },
    alone: grounds.length === 0,
    async apply(approver) {
      if (!approver) await allowance.spend();
      const payment = await money.record();
      await credit(work, payment, target);
      if (toWallet) {
        await collectDebt(work, target.id);
        await autoInvestFor(work, [target.id]);
      }
      return payment.id;
    },
  };
}
