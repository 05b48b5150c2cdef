import { isPastPayBy, refuse, stateOn, type LoanRecords } from '@lepta/domain';
import { recordAction } from '../core/commands/auditTrail';
import type { Caller, Handler } from '../core/commands/handlers';
import type { Context } from '../core/services';
import { contractNumber } from '../papers/contracts';
import { wordingIn } from '../papers/paper';
import { printPaper, takePaperTurn } from '../papers/printing';
import { readLoanRecords } from '../portfolio/schedules';
import { calculateDebt } from './calculation';
import { demand } from './demand';
import { lendersRegister } from './register';

/** The debt stands after collection has ended, so its papers can still be made. */
async function readLateLoan(context: Context, loanId: string, caller: Caller): Promise<LoanRecords> {
  const records = await context.store.atOneInstant((work) => readLoanRecords(work, loanId));
  if (!isPastPayBy(stateOn(records, context.today))) refuse({ reason: 'loan-not-overdue' });
  await takePaperTurn(context, caller.id);
  return records;
}

export const printDemand: Handler<'printDemand'> = async (context, { loanId, language }, caller) => {
  const { store, today } = context;
  const words = wordingIn(language);
  const records = await readLateLoan(context, loanId, caller);
  const debt = calculateDebt(records, today);
  const file = await printPaper(context, words, await demand(store, words, records, debt));
  const input = { loanId, amount: debt.bill.toPay };
  await store.guarded((work) => recordAction(work, caller, { command: 'printDemand', input, result: null }));
  return file;
};

export const exportLenders: Handler<'exportLenders'> = async (context, { loanId, language }, caller) => {
  const { store, today } = context;
  const { loan } = await readLateLoan(context, loanId, caller);
  const csv = await lendersRegister(store, wordingIn(language), loan);
  await store.guarded((work) =>
    recordAction(work, caller, { command: 'exportLenders', input: { loanId }, result: null }),
  );
  return {
    fileName: `lepta-lenders-${contractNumber(loanId)}-${today}.csv`,
    base64: Buffer.from(csv).toString('base64'),
  };
};
