import { auditEntries } from '@lepta/client';
import type { AuditEntry } from '@lepta/domain';
import { DividedList, LabelValueRow, Sheet, Text, useFormat, useLanguage, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Column, Page, PagedTable } from '../../components';
import { ACTIONS } from './actions';
import { AuditFilterFields, useAuditFilters } from './AuditFilterFields';
import { EntrySubject } from './EntrySubject';
import { auditStrings } from './strings';
import { useEntryFacts } from './useEntryFacts';
import { useSubjects } from './useSubjects';

export function AuditTrailScreen(): ReactNode {
  const t = useStrings(auditStrings);
  const format = useFormat();
  const language = useLanguage();
  const filters = useAuditFilters();
  const { lookUp } = useSubjects();
  const factsOf = useEntryFacts();
  const [opened, setOpened] = useState<AuditEntry | null>(null);

  const actionOf = ({ command }: AuditEntry): string => ACTIONS[command]?.[language] ?? command;
  const timeOf = ({ createdAt }: AuditEntry): string =>
    `${format.numericDay(createdAt)} ${format.time(createdAt)}`;
  const detailsOf = (entry: AuditEntry): string =>
    factsOf(entry)
      .map(({ label, value }) => `${label}: ${value}`)
      .join(' · ');
  const columns: Column<AuditEntry>[] = [
    { title: t('action'), value: actionOf },
    {
      title: t('about'),
      lookUp,
      cell: (entry) => <EntrySubject entry={entry} />,
    },
    {
      title: t('details'),
      value: detailsOf,
      cell: (entry) => (
        <Text variant="caption" color="secondary" numberOfLines={2} style={styles.details}>
          {detailsOf(entry) || '—'}
        </Text>
      ),
    },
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
        csvOnly={[{ title: t('ids'), value: ({ subjects }) => subjects.join(' ') }]}
        onOpen={setOpened}
      />
      {opened && (
        <Sheet
          visible
          title={actionOf(opened)}
          subtitle={`${opened.staffName} · ${timeOf(opened)}`}
          onClose={() => setOpened(null)}
        >
          <DividedList>
            <LabelValueRow
              label={t('about')}
              value={
                <Text align="right">
                  <EntrySubject entry={opened} />
                </Text>
              }
            />
            {factsOf(opened).map((fact) => (
              <LabelValueRow key={fact.label} {...fact} />
            ))}
          </DividedList>
        </Sheet>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ details: { maxWidth: 280 } });
