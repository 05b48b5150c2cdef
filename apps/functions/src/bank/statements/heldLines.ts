import type { PreviewLine, StatementLine } from '@lepta/domain';
import { isolatingFaults } from '../../core/jobs/faults';
import { post } from '../../core/ledger/post';
import type { Store } from '../../core/store/store';
import type { Work } from '../../core/store/work';
import { datedNear, handEntriesAt } from '../payments/handEntry';
import { recordLine } from '../records';
import { importLines } from './matching';

const cause = 'damaged-record';

/** Where a line's money stands while nobody can tell whose it is. */
const HOLDING = {
  in: { status: 'unmatched', outcome: 'unmatched', row: { type: 'receipt', from: 'bank', to: 'unmatched' } },
  out: { status: 'charged', outcome: 'charge', row: { type: 'charge', from: 'operator', to: 'bank' } },
} as const;

async function isEnteredByHand(work: Work, { entryKey, date }: StatementLine): Promise<boolean> {
  const entries = entryKey ? await handEntriesAt(work, entryKey) : [];
  return datedNear(date, entries).some(({ lineId }) => lineId === null);
}

/** Books a line that a damaged record keeps from being matched, so that the books still agree with the bank. */
export async function holdLine(work: Work, line: StatementLine): Promise<PreviewLine> {
  const { id, amount } = line;
  if ((await work.get('bankPayments', id)) || (await isEnteredByHand(work, line)))
    return { ...line, outcome: 'known', cause };
  const { status, outcome, row } = HOLDING[line.direction];
  recordLine(work, line, {
    id,
    status,
    cause,
    lineId: id,
    entryKey: line.entryKey,
    rowId: post(work, { ...row, amount }),
  });
  return { ...line, outcome, cause };
}

/** Undoes the holding and imports the line afresh. One that staff have dealt with meanwhile is left as it is. */
export async function importHeldLine(work: Work, line: StatementLine): Promise<void> {
  const { id, amount } = line;
  const { status, row } = HOLDING[line.direction];
  const held = await work.get('bankPayments', id);
  if (held) {
    if (held.cause !== cause || held.status !== status) return;
    post(work, { type: 'correction', amount, from: row.to, to: row.from, linkedId: held.rowId });
    work.delete('bankPayments', id);
  }
  await importLines(work, [line]);
  // The new record takes the place of the held one, so it cannot be written as a create.
  const record = work.peek('bankPayments', id);
  if (record) work.set('bankPayments', record);
}

/** What importing these lines would do. */
export async function previewLines(store: Store, lines: readonly StatementLine[]): Promise<PreviewLine[]> {
  const preview: PreviewLine[] = [];
  await isolatingFaults(
    lines,
    async (some) => preview.push(...(await importLines(store.scratch(), some))),
    async (line) => preview.push(await holdLine(store.scratch(), line)),
  );
  return preview;
}
