import type { auditCommands, AuditTask } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { auditAgain, auditOne, rebuildSummary } from './commands';
import { auditNightly, continueAudit } from './nightly';

export const audit = (): Subject<typeof auditCommands, AuditTask> => ({
  handlers: { rebuildSummary, auditAgain },
  jobs: { 'audit-books': continueAudit, 'audit-again': auditOne },
  sweeps: { auditNightly },
});
