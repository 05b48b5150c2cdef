import { auditEntries, type AuditFilters } from '@lepta/client';
import type { AuditEntry } from '@lepta/domain';
import { Text, useStrings, type StateCardProps } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CaptionedCell, type Column, listed, PagedTable } from '../../components';
import { EntrySheet } from './EntrySheet';
import { EntrySubject } from './EntrySubject';
import { auditStrings } from './strings';
import { useEntryWords } from './useEntryWords';

interface AuditTableProps {
  label: string;
  matching: AuditFilters;
  filters?: ReactNode;
  empty?: StateCardProps;
}

export function AuditTable({ matching, ...table }: AuditTableProps): ReactNode {
  const t = useStrings(auditStrings);
  const { actionOf, othersOf, recordOf, factsOf, timeOf } = useEntryWords();
  const [opened, setOpened] = useState<AuditEntry | null>(null);
  const linesOf = (entry: AuditEntry): string[] =>
    factsOf(entry).map(({ label, value }) => `${label}: ${value}`);

  const columns: Column<AuditEntry>[] = [
    { title: t('action'), value: actionOf },
    {
      title: t('about'),
      value: (entry) =>
        listed(entry.clients.map(({ name }) => name).join(', ') + othersOf(entry), recordOf(entry)),
      cell: (entry) => <EntrySubject entry={entry} />,
    },
    { title: t('amount'), kind: 'money', value: ({ amount }) => amount },
    {
      title: t('details'),
      value: (entry) => listed(...linesOf(entry)),
      cell: (entry) => (
        <Text variant="caption" color="secondary" numberOfLines={4} style={styles.details}>
          {linesOf(entry).join('\n') || '—'}
        </Text>
      ),
    },
    {
      title: t('who'),
      kind: 'code',
      value: ({ staffName }) => staffName,
      cell: (entry) => (
        <CaptionedCell caption={timeOf(entry)}>
          <Text>{entry.staffName}</Text>
        </CaptionedCell>
      ),
    },
  ];

  return (
    <>
      <PagedTable
        {...table}
        list={auditEntries(matching)}
        columns={columns}
        csvName="audit-trail"
        csvOnly={[
          { title: t('when'), value: timeOf },
          { title: t('ids'), value: ({ subjects }) => subjects.join(' ') },
        ]}
        onOpen={setOpened}
      />
      {opened && <EntrySheet entry={opened} onClose={() => setOpened(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ details: { minWidth: 220, maxWidth: 380, marginVertical: 4 } });
