import { bankAccountInput, bankDetailsInput, refuse, type BankPayment } from '@lepta/domain';
import type { Handler } from '../../core/commands/handlers';
import type { Work } from '../../core/store/work';
import { completeDetails } from '../../directory/lookUp';
import { needTarget } from './credit';
import { directCredit } from './directing';
import { queuePayout } from '../../transfers/queuePayout';

async function needUnmatched(work: Work, paymentId: string): Promise<BankPayment> {
  const payment = await work.need('bankPayments', paymentId);
  return payment.status === 'unmatched' ? payment : refuse({ reason: 'payment-already-resolved' });
}

export const assignPayment: Handler<'assignPayment'> = async (work, { paymentId, to, targetId }, author) => {
  const payment = await needUnmatched(work, paymentId);
  const target = await needTarget(work, { kind: to, id: targetId }, payment.date);
  const money = { ...payment, payer: payment.counterparty, record: () => payment };
  const proposed = await directCredit(work, money, target, author.id);
  return {
    ...proposed,
    async apply(approver) {
      await proposed.apply(approver);
      return null;
    },
  };
};

export const returnPayment: Handler<'returnPayment'> = async (work, { paymentId, ...bank }) => {
  const { amount, counterparty, number, date } = await needUnmatched(work, paymentId);
  if (!counterparty.name || !bankAccountInput.safeParse(counterparty).success)
    refuse({ reason: 'payer-details-incomplete' });
  const details = bankDetailsInput.safeParse(await completeDetails(work, { ...counterparty, ...bank })).data;
  if (!details) refuse({ reason: 'wrong-corr-account', bik: counterparty.bik });

  const payee = { ...counterparty, ...details };
  const payoutId = await queuePayout(work, {
    kind: 'return',
    amount,
    payee,
    returnedPaymentId: paymentId,
    returnedPayment: { number, date },
  });
  work.update('bankPayments', paymentId, { status: 'returned', payoutId });
  return { payoutId };
};
