import { outlookOf, type LoanState, type Outlook } from '@lepta/domain';
import { Card, DividedList, LabelValueRow, Stack, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { InstallmentList } from '@/features/myLoan/InstallmentList';
import { reschedulingStrings } from './strings';

const FIGURES = ['nextPayment', 'monthsLeft', 'lastDueDate', 'totalInterest'] as const;

interface OutlookListProps {
  after: Outlook;
  /** A figure that changes is shown with what it is today. */
  before?: Outlook;
  figures?: readonly (keyof Outlook)[];
  /** Rows that stand first. */
  children?: ReactNode;
}

export function OutlookList({
  after,
  before = after,
  figures = FIGURES,
  children,
}: OutlookListProps): ReactNode {
  const t = useStrings(reschedulingStrings);
  const { money, number, day } = useFormat();
  const inWords = (outlook: Outlook): Record<keyof Outlook, string> => ({
    nextPayment: money(outlook.nextPayment),
    monthsLeft: number(outlook.monthsLeft),
    lastDueDate: outlook.lastDueDate ? day(outlook.lastDueDate) : '—',
    totalInterest: money(outlook.totalInterest),
  });
  const [old, fresh] = [inWords(before), inWords(after)];
  return (
    <DividedList>
      {children}
      {figures.map((figure) => (
        <LabelValueRow
          key={figure}
          label={t(`outlook.${figure}`)}
          value={
            <Stack gap={0} align="flex-end">
              <Text variant="label">{fresh[figure]}</Text>
              {old[figure] !== fresh[figure] && (
                <Text variant="caption" color="faint">
                  {t('outlook.now', { value: old[figure] })}
                </Text>
              )}
            </Stack>
          }
        />
      ))}
    </DividedList>
  );
}

/** What a change would do to a loan: its figures beside today's, then each new installment. */
export function NewScheduleCards({ before, after }: { before: LoanState; after: LoanState }): ReactNode {
  const t = useStrings(reschedulingStrings);
  return (
    <>
      <Card
        testID="outlook"
        gap={4}
        title={t('outlook.title')}
        subtitle={t('outlook.asOf', { today: after.today })}
      >
        <OutlookList before={outlookOf(before)} after={outlookOf(after)} />
      </Card>
      <Card gap={4} title={t('newSchedule')}>
        <InstallmentList installments={after.unpaid} />
      </Card>
    </>
  );
}
