import { addDays, addMonths, monthOf, yearOf, type Day } from '../calendar';

/** Both days belong to it. */
export interface Period {
  from: Day;
  to: Day;
}

export const USUAL_PERIODS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

export function usualPeriods(today: Day): Record<(typeof USUAL_PERIODS)[number], Period> {
  const month = `${monthOf(today)}-01`;
  const year = `${yearOf(today)}-01-01`;
  return {
    thisMonth: { from: month, to: today },
    lastMonth: { from: addMonths(month, -1), to: addDays(month, -1) },
    thisYear: { from: year, to: today },
    lastYear: { from: addMonths(year, -12), to: addDays(year, -1) },
  };
}
