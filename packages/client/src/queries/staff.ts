import type { DayRange, DocumentSpec, Filter, ListSpec } from '../specs';
import { createdWithin, NEWEST_FIRST } from './clauses';

export const staffMember = (id: string): DocumentSpec<'staff'> => ({ collection: 'staff', id });

export const allStaff = (): ListSpec<'staff'> => ({ collection: 'staff', orderBy: [['name', 'asc']] });

export interface AuditFilters extends DayRange {
  staffId?: string | null;
  command?: string | null;
  /** The id of a client, a loan or any other record. */
  subject?: string | null;
}

export function auditEntries({ staffId, command, subject, ...days }: AuditFilters): ListSpec<'auditTrail'> {
  const where: Filter<'auditTrail'>[] = createdWithin(days);
  if (staffId) where.push(['staffId', '==', staffId]);
  if (command) where.push(['command', '==', command]);
  if (subject) where.push(['subjects', 'array-contains', subject]);
  return { collection: 'auditTrail', where, orderBy: NEWEST_FIRST };
}
