import { rowsOf, totalOf, type ScheduleRow } from '@lepta/domain';
import { Card, DividedList, ListRow, Text, useFormat, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { LiveLoanProps } from '@/features/myLoan/useLiveLoan';
import { scheduleStrings } from './strings';

const COLORS = {
  scheduled: 'faint',
  covered: 'info',
  paid: 'success',
  late: 'error',
  written_off: 'faint',
} as const;

function InstallmentRow({ loanId, row }: { loanId: string; row: ScheduleRow }): ReactNode {
  const t = useStrings(scheduleStrings);
  const format = useFormat();
  const { navigate } = useNavigation();
  const { kind, number, dueDate, payBy, covered, toPay } = row;
  const status = covered > 0 && toPay === 0 ? 'covered' : row.status;
  const name = kind === 'installment' ? t('installment', { number }) : t(`early.${kind}`);
  const lines = [
    covered > 0 && toPay > 0 ? t('leftToPay', { toPay }) : name,
    toPay > 0 && payBy !== dueDate && t('payBy', { payBy }),
  ];
  return (
    <ListRow
      testID={`installment-${number}`}
      title={format.day(dueDate)}
      caption={lines.filter(Boolean).join('\n')}
      value={format.money(totalOf(row))}
      valueCaption={
        <Text variant="caption" weight="medium" color={COLORS[status]}>
          {t(`status.${status}`)}
        </Text>
      }
      onPress={() => navigate('PaymentDetails', { loanId, installment: number })}
    />
  );
}

/** What is still to pay comes first, so that a long history does not bury it. */
export function InstallmentCards({ live: { loan, state, calendar } }: LiveLoanProps): ReactNode {
  const t = useStrings(scheduleStrings);
  const schedule = rowsOf(state, calendar);

  function card(statuses: ScheduleRow['status'][], title: string, subtitle?: string): ReactNode {
    const rows = schedule.filter(({ status }) => statuses.includes(status));
    if (rows.length === 0) return null;
    return (
      <Card gap={4} title={title} subtitle={subtitle}>
        <DividedList>
          {rows.map((row) => (
            <InstallmentRow key={row.number} loanId={loan.id} row={row} />
          ))}
        </DividedList>
      </Card>
    );
  }

  return (
    <>
      {card(['late', 'scheduled'], t('installments'), t('installmentsHint'))}
      {card(['written_off'], t('calledIn'), t(state.repaidAt ? 'calledInRepaid' : 'calledInHint'))}
      {card(['paid'], t('paidInstallments'))}
    </>
  );
}
