import type { BankPayment, PreviewLine, StatementLine } from '@lepta/domain';
import { isolatingFaults } from '../../core/jobs/faults';
import { post } from '../../core/ledger/post';
import type { Store } from '../../core/store/store';
import type { Work } from '../../core/store/work';
import { referencesOf } from '../../transfers/references';
import { datedNear, handEntriesAt } from '../payments/handEntry';
import { recordLine } from '../records';
import { importLines } from './matching';

const cause = 'damaged-record';

/** Where a line's money stands while nobody can tell whose it is. */
const HOLDING = {
  in: { status: 'unmatched', outcome: 'unmatched', row: { type: 'receipt', from: 'bank', to: 'unmatched' } },
  out: { status: 'charged', outcome: 'charge', row: { type: 'charge', from: 'operator', to: 'bank' } },
} as const;

/** Whether its money is in the books already, if only by a hand entry or as a payout's settlement. */
async function isBooked(work: Work, line: StatementLine): Promise<boolean> {
  if (await work.get('bankPayments', line.id)) return true;
  const awaitsIt = ({ lineId }: BankPayment): boolean => lineId === null || lineId === line.id;
  if (line.entryKey) return datedNear(line.date, await handEntriesAt(work, line.entryKey)).some(awaitsIt);

  await work.load(line.references.map((id) => ['references', id]));
  const records = await Promise.all(
    referencesOf(work, line).map(({ targetId }) => work.get('bankPayments', targetId)),
  );
  return records.some(
    (record) => record?.status === 'settled' && record.amount === line.amount && awaitsIt(record),
  );
}

/** Books a line that a damaged record keeps from being matched, so that the books still agree with the bank. */
export async function holdLine(work: Work, line: StatementLine): Promise<PreviewLine> {
  const { id, amount } = line;
  if (await isBooked(work, line)) return { ...line, outcome: 'known', cause };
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
