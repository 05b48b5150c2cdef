import { lastDayOf, prepaymentBill, type PrepaymentEvent } from '@lepta/domain';
import { Banner, Card, ListRow, Sheet, StateCard, Text, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { InstallmentList } from '@/features/myLoan/InstallmentList';
import type { LiveLoanProps } from '@/features/myLoan/useLiveLoan';
import { BillDetails } from '@/features/schedule/BillDetails';
import { reschedulingStrings } from './strings';

/** A request that waits for its money: what to send, by when, and how. */
export function OpenPrepayment({ live, request }: LiveLoanProps & { request: PrepaymentEvent }): ReactNode {
  const t = useStrings(reschedulingStrings);
  const [scheduleOpen, setScheduleOpen] = useState(false);
  const { loan, state } = live;
  const bill = prepaymentBill(live, state);
  if (!bill)
    return (
      <StateCard icon="alert-outline" title={t('open.overtaken')} hint={t('open.overtakenHint', request)} />
    );

  const lastDay = lastDayOf(request);
  const coming = state.unpaid.find(({ dueDate }) => state.today < dueDate && dueDate <= lastDay);
  return (
    <BillDetails
      loanId={loan.id}
      bill={{ early: request.amount, due: bill.owedBefore, covered: state.waiting, toPay: bill.toSend }}
      label={t('open.toSend')}
      caption={t('open.until', { lastDay })}
    >
      {coming && <Banner message={t('open.installmentFirst', coming)} />}
      <Card rows>
        <ListRow
          icon="calendar-month-outline"
          title={t('newSchedule')}
          caption={t('open.saves', { saved: bill.interestSaved })}
          onPress={() => setScheduleOpen(true)}
        />
      </Card>
      <Sheet visible={scheduleOpen} title={t('newSchedule')} onClose={() => setScheduleOpen(false)}>
        <Text color="secondary">{t('open.scheduleNote')}</Text>
        <InstallmentList installments={bill.after.unpaid} />
      </Sheet>
    </BillDetails>
  );
}
