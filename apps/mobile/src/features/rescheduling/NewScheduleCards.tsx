import { outlookOf, type LoanState, type Outlook } from '@lepta/domain';
import { Card, DividedList, ListRow, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { InstallmentList } from '@/features/myLoan/InstallmentList';
import { reschedulingStrings } from './strings';

const FIGURES = ['nextPayment', 'monthsLeft', 'lastDueDate', 'totalInterest'] as const;

/** What a change would do to a loan: its figures beside today's, then each new installment. */
export function NewScheduleCards({ before, after }: { before: LoanState; after: LoanState }): ReactNode {
  const t = useStrings(reschedulingStrings);
  const { money, number, day } = useFormat();
  const inWords = (outlook: Outlook): Record<keyof Outlook, string> => ({
    nextPayment: money(outlook.nextPayment),
    monthsLeft: number(outlook.monthsLeft),
    lastDueDate: outlook.lastDueDate ? day(outlook.lastDueDate) : '—',
    totalInterest: money(outlook.totalInterest),
  });
  const current = inWords(outlookOf(before));
  const changed = inWords(outlookOf(after));
  return (
    <>
      <Card gap={4} title={t('outlook.title')} subtitle={t('outlook.asOf', { today: after.today })}>
        <DividedList>
          {FIGURES.map((figure) => (
            <ListRow
              key={figure}
              title={t(`outlook.${figure}`)}
              value={changed[figure]}
              valueCaption={
                changed[figure] !== current[figure] && t('outlook.now', { value: current[figure] })
              }
            />
          ))}
        </DividedList>
      </Card>
      <Card gap={4} title={t('newSchedule')}>
        <InstallmentList installments={after.unpaid} />
      </Card>
    </>
  );
}
