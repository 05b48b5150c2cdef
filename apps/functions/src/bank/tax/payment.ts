import { endsTaxYear, refuse, TAX_SETTINGS_ID, taxPeriodOf, type Kopecks } from '@lepta/domain';
import type { Handler } from '../../core/commands/handlers';
import { requireOperatorFunds } from '../../core/ledger/balances';
import type { Work } from '../../core/store/work';
import { openTaxPeriod } from '../../tax/closing';
import { queuePayout } from '../../transfers/queuePayout';
import { addAdvance } from '../payouts/taxPayouts';

async function payAhead(work: Work, periodId: string, amount: Kopecks): Promise<void> {
  const running = taxPeriodOf(work.today);
  if (running.id !== periodId || !endsTaxYear(running)) refuse({ reason: 'advance-not-needed' });
  await requireOperatorFunds(work, amount);
  addAdvance(work, await openTaxPeriod(work, running), amount);
}

export const payTax: Handler<'payTax'> = async (work, { periodId, advance }) => {
  if (advance) await payAhead(work, periodId, advance.amount);
  const period = await work.get('taxPeriods', periodId);
  if (!period || period.status === 'closing') refuse({ reason: 'tax-period-not-closed' });
  const amount = period.payable - period.sent;
  if (amount <= 0) refuse({ reason: 'no-tax-to-pay' });
  const payee = (await work.get('taxSettings', TAX_SETTINGS_ID))?.treasury;
  if (!payee) refuse({ reason: 'no-treasury-details' });

  const payoutId = await queuePayout(work, { kind: 'tax', amount, payee, taxPeriodId: periodId });
  work.update('taxPeriods', periodId, { sent: period.payable, payoutId });
  return { payoutId };
};
