import { scheduleOf, useList } from '@lepta/client';
import {
  totalOf,
  unpaidInstallments,
  type IssuedLoan,
  type StoredInstallment,
  type UnpaidInstallment,
} from '@lepta/domain';
import { Card, DividedList, ListRow, QueryContent, Text, useFormat, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { scheduleStrings } from './strings';

const COLORS = {
  scheduled: 'faint',
  covered: 'info',
  paid: 'success',
  late: 'error',
  written_off: 'faint',
} as const;

function InstallmentRow({
  installment,
  unpaid,
}: {
  installment: StoredInstallment;
  unpaid?: UnpaidInstallment;
}): ReactNode {
  const t = useStrings(scheduleStrings);
  const format = useFormat();
  const { navigate } = useNavigation();
  const { loanId, number } = installment;
  const status = unpaid?.toPay === 0 ? 'covered' : installment.status;
  return (
    <ListRow
      testID={`installment-${number}`}
      title={format.day(installment.dueDate)}
      caption={unpaid?.covered && unpaid.toPay ? t('leftToPay', unpaid) : t('installment', { number })}
      value={format.money(totalOf(installment))}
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
  const schedule = useList(scheduleOf(loan));
  const unpaid = unpaidInstallments(loan);

  function card(statuses: StoredInstallment['status'][], title: string, subtitle?: string): ReactNode {
    const rows = schedule.data?.filter(({ status }) => statuses.includes(status));
    if (!rows?.length) return null;
    return (
      <Card gap={4} title={title} subtitle={subtitle}>
        <DividedList>
          {rows.map((row) => (
            <InstallmentRow
              key={row.id}
              installment={row}
              unpaid={unpaid.find(({ number }) => number === row.number)}
            />
          ))}
        </DividedList>
      </Card>
    );
  }

  return (
    <QueryContent query={schedule}>
      {() => (
        <>
          {card(['late', 'scheduled'], t('installments'), t('installmentsHint'))}
          {card(
            ['written_off'],
            t('calledIn'),
            t(loan.status === 'repaid' ? 'calledInRepaid' : 'calledInHint'),
          )}
          {card(['paid'], t('paidInstallments'))}
        </>
      )}
    </QueryContent>
  );
}
