import * as z from 'zod';
import { documentId, once } from '../commands/define';
import { AUDIT_SCOPES } from './model';

export type AuditRefusal = { reason: 'position-unreadable' };

export const auditCommands = {
  /** Replaces an investor's summary with what their positions add up to. It moves no money. */
  rebuildSummary: once(['treasury'], z.object({ userId: documentId })),
  auditAgain: once(['treasury'], z.object({ scope: z.enum(AUDIT_SCOPES), subjectId: documentId })),
};
