import type { Cohort, Kopecks, Loan, LoansPart } from '@lepta/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Store } from '../core/store/store';

/** Firestore adds these up from its indexes, so no loan is fetched. */
async function cohortOf(store: Store, year: number): Promise<[number, Cohort]> {
  const loans = store.collection('loans').where('cohortYear', '==', year);
  const marked = loans.where('servicing.standing.restructured', '==', true);
  const [active, restructured, overdue, defaulted] = [
    loans.where('status', '==', 'active'),
    marked.where('status', '==', 'active'),
    loans.where('status', '==', 'overdue'),
    loans.where('status', '==', 'default'),
  ];
  // At one instant, or a loan that changed status meanwhile would be in two parts, or in none.
  const [issued, markedIssued, activeDebt, restructuredDebt, overdueDebt, defaultedDebt] =
    await store.atOneInstant((work) =>
      Promise.all([
        work.sum(loans, 'amount'),
        work.sum(marked, 'amount'),
        work.sum(active, 'principalOutstanding'),
        work.sum(restructured, 'principalOutstanding'),
        work.sum(overdue, 'principalOutstanding'),
        work.sum(defaulted, 'principalOutstanding'),
      ]),
    );
  const counted = async (query: Query<Loan>, principal: Kopecks): Promise<LoansPart> => ({
    loansCount: principal > 0 ? await store.count(query) : 0,
    principal,
  });
  const [all, everMarked, repaid, onSchedule, onNewSchedule, late, lost] = await Promise.all([
    counted(loans, issued),
    counted(marked, markedIssued),
    counted(loans.where('status', '==', 'repaid'), issued - activeDebt - overdueDebt - defaultedDebt),
    counted(active, activeDebt),
    counted(restructured, restructuredDebt),
    counted(overdue, overdueDebt),
    counted(defaulted, defaultedDebt),
  ]);

  const current = {
    loansCount: onSchedule.loansCount - onNewSchedule.loansCount,
    principal: onSchedule.principal - onNewSchedule.principal,
  };
  const cohort: Cohort = {
    loansCount: all.loansCount,
    issued,
    defaulted: lost.principal,
    parts: { repaid, current, restructured: onNewSchedule, overdue: late, defaulted: lost },
  };
  if (markedIssued > 0) cohort.restructured = { loansCount: everMarked.loansCount, issued: markedIssued };
  return [year, cohort];
}

export const readCohorts = (store: Store, firstYear: number, thisYear: number): Promise<[number, Cohort][]> =>
  Promise.all(
    Array.from({ length: thisYear - firstYear + 1 }, (_, index) => cohortOf(store, firstYear + index)),
  );
