import { auditEntries } from '@lepta/client';
import type { AuditEntry } from '@lepta/domain';
import { Field, Sheet, useFormat, useLanguage, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { Page, PagedTable, type Column } from '../../components';
import { ACTIONS } from './actions';
import { AuditFilterFields, useAuditFilters } from './AuditFilterFields';
import { EntryDetails, EntrySubject } from './entryCells';
import { auditStrings } from './strings';

export function AuditTrailScreen(): ReactNode {
  const t = useStrings(auditStrings);
  const format = useFormat();
  const language = useLanguage();
  const filters = useAuditFilters();
  const [opened, setOpened] = useState<AuditEntry | null>(null);

  const actionOf = ({ command }: AuditEntry): string => ACTIONS[command]?.[language] ?? command;
  const timeOf = ({ createdAt }: AuditEntry): string =>
    `${format.numericDay(createdAt)} ${format.time(createdAt)}`;
  const columns: Column<AuditEntry>[] = [
    { title: t('action'), value: actionOf },
    {
      title: t('about'),
      value: ({ subjects }) => subjects.join(' '),
      cell: (entry) => <EntrySubject entry={entry} />,
    },
    { title: t('details'), value: ({ input }) => input, cell: (entry) => <EntryDetails entry={entry} /> },
    { title: t('who'), kind: 'code', value: ({ staffName }) => staffName },
    { title: t('when'), kind: 'code', value: timeOf },
  ];

  return (
    <Page subtitle={t('subtitle')}>
      <PagedTable
        label={t('subtitle')}
        list={auditEntries(filters)}
        columns={columns}
        filters={<AuditFilterFields />}
        csvName="audit-trail"
        onOpen={setOpened}
      />
      {opened && (
        <Sheet
          visible
          title={actionOf(opened)}
          subtitle={`${opened.staffName} · ${timeOf(opened)}`}
          onClose={() => setOpened(null)}
        >
          <Field label={t('input')}>
            <pre className="record">{JSON.stringify(JSON.parse(opened.input), null, 2)}</pre>
          </Field>
        </Sheet>
      )}
    </Page>
  );
}
