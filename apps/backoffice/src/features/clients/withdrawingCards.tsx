import { cashOutById, standingWithdrawalOf, useDocument, walletOf } from '@lepta/client';
import { cashedOut, principalOnSale, cashOutLastDay, earmarked, type Wallet } from '@lepta/domain';
import {
  Badge,
  Card,
  DividedList,
  Grid,
  LabelValueRow,
  QueryContent,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { withdrawingStrings } from './withdrawingStrings';

function CashOutCard({ id }: { id: string }): ReactNode {
  const t = useStrings(withdrawingStrings);
  const { money, percent, numericDay } = useFormat();
  const query = useDocument(cashOutById(id));
  return (
    <Card
      flex
      title={t('cashOut')}
      action={<Badge tone="info" label={t('runs')} />}
      gap={4}
      testID="cash-out"
    >
      <QueryContent query={query}>
        {(cashOut) =>
          cashOut && (
            <DividedList>
              <LabelValueRow
                label={t('asked')}
                value={cashOut.amount === null ? t('everything') : money(cashOut.amount)}
              />
              <LabelValueRow label={t('withdrawn')} value={money(cashedOut(cashOut))} />
              <LabelValueRow label={t('listed')} value={money(principalOnSale(cashOut))} />
              <LabelValueRow label={t('price')} value={percent(cashOut.pricePercent)} />
              <LabelValueRow label={t('floor')} value={percent(cashOut.floorPercent)} />
              <LabelValueRow label={t('lastDay')} value={numericDay(cashOutLastDay(cashOut))} />
            </DividedList>
          )
        }
      </QueryContent>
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

/** What sends the investor's money to the bank without a new code. It draws nothing unless something does. */
export function WithdrawingCards({ userId }: { userId: string }): ReactNode {
  const wallet = useDocument(walletOf(userId)).data;
  if (!wallet?.cashOutId && !wallet?.standing) return null;
  return (
    <Grid minWidth={380} gap={20}>
      {!!wallet.cashOutId && <CashOutCard id={wallet.cashOutId} />}
      {!!wallet.standing && <StandingWithdrawalCard wallet={wallet} />}
    </Grid>
  );
}
