import { positionPayments, sum, totalOf, type Day, type Position, type PositionPayment } from '@lepta/domain';
import { Amount, Badge, Button, Card, DividedList, ListRow, usePrivateFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { positionStrings } from './strings';

const SHOWN_AT_FIRST = 4;

function ReceiptsCard({ title, receipts }: { title: string; receipts: PositionPayment[] }): ReactNode {
  const t = useStrings(positionStrings);
  const { money, day } = usePrivateFormat();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (receipts.length === 0) return null;
  return (
    <Card title={title} subtitle={t('receipts.total', { amount: money(sum(receipts.map(totalOf))) })} gap={4}>
      <DividedList>
        {receipts.slice(0, shown).map(({ date, status, ...parts }, index) => (
          <ListRow
            key={index}
            testID={`receipt-${status}`}
            title={day(date)}
            caption={t('receipts.parts', {
              principal: money(parts.principal),
              interest: money(parts.interest),
            })}
            value={<Amount signed={status === 'received'} value={totalOf(parts)} />}
            valueCaption={
              (status === 'late' || status === 'written_off') && (
                <Badge tone={status === 'late' ? 'warning' : 'error'} label={t(`receipts.${status}`)} />
              )
            }
          />
        ))}
      </DividedList>
      {receipts.length > shown && (
        <Button
          variant="ghost"
          size="sm"
          title={t('receipts.showAll', { total: receipts.length })}
          onPress={() => setShown(Infinity)}
        />
      )}
    </Card>
  );
}

/** What is still to come, soonest first, and what has come, latest first. */
export function ReceiptCards({ position, today }: { position: Position; today: Day }): ReactNode {
  const t = useStrings(positionStrings);
  const receipts = positionPayments(position, today);
  return (
    <>
      <ReceiptsCard
        title={t(position.status === 'default' ? 'receipts.lost' : 'receipts.ahead')}
        receipts={receipts.filter(({ status }) => status !== 'received')}
      />
      <ReceiptsCard
        title={t('receipts.received')}
        receipts={receipts.filter(({ status }) => status === 'received').reverse()}
      />
    </>
  );
}
