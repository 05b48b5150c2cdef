import { LINE_OUTCOMES, signedSum, type OutcomeTotals, type PreviewLine } from '@lepta/domain';
import type { Work } from '../../core/store/work';

const SAMPLE_OF_EACH_OUTCOME = 20;

export const sampleOf = (lines: readonly PreviewLine[]): PreviewLine[] =>
  LINE_OUTCOMES.flatMap((kind) =>
    lines.filter(({ outcome }) => outcome === kind).slice(0, SAMPLE_OF_EACH_OUTCOME),
  );

export function totalsOf(lines: readonly PreviewLine[]): OutcomeTotals {
  const totals: OutcomeTotals = {};
  for (const { outcome, amount } of lines) {
    const total = (totals[outcome] ??= { count: 0, amount: 0 });
    total.count++;
    total.amount += amount;
  }
  return totals;
}

/** Adds to a statement what importing these lines has done. */
export async function noteOutcomes(work: Work, importId: string, lines: PreviewLine[]): Promise<void> {
  const statement = await work.need('statementImports', importId);
  const sample = sampleOf([...statement.sample, ...lines]);
  if (sample.length > statement.sample.length) work.update('statementImports', importId, { sample });
  const transfers = lines.filter(({ outcome, date }) => outcome === 'transfer' && date === statement.to);
  work.add('statementImports', importId, {
    imported: lines.length,
    outcomes: totalsOf(lines),
    lastDayTransfers: Object.fromEntries(transfers.map((line) => [line.id, signedSum(line)])),
  });
}
