import { inspect } from 'node:util';
import { CALENDAR_QUEUE, loanQueue, type Audited, type Difference } from '@lepta/domain';
import { auditBank } from '../bank/audit';
import { auditBaskets } from '../baskets/audit';
import { auditCashOuts } from '../cashOut/audit';
import { describeError } from '../core/describeError';
import { auditLedger } from '../core/ledger/audit';
import { differences, type AuditChecks, type Compare, type Records } from '../core/ledger/differences';
import { auditInvesting } from '../investing/audit';
import { auditOffers } from '../market/audit';
import { auditPositions } from '../portfolio/audit';
import { auditReports } from '../reports/audit';
import { auditLoans } from '../servicing/audit';
import { auditTax } from '../tax/audit';

const CHECKS = [
  auditLedger,
  auditInvesting,
  auditPositions,
  auditLoans,
  auditOffers,
  auditCashOuts,
  auditBaskets,
  auditBank,
  auditReports,
  auditTax,
];

/** The database did not answer, which says nothing of the books. */
export class ReadFailed extends Error {}

/** A loan cannot be judged while its holders are behind it, or it is behind the calendar. */
export type Outcome = Difference[] | 'behind';

/** A loan's queue is stored only while it has a job, or an item set aside. */
async function isBehind(records: Records, loanId: string): Promise<boolean> {
  const [own, calendar] = await Promise.all([
    records.get('jobQueues', loanQueue(loanId)),
    records.get('jobQueues', CALENDAR_QUEUE),
  ]);
  return own !== null || Boolean(calendar?.pending?.length);
}

/** A damaged field may hold anything, and its finding must still be stored. */
const storable = (value: unknown): number | string =>
  Number.isFinite(value) ? Number(value) : inspect(value, { depth: -1, maxStringLength: 100 });

/** A check that trips over a damaged record reports it, and stops no other. */
async function runCheck(
  checks: AuditChecks,
  records: Records,
  { scope, subjectId }: Audited,
): Promise<Difference[]> {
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
}

export async function runChecks(records: Records, audited: Audited): Promise<Outcome> {
  if (audited.scope === 'loan' && (await isBehind(records, audited.subjectId))) {
    // Its account must equal its rows even so, though it stands overdrawn while the loan is being issued.
    const found = (await runCheck(auditLedger, records, audited)).filter(
      ({ figure }) => figure !== 'overdraft',
    );
    return found.length > 0 ? found : 'behind';
  }
  return (await Promise.all(CHECKS.map((checks) => runCheck(checks, records, audited)))).flat();
}
