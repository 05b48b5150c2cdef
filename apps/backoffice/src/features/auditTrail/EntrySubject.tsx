import { useDocument } from '@lepta/client';
import type { AuditEntry } from '@lepta/domain';
import type { ReactNode } from 'react';
import { Link } from '../../components';
import type { Place } from '../../navigation/routes';
import { useSubjects, type Subject } from './useSubjects';

const PAGES: Partial<Record<Subject['collection'], (id: string) => Place>> = {
  users: (userId) => ['Client', { userId }],
  loans: (loanId) => ['Loan', { loanId }],
  approvals: (decision) => ['Approvals', { view: 'decided', decision }],
  payoutBatches: (item) => ['Payouts', { view: 'batches', item }],
  statementImports: (item) => ['Statements', { item }],
};

/** Names the record that an entry is about, and leads to its page if it has one. */
export function EntrySubject({ entry }: { entry: AuditEntry }): ReactNode {
  const { subjectOf, nameOf } = useSubjects();
  const subject = subjectOf(entry);
  const { data: record, isLoading } = useDocument(subject);
  if (isLoading) return '…';
  const name = nameOf(entry, record) || '—';
  const page = record && subject && PAGES[subject.collection]?.(subject.id);
  return page ? <Link to={page}>{name}</Link> : name;
}
