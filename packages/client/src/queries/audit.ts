import type { AuditFinding } from '@lepta/domain';
import type { ListSpec } from '../specs';
import { NEWEST_FIRST } from './clauses';

export const auditRuns = (): ListSpec<'auditRuns'> => ({ collection: 'auditRuns', orderBy: NEWEST_FIRST });

export const latestAuditRun = (): ListSpec<'auditRuns'> => ({ ...auditRuns(), limit: 1 });

export const auditFindings = (status: AuditFinding['status']): ListSpec<'auditFindings'> => ({
  collection: 'auditFindings',
  where: [['status', '==', status]],
  orderBy: [['createdAt', 'asc']],
});
