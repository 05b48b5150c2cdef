import { positionPayments, sum, totalOf, type Day, type Position, type PositionPayment } from '@lepta/domain';
import { Amount, Badge, Button, Card, DividedList, ListRow, usePrivateFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { positionStrings } from './strings';

const SHOWN_AT_FIRST = 4;

function RepaymentsCard({ title, payments }: { title: string; payments: PositionPayment[] }): ReactNode {
  const t = useStrings(positionStrings);
  const { money, day } = usePrivateFormat();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (payments.length === 0) return null;
  return (
    <Card title={title} subtitle={t('payments.total', { amount: money(sum(payments.map(totalOf))) })} gap={4}>
      <DividedList>
        {payments.slice(0, shown).map(({ date, status, ...parts }, index) => (
          <ListRow
            key={index}
            testID={`repayment-${status}`}
            title={day(date)}
            caption={t('payments.parts', {
              principal: money(parts.principal),
              interest: money(parts.interest),
            })}
            value={<Amount signed={status === 'received'} value={totalOf(parts)} />}
            valueCaption={
              (status === 'late' || status === 'written_off') && (
                <Badge tone={status === 'late' ? 'warning' : 'error'} label={t(`payments.${status}`)} />
              )
            }
          />
        ))}
      </DividedList>
      {payments.length > shown && (
        <Button
          variant="ghost"
          size="sm"
          title={t('payments.showAll', { total: payments.length })}
          onPress={() => setShown(Infinity)}
        />
      )}
    </Card>
  );
}

/** What is still to come, soonest first, and what has come, latest first. */
export function RepaymentCards({ position, today }: { position: Position; today: Day }): ReactNode {
  const t = useStrings(positionStrings);
  const payments = positionPayments(position, today);
  return (
    <>
      <RepaymentsCard
        title={t(position.status === 'default' ? 'payments.lost' : 'payments.ahead')}
        payments={payments.filter(({ status }) => status !== 'received')}
      />
      <RepaymentsCard
        title={t('payments.received')}
        payments={payments.filter(({ status }) => status === 'received').reverse()}
      />
    </>
  );
}
