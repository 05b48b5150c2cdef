import { Text, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { partStrings } from './strings';
import { Table } from './Table';

export interface Change {
  label: string;
  before: string;
  after: string;
}

/** A record's figures before and after an action. Those that differ stand out. */
export function ChangesTable({ label, changes }: { label: string; changes: Change[] }): ReactNode {
  const t = useStrings(partStrings);
  return (
    <Table
      dense
      cards
      label={label}
      items={changes}
      columns={[
        { title: label, cell: (change) => <Text color="secondary">{change.label}</Text> },
        { title: t('before'), kind: 'number', value: ({ before }) => before },
        {
          title: t('after'),
          kind: 'number',
          cell: ({ before, after }) => (before === after ? after : <strong>{after}</strong>),
        },
      ]}
    />
  );
}
