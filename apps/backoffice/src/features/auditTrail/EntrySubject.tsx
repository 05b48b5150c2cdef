import type { AuditEntry } from '@lepta/domain';
import { Fragment, type ReactNode } from 'react';
import { Link } from '../../components';
import { useStaff } from '../../hooks';
import type { Place } from '../../navigation/routes';
import { useEntryWords } from './useEntryWords';

const TREASURY_PAGES: Partial<Record<string, (id: string) => Place>> = {
  payoutBatches: (item) => ['Payouts', { view: 'batches', item }],
  statementImports: (item) => ['Statements', { item }],
};

function usePageOf({ record }: AuditEntry): Place | undefined {
  const { holds } = useStaff();
  if (record?.collection === 'loans') return ['Loan', { loanId: record.id }];
  return record && holds('treasury') ? TREASURY_PAGES[record.collection]?.(record.id) : undefined;
}

/** Names an entry's clients and its record, and leads to the pages that this member may open. */
export function EntrySubject({ entry }: { entry: AuditEntry }): ReactNode {
  const { recordOf, othersOf } = useEntryWords();
  const { clients } = entry;
  const name = recordOf(entry);
  const page = usePageOf(entry);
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
