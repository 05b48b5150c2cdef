import type { Reservation } from '@lepta/domain';
import { Amount, Button, Card, DividedList, LabelValueRow, Text, useFormat, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MoneyButton, MoneySheet, useMoneyAction } from '@/features/money';
import { loanDetailStrings } from './strings';

/** The investor's reservation, and what became of it. */
export function StakeCard({
  reservation,
  raising,
}: {
  reservation: Reservation;
  raising: boolean;
}): ReactNode {
  const t = useStrings(loanDetailStrings);
  const { money } = useFormat();
  const { navigate } = useNavigation();
  const cancel = useMoneyAction('cancelReservation');
  const { id, loanId, amount, status, source } = reservation;
  return (
    <Card testID="my-stake" title={t('stake.title')} action={<Amount variant="subheading" value={amount} />}>
      <Text color="secondary">
        {source === 'auto' && `${t('stake.auto')} `}
        {t(`stake.${status}`)}
      </Text>
      {status === 'held' && raising && (
        <MoneyButton
          quiet
          variant="outline"
          action={cancel}
          title={t('stake.cancel')}
          onPress={() => cancel.start({ loanId })}
        />
      )}
      {status === 'issued' && (
        <Button
          variant="tinted"
          title={t('stake.position')}
          onPress={() => navigate('PositionDetail', { positionId: id })}
        />
      )}
      <MoneySheet
        action={cancel}
        title={t('stake.cancelTitle')}
        quote={(quote) => (
          <DividedList>
            <LabelValueRow label={t('borrower')} value={quote.companyName} />
            <LabelValueRow strong label={t('stake.refund')} value={money(quote.amount)} />
          </DividedList>
        )}
        done={(quote) => ({ title: t('stake.cancelDone'), hint: t('stake.cancelHint', quote) })}
      />
    </Card>
  );
}
