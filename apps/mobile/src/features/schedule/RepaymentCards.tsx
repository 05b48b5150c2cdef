import { PAGE_SIZE } from '@lepta/client';
import { eventsOfKind, paidByBorrower, receivedBefore, repaymentUses, totalOf } from '@lepta/domain';
import { Button, Card, Hero, LabelValueRow, StateCard, useFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import type { LiveLoanProps } from '@/features/myLoan/useLiveLoan';
import { DuesBanner, ShortPayoffBanner } from './DebtBanners';
import { PartsList } from './PartsList';
import { scheduleStrings } from './strings';

/** All that the borrower has sent, then each repayment with what it paid, newest first. */
export function RepaymentCards({ live }: LiveLoanProps): ReactNode {
  const t = useStrings(scheduleStrings);
  const { money, longDay } = useFormat();
  const [shown, setShown] = useState(PAGE_SIZE);
  const { journal, state } = live;
  const paid = paidByBorrower(state);
  const total = totalOf(paid) + state.waiting + state.excess;
  if (total === 0)
    return <StateCard icon="history" title={t('received.empty')} hint={t('received.emptyHint')} />;

  const repayments = repaymentUses(journal.events, state).reverse();
  const [opening] = eventsOfKind(journal.events, 'opening');
  return (
    <>
      <Hero testID="received" label={t('received.total')} value={money(total)}>
        <PartsList {...paid} waiting={state.waiting} returned={state.excess} />
      </Hero>
      <DuesBanner live={live} />
      <ShortPayoffBanner live={live} />
      {repayments.slice(0, shown).map((repayment) => (
        <Card
          key={repayment.id}
          testID="repayment"
          gap={4}
          title={money(repayment.amount)}
          subtitle={longDay(repayment.date)}
        >
          <PartsList {...repayment} />
        </Card>
      ))}
      {repayments.length > shown && (
        <Button variant="tinted" title={t('received.more')} onPress={() => setShown(shown + PAGE_SIZE)} />
      )}
      {opening && receivedBefore(opening) > 0 && (
        <Card rows>
          <LabelValueRow
            label={t('received.before', { date: opening.date })}
            value={money(receivedBefore(opening))}
          />
        </Card>
      )}
    </>
  );
}
