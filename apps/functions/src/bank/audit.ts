import { signedSum, sum, taxPaymentOf } from '@lepta/domain';
import type { AuditChecks } from '../core/ledger/differences';

/** Three house accounts, and the tax paid, must come to the payments and payouts that stand behind them. */
export const auditBank: AuditChecks = {
  async house(records, compare) {
    const [paidIn, paidOut, reversed, unmatched, ...inFlight] = await Promise.all([
      records.total('bankPayments', { direction: 'in' }),
      records.total('bankPayments', { direction: 'out' }),
      records.list('bankPayments', { status: 'reversed' }),
      records.list('bankPayments', { status: 'unmatched' }),
      records.list('payouts', { status: 'queued' }),
      records.list('payouts', { status: 'batched' }),
    ]);
    const rebuilt = {
      bank: paidOut - paidIn + sum(reversed.map(signedSum)),
      unmatched: sum(unmatched.map(({ amount }) => amount)),
      payouts: sum(inFlight.flat().map(({ kind, amount }) => (kind === 'loan' ? 0 : amount))),
    };
    for (const [account, balance] of Object.entries(rebuilt)) {
      const stored = await records.get('houseAccounts', account);
      compare('bankRecords', `houseAccounts/${account}.balance`, stored?.balance, balance);
    }
    const taxPayouts = await records.list('payouts', { kind: 'tax' });
    for (const { id, sent, paid } of await records.list('taxPeriods', { status: 'closed' })) {
      const own = taxPaymentOf(taxPayouts.filter(({ taxPeriodId }) => taxPeriodId === id));
      compare('tax', `taxPeriods/${id}`, { sent, paid }, { sent: own.sent, paid: own.paid });
    }
  },
};
