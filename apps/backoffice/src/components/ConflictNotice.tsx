import { Banner, Button, Row, Stack, Text, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import type { EditConflict } from '../hooks/useEditedRecord';
import { reveal } from './reveal';
import { partStrings } from './strings';
import { Table } from './Table';

/** Shows what a colleague saved beside what is typed, and asks which stays. */
export function ConflictNotice({ conflict }: { conflict: EditConflict | null }): ReactNode {
  const t = useStrings(partStrings);
  if (!conflict) return null;
  return (
    <div ref={reveal} data-testid="conflict">
      <Stack>
        <Banner tone="warning" title={t('conflict.title')} message={t('conflict.message')} />
        <Table
          dense
          cards
          label={t('conflict.title')}
          items={conflict.fields}
          columns={[
            { title: t('conflict.field'), cell: ({ label }) => <Text color="secondary">{label}</Text> },
            { title: t('conflict.theirs'), value: ({ theirs }) => theirs || null },
            {
              title: t('conflict.mine'),
              cell: ({ mine }) =>
                mine === null ? <Text color="faint">{t('conflict.untouched')}</Text> : mine || '—',
            },
          ]}
        />
        <Row wrap>
          <Button variant="tinted" size="sm" title={t('conflict.keepMine')} onPress={conflict.keepMine} />
          <Button
            variant="outline"
            size="sm"
            title={t('conflict.takeTheirs')}
            onPress={conflict.takeTheirs}
          />
        </Row>
      </Stack>
    </div>
  );
}
