import { moscowDay, shiftMonth, type Month } from '../calendar';
import type { Kopecks } from '../money';
import { wholeMonths } from '../underwriting/figures';
import type { StatementAnalysis } from '../underwriting/model';
import type { Turnover } from './model';

/** What investors may see of an analysis. A part of a month is left out, as it would read as a fall. */
export function turnoverIn(analysis: Pick<StatementAnalysis, 'months' | 'files'>): Turnover | null {
  const months = wholeMonths(analysis).map(({ month, inflow, outflow }) => ({ month, inflow, outflow }));
  if (months.length === 0) return null;
  return { suppliedOn: moscowDay(Math.max(...analysis.files.map(({ addedAt }) => addedAt))), months };
}

interface ChartedMonth {
  month: Month;
  inflow: Kopecks | null;
  outflow: Kopecks | null;
}

/** With the months that are missing in between, so that leaving out a bad one shows. */
export const everyMonthOf = ({ months }: Turnover): ChartedMonth[] =>
  months.flatMap((known, index) => {
    const run: ChartedMonth[] = [known];
    const next = (months[index + 1] ?? known).month;
    for (let month = shiftMonth(known.month, 1); month < next; month = shiftMonth(month, 1))
      run.push({ month, inflow: null, outflow: null });
    return run;
  });
