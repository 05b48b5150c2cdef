import { inspect } from 'node:util';
import { loanQueue, type Audited, type Difference } from '@lepta/domain';
import { auditBank } from '../bank/audit';
import { describeError } from '../core/describeError';
import { auditLedger } from '../core/ledger/audit';
import { differences, type Compare, type Records } from '../core/ledger/differences';
import { auditInvesting } from '../investing/audit';
import { auditOffers } from '../market/audit';
import { auditPositions } from '../portfolio/audit';
import { auditLoans } from '../servicing/audit';

const CHECKS = [auditLedger, auditInvesting, auditPositions, auditLoans, auditOffers, auditBank];

/** The database did not answer, which says nothing of the books. */
export class ReadFailed extends Error {}

/** A loan whose holders are behind it cannot be judged yet. */
export type Outcome = Difference[] | 'behind';

const isBehind = async (records: Records, loanId: string): Promise<boolean> =>
  (await records.get('jobQueues', loanQueue(loanId))) !== null;

/** A damaged field may hold anything, and its finding must still be stored. */
const storable = (value: unknown): number | string =>
  Number.isFinite(value) ? Number(value) : inspect(value, { depth: -1, maxStringLength: 100 });

/** Every check of one subject. One that trips over a damaged record reports it, and stops no other. */
export async function runChecks(records: Records, { scope, subjectId }: Audited): Promise<Outcome> {
  if (scope === 'loan' && (await isBehind(records, subjectId))) return 'behind';
  const byCheck = CHECKS.map(async (checks) => {
    const found: Difference[] = [];
    const compare: Compare = (figure, ...figures) => {
      for (const { what, stored, rebuilt } of differences(...figures))
        found.push({ figure, what, stored: storable(stored), rebuilt: storable(rebuilt) });
    };
    try {
      await checks[scope]?.(records, compare, subjectId);
    } catch (error) {
      if (error instanceof ReadFailed) throw error.cause;
      found.push({ figure: 'unreadable', what: describeError(error), stored: '', rebuilt: '' });
    }
    return found;
  });
  return (await Promise.all(byCheck)).flat();
}
