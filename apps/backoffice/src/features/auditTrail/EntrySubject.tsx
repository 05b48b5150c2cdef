import type { AuditEntry } from '@lepta/domain';
import { Fragment, type ReactNode } from 'react';
import { Link } from '../../components';
import type { Place } from '../../navigation/routes';
import { useEntryWords } from './useEntryWords';

const PAGES: Partial<Record<string, (id: string) => Place>> = {
  loans: (loanId) => ['Loan', { loanId }],
  payoutBatches: (item) => ['Payouts', { view: 'batches', item }],
  statementImports: (item) => ['Statements', { item }],
};

/** Names an entry's clients and its record, and leads to their pages. */
export function EntrySubject({ entry }: { entry: AuditEntry }): ReactNode {
  const { recordOf, othersOf } = useEntryWords();
  const { clients, record } = entry;
  const name = recordOf(entry);
  const page = record && PAGES[record.collection]?.(record.id);
  if (clients.length === 0 && !name) return '—';
  return (
    <>
      {clients.map((client, index) => (
        <Fragment key={client.id}>
          {index > 0 && ', '}
          <Link to={['Client', { userId: client.id }]}>{client.name}</Link>
        </Fragment>
      ))}
      {othersOf(entry)}
      {clients.length > 0 && !!name && ' · '}
      {page ? <Link to={page}>{name}</Link> : name}
    </>
  );
}
