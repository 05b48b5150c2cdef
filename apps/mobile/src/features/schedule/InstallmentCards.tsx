import { scheduleOf, useList } from '@lepta/client';
import {
  totalOf,
  unpaidInstallments,
  type IssuedLoan,
  type Repayment,
  type UnpaidInstallment,
} from '@lepta/domain';
import { Card, ListRow, Loaded, Ruled, Text, useFormat, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { scheduleStrings } from './strings';

const COLORS = {
  scheduled: 'faint',
  covered: 'info',
  paid: 'success',
  late: 'error',
  written_off: 'error',
} as const;

function InstallmentRow({
  repayment,
  unpaid,
}: {
  repayment: Repayment;
  unpaid?: UnpaidInstallment;
}): ReactNode {
  const t = useStrings(scheduleStrings);
  const format = useFormat();
  const { navigate } = useNavigation();
  const { loanId, number } = repayment;
  const status = unpaid?.toPay === 0 ? 'covered' : repayment.status;
  return (
    <ListRow
      testID={`installment-${number}`}
      title={format.day(repayment.dueDate)}
      caption={unpaid?.covered && unpaid.toPay ? t('leftToPay', unpaid) : t('installment', { number })}
      value={format.money(totalOf(repayment))}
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
export function InstallmentCards({ loan }: { loan: IssuedLoan }): ReactNode {
  const t = useStrings(scheduleStrings);
  const unpaid = unpaidInstallments(loan);
  const card = (rows: Repayment[], title: string, subtitle?: string): ReactNode =>
    rows.length > 0 && (
      <Card gap={4} title={title} subtitle={subtitle}>
        <Ruled>
          {rows.map((row) => (
            <InstallmentRow
              key={row.id}
              repayment={row}
              unpaid={unpaid.find(({ number }) => number === row.number)}
            />
          ))}
        </Ruled>
      </Card>
    );
  return (
    <Loaded query={useList(scheduleOf(loan))}>
      {(schedule) => (
        <>
          {card(
            schedule.filter(({ status }) => status !== 'paid'),
            t('installments'),
            t('installmentsHint'),
          )}
          {card(
            schedule.filter(({ status }) => status === 'paid'),
            t('paidInstallments'),
          )}
        </>
      )}
    </Loaded>
  );
}
