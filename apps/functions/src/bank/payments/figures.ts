import { reviseLoan, stateOn, type Kopecks, type LoanJournal, type PaymentChange } from '@lepta/domain';
import { operatorFunds } from '../../core/ledger/balances';
import type { Work } from '../../core/store/work';
import { readLoanRecords } from '../../portfolio/schedules';

type Events = LoanJournal['events'];

/** A loan before and after an edit of its events. */
export async function loanChange(
  work: Work,
  loanId: string,
  edit: (events: Events) => Events,
): Promise<PaymentChange> {
  const records = await readLoanRecords(work, loanId);
  const { state, fromOperator } = reviseLoan(records, { events: edit(records.journal.events) }, work.today);
  const change = {
    before: { payoff: stateOn(records, state.today).payoff },
    after: { payoff: state.payoff },
  };
  return withLoss(change, fromOperator);
}

export async function operatorChange(work: Work, amount: Kopecks): Promise<PaymentChange> {
  const funds = await operatorFunds(work);
  return { before: { operatorFunds: funds }, after: { operatorFunds: funds + amount } };
}

/** Adds what the operator has to cover, if anything. */
export const withLoss = ({ before, after }: PaymentChange, operatorLoss: Kopecks): PaymentChange =>
  operatorLoss > 0
    ? { before: { ...before, operatorLoss: 0 }, after: { ...after, operatorLoss } }
    : { before, after };
