import {
  addMonths,
  DAY,
  isIssued,
  monthOf,
  sum,
  type Day,
  type IssuedLoan,
  type LendingHistory,
  type Loan,
  type Month,
  type PlatformStats,
} from '@lepta/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Context } from '../core/services';
import type { Work } from '../core/store/work';
import { readLoanRecords, scheduleKey } from '../portfolio/schedules';
import {
  historyOf,
  isSeasoned,
  isTroubled,
  joinHistories,
  NO_OUTCOME,
  soundOutcome,
  troubledOutcome,
  type Outcome,
} from './tally';

/** Once a run has read this many loans, it starts on no further month. */
export const LOANS_A_RUN = 300;

async function readOutcome(work: Work, loan: IssuedLoan): Promise<Outcome> {
  if (isTroubled(loan)) return troubledOutcome(await readLoanRecords(work, loan.id), work.today);
  if (isSeasoned(loan, work.today)) return soundOutcome(loan, await work.need('loanJournals', loan.id));
  return NO_OUTCOME;
}

/** At one instant, so that each loan agrees with its journal. */
const readLoans = ({ store, today }: Context, query: Query<Loan>): Promise<LendingHistory> =>
  store.atOneInstant(async (work) => {
    const loans = (await work.list(query)).filter(isIssued);
    await work.load([
      ['calendar', 'workingDays'],
      ...loans
        .filter((loan) => isTroubled(loan) || isSeasoned(loan, today))
        .map(({ id }) => ['loanJournals', id] as const),
      ...loans.filter(isTroubled).map(({ id }) => scheduleKey({ loanId: id, scheduleVersion: 1 })),
    ]);
    return joinHistories(
      await Promise.all(loans.map(async (loan) => historyOf(loan, await readOutcome(work, loan), today))),
    );
  });

function monthsThrough(from: Day, to: Day): Month[] {
  const months = [];
  for (let first = `${monthOf(from)}-01`; first <= to; first = addMonths(first, 1))
    months.push(monthOf(first));
  return months;
}

/** Keeps the history of each month of issue, and reads again those that are a day old, the stalest first. */
async function readByMonths(context: Context, firstIssuedAt: Day): Promise<PlatformStats['history']> {
  const { store, now, today } = context;
  const kept = new Map((await store.list(store.collection('issueMonths'))).map((each) => [each.id, each]));
  const readAt = (month: Month): number => kept.get(month)?.readAt ?? 0;
  const months = monthsThrough(firstIssuedAt, today).sort((one, other) => readAt(one) - readAt(other));

  let loansRead = 0;
  for (const id of months) {
    if (loansRead >= LOANS_A_RUN || readAt(id) > now - DAY) break;
    const issued = store
      .collection('loans')
      .where('issuedAt', '>=', `${id}-01`)
      .where('issuedAt', '<=', `${id}-31`);
    const month = { id, history: await readLoans(context, issued), readAt: now };
    await store.guarded((work) => work.set('issueMonths', month));
    kept.set(id, month);
    loansRead += sum(Object.values(month.history.byRating).map(({ loansCount }) => loansCount));
  }

  if (!months.every((month) => kept.has(month))) return undefined;
  const histories = [...kept.values()].map(({ history }) => history);
  return { ...joinHistories(histories), readAt: Math.min(...months.map(readAt)) };
}

/** A small book is read whole on every run. A large one has no history until each of its months has been read. */
export async function readHistory(
  context: Context,
  book: { firstIssuedAt: Day; loansCount: number },
): Promise<PlatformStats['history']> {
  if (book.loansCount > LOANS_A_RUN) return readByMonths(context, book.firstIssuedAt);
  const issued = context.store.collection('loans').where('issuedAt', '>=', book.firstIssuedAt);
  return { ...(await readLoans(context, issued)), readAt: context.now };
}
