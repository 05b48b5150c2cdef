import { automaticPart, type Reservation } from '@lepta/domain';
import { Amount, Card, DividedList, LabelValueRow, Text, useUnmaskedFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { MoneyButton, MoneySheet, useMoneyAction } from '@/features/money';
import { loanDetailStrings } from './strings';

/** The investor's reservation, until it becomes a position. */
export function StakeCard({
  reservation,
  raising,
}: {
  reservation: Reservation;
  raising: boolean;
}): ReactNode {
  const t = useStrings(loanDetailStrings);
  const { money } = useUnmaskedFormat();
  const cancel = useMoneyAction('cancelReservation');
  const { loanId, amount, status, source, addedByHand } = reservation;
  if (status === 'issued') return null;
  return (
    <Card testID="my-stake" title={t('stake.title')} action={<Amount variant="subheading" value={amount} />}>
      <Text color="secondary">
        {source === 'auto' &&
          `${addedByHand ? t('stake.mixed', { automatic: automaticPart(reservation), addedByHand }) : t('stake.auto')} `}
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
