import { addDays, startOfMoscowDay, type Day } from '@lepta/domain';
import type { DocumentSpec, Filter, ListSpec } from '../specs';
import { NEWEST_FIRST } from './clauses';

export const staffMember = (id: string): DocumentSpec<'staff'> => ({ collection: 'staff', id });

export const allStaff = (): ListSpec<'staff'> => ({ collection: 'staff', orderBy: [['name', 'asc']] });

export interface AuditFilters {
  staffId?: string | null;
  command?: string | null;
  /** The id of a client, a loan or any other record. */
  subject?: string | null;
  from?: Day | null;
  to?: Day | null;
}

export function auditEntries({ staffId, command, subject, from, to }: AuditFilters): ListSpec<'auditTrail'> {
  const where: Filter<'auditTrail'>[] = [];
  if (staffId) where.push(['staffId', '==', staffId]);
  if (command) where.push(['command', '==', command]);
  if (subject) where.push(['subjects', 'array-contains', subject]);
  if (from) where.push(['createdAt', '>=', startOfMoscowDay(from)]);
  if (to) where.push(['createdAt', '<', startOfMoscowDay(addDays(to, 1))]);
  return { collection: 'auditTrail', where, orderBy: NEWEST_FIRST };
}
