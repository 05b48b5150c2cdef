import { Badge, Card, ListRow, useFormat, useStrings, type Tone } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useGo, useStaff } from '../../hooks';
import { booksStrings } from './strings';
import { useAuditState, type AuditState } from './useAuditState';

const TONES: Record<AuditState['verdict'], Tone> = {
  differs: 'error',
  never: 'neutral',
  overdue: 'warning',
  running: 'neutral',
  agrees: 'success',
};

/** The audit's verdict, for the Overview. */
export function BooksLine(): ReactNode {
  const t = useStrings(booksStrings);
  const { dateTime } = useFormat();
  const go = useGo();
  const mayOpen = useStaff().holds('treasury');
  const { data } = useAuditState();
  if (!data) return null;
  const { verdict, run } = data;
  return (
    <Card rows testID="books">
      <ListRow
        icon="book-check-outline"
        tone={TONES[verdict]}
        title={t('title')}
        caption={run ? dateTime(run.createdAt) : t('firstRun')}
        value={<Badge tone={TONES[verdict]} label={t(`verdict.${verdict}`)} />}
        onPress={mayOpen ? () => go(['Books']) : undefined}
      />
    </Card>
  );
}
