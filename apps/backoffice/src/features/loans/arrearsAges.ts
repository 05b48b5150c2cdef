import { loansDueBetween, type ListSpec } from '@lepta/client';
import { addDays, DEFAULT_AFTER_DAYS, type Day } from '@lepta/domain';

/** Bands of days overdue. Each is also a filter of the loan book. */
export const ARREARS_AGES = [
  { filter: 'late-30', from: 1, to: 30 },
  { filter: 'late-60', from: 31, to: 60 },
  { filter: 'late-90', from: 61, to: DEFAULT_AFTER_DAYS },
];

export const loansLateBy = ({ from, to }: { from: number; to: number }, today: Day): ListSpec<'loans'> =>
  loansDueBetween(addDays(today, -to), addDays(today, -from));
