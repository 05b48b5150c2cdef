import { collectionNotesOf, useList } from '@lepta/client';
import { Card, QueryContent, Stack, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { positionStrings } from './strings';

/** Drawn when staff have written anything, or when a holder has reason to look for it. */
export function CollectionNotesCard({ loanId, expected }: { loanId: string; expected: boolean }): ReactNode {
  const t = useStrings(positionStrings);
  const { longDay } = useFormat();
  const query = useList(collectionNotesOf(loanId));
  if (!expected && !query.data?.length) return null;
  return (
    <QueryContent query={query}>
      {(notes) => (
        <Card title={t('notes.title')}>
          {notes.length === 0 && <Text color="secondary">{t('notes.none')}</Text>}
          {notes.map(({ id, date, text }) => (
            <Stack key={id} gap={0}>
              <Text variant="caption" color="faint">
                {longDay(date)}
              </Text>
              <Text>{text}</Text>
            </Stack>
          ))}
        </Card>
      )}
    </QueryContent>
  );
}
