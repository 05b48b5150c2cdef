import type { PreviewLine, StatementLine } from '@lepta/domain';
import { autoInvestFor } from '../../autoInvest/triggers';
import type { Work } from '../../core/store/work';
import { revisionKeys } from '../../servicing/revise';
import { handEntryId } from '../payments/handEntry';
import { payerRecordOf, importIncoming, type Imported } from './incomingLines';
import { importOutgoing } from './outgoingLines';
import { isOwnTransfer } from './ownAccounts';
import { referencesOf } from '../../transfers/references';

async function importLine(work: Work, line: StatementLine): Promise<Imported> {
  if (await work.get('bankPayments', line.id)) return { outcome: 'known' };
  if (await isOwnTransfer(work, line)) return { outcome: 'transfer' };
  return line.direction === 'in' ? importIncoming(work, line) : { outcome: await importOutgoing(work, line) };
}

const BEHIND_A_REFERENCE = {
  investor: ['users', 'profiles', 'companies'],
  loan: ['loans', 'loanJournals'],
  payout: ['payouts', 'bankPayments'],
} as const;

/** Fetches in three round trips what the lines would otherwise ask for one at a time. */
async function readAhead(work: Work, lines: readonly StatementLine[]): Promise<void> {
  await work.load(
    lines.flatMap((line) => [
      ['bankPayments', line.id] as const,
      ...(line.entryKey ? [['bankPayments', handEntryId(line.entryKey)] as const] : []),
      ...line.references.map((id) => ['references', id] as const),
    ]),
  );
  const fresh = lines.filter(({ id }) => !work.peek('bankPayments', id));
  const recordIds = fresh.filter((line) => referencesOf(work, line).length !== 1).flatMap(payerRecordOf);
  const named = fresh.flatMap((line) => referencesOf(work, line));
  await work.load([
    ...recordIds.map((id) => ['innClaims', id] as const),
    ...named.flatMap(({ kind, targetId }) =>
      BEHIND_A_REFERENCE[kind].map((name) => [name, targetId] as const),
    ),
  ]);
  await work.load(
    named.flatMap(({ kind, targetId }) => (kind === 'loan' ? revisionKeys(work, targetId) : [])),
  );
}

/** Drafts whatever these lines bring that is new. A preview is the same work, left uncommitted. */
export async function importLines(work: Work, lines: readonly StatementLine[]): Promise<PreviewLine[]> {
  await readAhead(work, lines);
  const results: PreviewLine[] = [];
  const depositors: string[] = [];
  for (const line of lines) {
    const { outcome, target, cause = null } = await importLine(work, line);
    if (outcome === 'deposit' && target) depositors.push(target.id);
    results.push({ ...line, outcome, cause });
  }
  await autoInvestFor(work, depositors);
  return results;
}
