import { addDays, laterDay, type Day } from '../calendar';
import type { IssuedLoan } from '../loans/model';
import { sum, type Kopecks } from '../money';
import { isOnSchedule, rowsOf } from './debt';
import { eventsOfKind } from './events';
import { givenAfter, interestToGive, paidByBorrower, partsGiven, partsLess } from './holders';
import { scheduleId, type LoanJournal, type LoanStep, type Servicing, type StoredSchedule } from './model';
import { stateOn, type DatedLoan, type LoanRecords } from './records';
import { totalOf } from './schedule';
import type { DebtParts, LoanState } from './state';
import { isSamePlan } from './versions';

export type JournalEdit = Partial<Pick<LoanJournal, 'events' | 'returned'>>;

/** What follows from an edit of a loan's journal, or from the passing of time. */
export interface Revision {
  records: LoanRecords;
  state: LoanState;
  /** What goes to holders now. */
  toHolders: DebtParts;
  /** Null when nothing changes for them. */
  step: LoanStep | null;
  /** What the operator puts in now, or if negative gets back. */
  fromOperator: Kopecks;
  /** The excess that goes back now. */
  toBorrower: Kopecks;
}

function withNewSchedules({ loan, schedules }: LoanRecords<DatedLoan>, state: LoanState): StoredSchedule[] {
  const all = [...schedules];
  for (const schedule of [...state.earlierSchedules, state.schedule]) {
    if (all.some(({ plan }) => isSamePlan(plan, schedule.plan))) continue;
    const version = all.length + 1;
    all.push({
      ...schedule,
      id: scheduleId(loan.id, version),
      loanId: loan.id,
      borrowerId: loan.borrowerId,
      version,
    });
  }
  return all;
}

function servicingOf(
  state: LoanState,
  journal: LoanJournal,
  schedules: StoredSchedule[],
  steps: number,
): Servicing {
  const { schedule, defaulted, applied, today } = state;
  const left = state.repaidAt ? [] : [...state.unpaid, ...state.writtenOff];
  const nextDueDate = left[0]?.dueDate ?? null;
  const { principal, interest } = partsLess(partsGiven(journal.given), paidByBorrower(state));
  const remnants = state.status === 'active' ? journal.given.remnants : [];
  return {
    standing: {
      scheduleVersion: 1 + schedules.findIndex(({ plan }) => isSamePlan(plan, schedule.plan)),
      paidInstallments: schedule.installments.length - left.length,
      monthsLeft: left.length,
      nextDueDate,
      ahead: { principal, interest, ...(remnants.length > 0 && { remnants }) },
      restructured: state.restructuredAt !== null,
    },
    payBy: state.payBy,
    waiting: state.waiting + Math.max(0, state.excess - journal.returned),
    lateCharge: state.lateCharge,
    defaultedAt: defaulted?.date ?? null,
    defaultPosted: defaulted?.posted ?? false,
    collectionEndedAt: state.collectionEndedAt,
    recovered: sum(applied.filter(({ kind }) => kind === 'recovery').map(totalOf)),
    repaidAt: state.repaidAt,
    events: journal.events.length,
    schedules: schedules.length,
    steps,
    reviseOn: nextDueDate && isOnSchedule(state) ? laterDay(nextDueDate, addDays(today, 1)) : null,
  };
}

const restructuringsIn = ({ events }: LoanJournal): number => eventsOfKind(events, 'restructuring').length;

function newsOf(
  before: Servicing,
  after: Servicing,
  journals: [LoanJournal, LoanJournal],
  state: LoanState,
): LoanStep['news'] {
  if (after.collectionEndedAt && !before.collectionEndedAt) return 'collection-ended';
  if (!isOnSchedule(state)) return null;
  if (before.defaultedAt || before.repaidAt) return 'loan-resumed';
  if (after.standing.scheduleVersion === before.standing.scheduleVersion) return null;
  // A correction can redraw a restructured schedule, or bring it back, and that is no new restructuring.
  const [earlier, revised] = journals;
  return restructuringsIn(revised) > restructuringsIn(earlier) ? 'loan-restructured' : 'loan-rescheduled';
}

/** All of a loan that its positions repeat, in a form that can be compared. */
const asHoldersSeeIt = (status: string, { standing, defaultedAt, collectionEndedAt }: Servicing): string =>
  [
    status,
    defaultedAt,
    collectionEndedAt,
    standing.scheduleVersion,
    standing.paidInstallments,
    standing.ahead.principal,
    standing.ahead.interest,
    standing.restructured,
  ].join();

function stepBetween(
  before: Servicing,
  after: Servicing,
  journals: [LoanJournal, LoanJournal],
  state: LoanState,
): LoanStep {
  const [{ given: earlier }, { given }] = journals;
  const { principalPaid, remnants, charge } = given;
  return {
    ...after.standing,
    number: before.steps + 1,
    status: state.status,
    defaultedAt: after.defaultedAt,
    earlierVersion: before.standing.scheduleVersion,
    principalPaid,
    remnants,
    interest: interestToGive(earlier, state),
    charge: charge - earlier.charge,
    news: newsOf(before, after, journals, state),
  };
}

/**
 * Replays a loan with an edited journal, and works out the money that brings everyone into line with it. Nobody
 * gives money back: the operator covers whoever is ahead, and is repaid as the loan catches up.
 */
export function reviseLoan(records: LoanRecords<DatedLoan>, edit: JournalEdit, asOf: Day): Revision {
  // A call that read its clock before midnight may commit after one that read it later.
  const today = laterDay(asOf, records.journal.revisedOn ?? asOf);
  const { loan } = records;
  const edited = { ...records.journal, ...edit };
  const state = stateOn({ ...records, journal: edited }, today);

  // Only a new excess is sent by itself. One that the bank has failed waits for a corrected account.
  const failed = loan.status === 'repaid' ? (loan.servicing?.waiting ?? 0) : 0;
  const toBorrower = Math.max(0, state.excess - records.journal.returned - failed);
  const returned = edited.returned + toBorrower;
  const given = givenAfter(edited.given, state, loan.amount);
  const ahead = [
    ...Object.values(partsLess(partsGiven(given), paidByBorrower(state))),
    returned - state.excess,
  ];
  const covered = sum(ahead.filter((amount) => amount > 0));
  const rows = rowsOf(state, records.calendar).length;
  const journal = { ...edited, given, returned, covered, rows, revisedOn: today };

  const schedules = withNewSchedules(records, state);
  const before = loan.servicing;
  const after = servicingOf(state, journal, schedules, before?.steps ?? 0);
  const toHolders = partsLess(partsGiven(given), partsGiven(edited.given));
  const moves =
    before &&
    (totalOf(toHolders) > 0 || asHoldersSeeIt(loan.status, before) !== asHoldersSeeIt(state.status, after));
  const step = moves ? stepBetween(before, after, [records.journal, journal], state) : null;
  const revised: IssuedLoan = {
    ...loan,
    status: state.status,
    principalOutstanding: state.principalOutstanding,
    nextDueDate: after.standing.nextDueDate,
    servicing: { ...after, steps: step?.number ?? after.steps },
  };
  return {
    records: { ...records, loan: revised, journal, schedules },
    state,
    toHolders,
    step,
    fromOperator: covered - edited.covered,
    toBorrower,
  };
}
