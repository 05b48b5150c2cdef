import {
  payByDay,
  positionPayments,
  sum,
  totalOf,
  type PositionPayment,
  type WorkingCalendar,
} from '@lepta/domain';
import { Amount, Badge, Card, ListRow, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { portfolioStrings } from '@/features/portfolio/strings';
import type { PositionView } from './positionView';
import { ShortList } from './ShortList';
import { positionStrings } from './strings';

function ReceiptRow({
  receipt,
  calendar,
}: {
  receipt: PositionPayment;
  calendar: WorkingCalendar;
}): ReactNode {
  const t = useStrings(positionStrings);
  const portfolio = useStrings(portfolioStrings);
  const { money, day } = useFormat();
  const { date, status, principal, interest, charge, tax = 0 } = receipt;
  const payBy = payByDay(date, calendar);
  const lines = [
    principal + interest > 0 &&
      t('receipts.parts', { principal: money(principal), interest: money(interest) }),
    charge && t('receipts.charge', { amount: money(charge) }),
    tax && t('receipts.tax', { amount: money(tax) }),
    status === 'scheduled' && payBy !== date && portfolio('dayOff', { payBy }),
  ];
  return (
    <ListRow
      testID={`receipt-${status}`}
      title={day(date)}
      caption={lines.filter(Boolean).join('\n')}
      value={<Amount signed={status === 'received'} value={totalOf(receipt) - tax} />}
      valueCaption={status === 'late' && <Badge tone="warning" label={t('receipts.late')} />}
    />
  );
}

interface ReceiptsCardProps {
  title: string;
  note?: string;
  receipts: PositionPayment[];
  calendar: WorkingCalendar;
}

function ReceiptsCard({ title, note, receipts, calendar }: ReceiptsCardProps): ReactNode {
  const t = useStrings(positionStrings);
  const { money } = useFormat();
  if (receipts.length === 0) return null;
  const tax = sum(receipts.map((receipt) => receipt.tax ?? 0));
  const total = { amount: money(sum(receipts.map(totalOf)) - tax), tax: money(tax) };
  return (
    <Card title={title} subtitle={t(tax > 0 ? 'receipts.totalNet' : 'receipts.total', total)} gap={4}>
      {!!note && (
        <Text variant="caption" color="secondary">
          {note}
        </Text>
      )}
      <ShortList items={receipts}>
        {(receipt, index) => <ReceiptRow key={index} receipt={receipt} calendar={calendar} />}
      </ShortList>
    </Card>
  );
}

/** What is still to come, soonest first, and what has come, latest first. */
export function ReceiptCards({ position, schedule, today, calendar }: PositionView): ReactNode {
  const t = useStrings(positionStrings);
  const receipts = positionPayments(position, schedule, today, calendar);
  const { cause, from } = schedule.plan;
  const change = cause === 'restructuring' ? 'receipts.restructured' : 'receipts.prepaid';
  return (
    <>
      <ReceiptsCard
        title={t('receipts.ahead')}
        note={cause === 'issue' ? undefined : t(change, { date: from })}
        calendar={calendar}
        receipts={receipts.filter(({ status }) => status !== 'received')}
      />
      <ReceiptsCard
        title={t('receipts.received')}
        calendar={calendar}
        receipts={receipts.filter(({ status }) => status === 'received').reverse()}
      />
    </>
  );
}
