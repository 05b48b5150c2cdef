import {
  addDays,
  caseOf,
  latestFollowUp,
  refuse,
  stateOn,
  usualNextCall,
  type CaseEntry,
  type CollectionCase,
  type LoanRecords,
  type ParsedOf,
  type PromiseToPay,
} from '@lepta/domain';
import type { Caller, Handler } from '../core/commands/handlers';
import { newId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import { readLoanRecords } from '../portfolio/schedules';
import { presentState } from './cases';

type Entry = Pick<CaseEntry, 'loanId' | 'kind' | 'privateNote' | 'promise'>;

function addEntry(work: Work, { id: staffId, staffName }: Caller, entry: Entry): void {
  work.create('caseEntries', { id: newId(), ...entry, staffId, staffName, createdAt: work.now });
}

const asAssignee = ({ id, staffName }: Caller): CollectionCase['assignee'] => ({ id, name: staffName });

function requireNearDates({ today }: Work, call: ParsedOf<'logCall'>): void {
  const latest = latestFollowUp(today);
  for (const field of ['promisedDate', 'nextCallDate'] as const) {
    const date = call[field];
    if (date && (date < today || date > latest)) refuse({ reason: 'follow-up-out-of-range', field, latest });
  }
}

function requireWithinDebt({ amount, by }: PromiseToPay, records: LoanRecords): void {
  const debt = stateOn(records, by).payoff;
  if (amount > debt) refuse({ reason: 'promise-exceeds-debt', debt });
}

/** A loan may leave the desk while its call is being typed. The call is still kept. */
export const logCall: Handler<'logCall'> = async (work, call, caller) => {
  const { loanId, outcome, privateNote, nextCallDate, promisedAmount: amount, promisedDate: by } = call;
  requireNearDates(work, call);
  const records = await readLoanRecords(work, loanId);
  const state = presentState(work, records);
  const stored = await work.get('collectionCases', loanId);
  const { stage, assignee, promise: earlier } = caseOf(records, state, stored);
  if (stage === 'closed' && !stored) refuse({ reason: 'loan-not-in-collection' });

  const promise = amount && by ? { amount, by, madeAt: work.now } : null;
  if (promise && stage !== 'closed') requireWithinDebt(promise, records);
  const awaited = promise ?? (earlier?.status === 'open' ? earlier : null);
  const usual = awaited ? addDays(awaited.by, 1) : usualNextCall(outcome, work.today, records.calendar);
  const done = {
    assignee: assignee ?? asAssignee(caller),
    lastCall: { outcome, at: work.now, nextOn: nextCallDate ?? usual },
    promise: promise
      ? { ...promise, chased: false }
      : earlier && { ...earlier, chased: earlier.status === 'broken' },
  };
  work.set('collectionCases', caseOf(records, state, done));
  addEntry(work, caller, { loanId, kind: outcome, privateNote, promise });
  return null;
};

export const addPrivateNote: Handler<'addPrivateNote'> = async (work, { loanId, privateNote }, caller) => {
  await work.need('collectionCases', loanId);
  addEntry(work, caller, { loanId, kind: 'note', privateNote, promise: null });
  return null;
};

async function assign(work: Work, loanId: string, assignee: CollectionCase['assignee']): Promise<null> {
  const { stage } = await work.need('collectionCases', loanId);
  if (stage === 'closed') refuse({ reason: 'loan-not-in-collection' });
  work.update('collectionCases', loanId, { assignee });
  return null;
}

export const takeCase: Handler<'takeCase'> = (work, { loanId }, caller) =>
  assign(work, loanId, asAssignee(caller));

export const releaseCase: Handler<'releaseCase'> = (work, { loanId }) => assign(work, loanId, null);
