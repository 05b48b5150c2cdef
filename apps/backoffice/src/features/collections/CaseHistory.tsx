import { caseEntriesOf, usePagedList } from '@lepta/client';
import { judgePromise, moscowDay, type CaseEntry, type LoanRecords, type PromiseToPay } from '@lepta/domain';
import { QueryContent, ShowMoreButton, Stack, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { listed } from '../../components';
import { useToday } from '../../hooks';
import { useRecordsOf } from '../loanPreviews/PreviewedLoan';
import { promiseOutcome } from './caseCells';
import { collectionsStrings } from './strings';

const ENTRIES_A_PAGE = 5;
const COLORS = { open: 'text', kept: 'success', broken: 'error' } as const;

interface PromiseLineProps {
  promise: PromiseToPay;
  later: CaseEntry[];
  records: LoanRecords;
}

/** Judged afresh from the loan's events, so a correction shows in old promises too. */
function PromiseLine({ promise, later, records }: PromiseLineProps): ReactNode {
  const t = useStrings(collectionsStrings);
  const judged = judgePromise(promise, records, useToday());
  const { amount, by, status } = judged;
  const replaced =
    status !== 'kept' && later.some((entry) => entry.promise && moscowDay(entry.createdAt) <= by);
  return (
    <Text variant="label" color={replaced ? 'faint' : COLORS[status]}>
      {listed(
        t('promise.terms', { amount, by }),
        replaced ? t('promise.replaced') : promiseOutcome(t, judged),
      )}
    </Text>
  );
}

export function CaseHistory({ loanId }: { loanId: string }): ReactNode {
  const t = useStrings(collectionsStrings);
  const { dateTime } = useFormat();
  const pages = usePagedList({ ...caseEntriesOf(loanId), limit: ENTRIES_A_PAGE });
  const records = useRecordsOf(loanId).data;
  return (
    <Stack>
      {pages.data?.length === 0 && <Text color="secondary">{t('noEntries')}</Text>}
      <QueryContent query={pages}>
        {(entries) =>
          entries.map(({ id, kind, privateNote, promise, staffName, createdAt }, index) => (
            <Stack key={id} gap={0}>
              <Text variant="caption" color="faint">
                {listed(dateTime(createdAt), staffName, t(`entry.${kind}`))}
              </Text>
              {promise && records && (
                <PromiseLine promise={promise} later={entries.slice(0, index)} records={records} />
              )}
              {!!privateNote && <Text>{privateNote}</Text>}
            </Stack>
          ))
        }
      </QueryContent>
      <ShowMoreButton list={pages} />
    </Stack>
  );
}
