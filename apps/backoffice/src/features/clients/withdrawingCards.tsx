import { latestCashOutOf, standingWithdrawalOf, useDocument, useList, walletOf } from '@lepta/client';
import {
  cashedOut,
  principalOnSale,
  cashOutLastDay,
  earmarked,
  type CashOut,
  type Wallet,
} from '@lepta/domain';
import {
  Badge,
  Card,
  DividedList,
  Grid,
  LabelValueRow,
  QueryContent,
  Text,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { withdrawingStrings } from './withdrawingStrings';

function CashOutCard({ cashOut }: { cashOut: CashOut }): ReactNode {
  const t = useStrings(withdrawingStrings);
  const { money, percent, numericDay, dateTime } = useFormat();
  const { amount, endedBecause, endedAt } = cashOut;
  return (
    <Card
      flex
      title={t('cashOut')}
      action={<Badge tone={endedBecause ? 'neutral' : 'info'} label={t(endedBecause ? 'ended' : 'runs')} />}
      gap={4}
      testID="cash-out"
    >
      {!!endedBecause && <Text color="secondary">{t(`end.${endedBecause}`)}</Text>}
      <DividedList>
        <LabelValueRow label={t('asked')} value={amount === null ? t('everything') : money(amount)} />
        <LabelValueRow label={t('withdrawn')} value={money(cashedOut(cashOut))} />
        {!endedAt && <LabelValueRow label={t('listed')} value={money(principalOnSale(cashOut))} />}
        {!endedAt && <LabelValueRow label={t('price')} value={percent(cashOut.pricePercent)} />}
        <LabelValueRow label={t('floor')} value={percent(cashOut.floorPercent)} />
        {endedAt ? (
          <LabelValueRow label={t('endedAt')} value={dateTime(endedAt)} />
        ) : (
          <LabelValueRow label={t('lastDay')} value={numericDay(cashOutLastDay(cashOut))} />
        )}
      </DividedList>
    </Card>
  );
}

function StandingWithdrawalCard({ wallet }: { wallet: Wallet }): ReactNode {
  const t = useStrings(withdrawingStrings);
  const { money, numericDay, dateTime } = useFormat();
  const query = useDocument(standingWithdrawalOf(wallet.id));
  return (
    <Card
      flex
      title={t('standing')}
      action={<Badge tone="success" label={t('on')} />}
      gap={4}
      testID="standing-withdrawal"
    >
      <QueryContent query={query}>
        {(order) =>
          !!order?.nextOn && (
            <DividedList>
              <LabelValueRow
                label={t('terms')}
                value={`${t(`sends.${order.sends}`)}, ${t(`every.${order.every}`)}`}
              />
              <LabelValueRow label={t('gathered')} value={money(earmarked(wallet))} />
              <LabelValueRow label={t('nextOn')} value={numericDay(order.nextOn)} />
              <LabelValueRow label={t('confirmed')} value={dateTime(order.confirmedAt)} />
            </DividedList>
          )
        }
      </QueryContent>
    </Card>
  );
}

/** What sends the investor's money to the bank without a new code: their latest cash-out and a regular withdrawal. */
export function WithdrawingCards({ userId }: { userId: string }): ReactNode {
  const wallet = useDocument(walletOf(userId)).data;
  const cashOut = useList(latestCashOutOf(userId)).data?.[0];
  if (!cashOut && !wallet?.standing) return null;
  return (
    <Grid minWidth={380} gap={20}>
      {cashOut && <CashOutCard cashOut={cashOut} />}
      {!!wallet?.standing && <StandingWithdrawalCard wallet={wallet} />}
    </Grid>
  );
}
