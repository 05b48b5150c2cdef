import { auditFindings, latestAuditRun, useList } from '@lepta/client';
import { HOUR, type AuditRun } from '@lepta/domain';
import { loadedTogether, type Loadable } from '@lepta/ui';
import { useNow } from '../../hooks';

const OVERDUE_AFTER = 30 * HOUR;

export interface AuditState {
  verdict: 'differs' | 'never' | 'overdue' | 'running' | 'agrees';
  run: AuditRun | undefined;
}

/** How the books stand at this moment: a finding that was put right since the night counts no longer. */
export function useAuditState(): Loadable<AuditState> {
  const now = useNow();
  const anyFinding = useList({ ...auditFindings('differs'), limit: 1 });
  return loadedTogether(useList(latestAuditRun()), anyFinding, ([run], findings): AuditState => {
    if (findings.length > 0) return { run, verdict: 'differs' };
    if (!run) return { run, verdict: 'never' };
    if (now - run.createdAt > OVERDUE_AFTER) return { run, verdict: 'overdue' };
    return { run, verdict: run.finishedAt === null ? 'running' : 'agrees' };
  });
}
