import {
  cashedOut,
  cashOutLastDay,
  principalOnSale,
  spendable,
  type CashOut,
  type Kopecks,
} from '@lepta/domain';
import {
  Button,
  Card,
  DividedList,
  FigureTile,
  Grid,
  Hero,
  LabelValueRow,
  ListRow,
  ProgressBar,
  useFormat,
  useStrings,
} from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useToday, useWallet } from '@/hooks';
import { useAutoInvestState } from '@/hooks/useAutoInvestState';
import { leftToSend, nextStepDown } from './figures';
import { Footnote } from './Footnote';
import { progressStrings } from './progressStrings';
import { cashOutStrings } from './strings';

interface CashOutProps {
  cashOut: CashOut;
}

function useLeft(cashOut: CashOut): { left: Kopecks; inWallet: Kopecks } {
  const wallet = useWallet().data;
  const free = wallet ? spendable(wallet) : 0;
  const left = leftToSend(cashOut, free);
  return { left, inWallet: Math.min(free, left) };
}

export function SentBar({ cashOut }: CashOutProps): ReactNode {
  const t = useStrings(progressStrings);
  const sent = cashedOut(cashOut);
  return <ProgressBar label={t('sent')} value={sent} max={sent + useLeft(cashOut).left} />;
}

export function ProgressHero({ cashOut }: CashOutProps): ReactNode {
  const t = useStrings(progressStrings);
  const { money } = useFormat();
  const { left, inWallet } = useLeft(cashOut);
  const { amount, status } = cashOut;
  return (
    <Hero
      label={t('sent')}
      value={money(cashedOut(cashOut))}
      caption={amount === null ? t('ofEverything') : t('of', { amount })}
      tone={status === 'ended' ? 'neutral' : undefined}
      testID="cash-out-sent"
    >
      {status === 'running' && (
        <>
          <SentBar cashOut={cashOut} />
          <Grid>
            <FigureTile
              label={t('left')}
              value={`${amount === null ? '≈\u00a0' : ''}${money(left)}`}
              testID="cash-out-left"
            />
            <FigureTile label={t('inWallet')} value={money(inWallet)} />
          </Grid>
        </>
      )}
    </Hero>
  );
}

export function OnSaleCard({ cashOut }: CashOutProps): ReactNode {
  const t = useStrings(progressStrings);
  const plan = useStrings(cashOutStrings);
  const { money, percent, day } = useFormat();
  const { navigate } = useNavigation();
  const step = nextStepDown(cashOut, useToday());
  const { listed, waiting, pricePercent, floorPercent } = cashOut;
  return (
    <Card title={t('sale.title')} gap={8} testID="cash-out-sale">
      <DividedList>
        <LabelValueRow
          label={t('sale.listed', { count: listed.count })}
          value={money(principalOnSale(cashOut))}
        />
        {waiting.count > 0 && (
          <LabelValueRow label={t('sale.waiting', { count: waiting.count })} value={money(waiting.amount)} />
        )}
        <LabelValueRow label={t('sale.price')} value={percent(pricePercent)} />
        {step && <LabelValueRow label={t('sale.next', step)} value={t('sale.to', step)} />}
        <LabelValueRow label={plan('order.floor')} value={percent(floorPercent)} />
        <LabelValueRow label={t('sale.lastDay')} value={day(cashOutLastDay(cashOut))} />
      </DividedList>
      <Footnote>{plan('plan.noPromise')}</Footnote>
      {listed.count > 0 && (
        <Button variant="tinted" size="sm" title={t('sale.offers')} onPress={() => navigate('MyOffers')} />
      )}
    </Card>
  );
}

export function SoldCard({ cashOut: { sold } }: CashOutProps): ReactNode {
  const t = useStrings(progressStrings);
  const plan = useStrings(cashOutStrings);
  const { money } = useFormat();
  return (
    sold.principal > 0 && (
      <Card title={t('sale.soldTitle')} gap={4} testID="cash-out-sold">
        <DividedList>
          <LabelValueRow label={t('sale.sold')} value={money(sold.principal)} />
          <LabelValueRow label={t('sale.proceeds')} value={money(sold.proceeds)} />
          {sold.loss > 0 && <LabelValueRow label={t('sale.loss')} value={money(sold.loss)} color="error" />}
        </DividedList>
        <Footnote>{t('sale.proceedsHint')}</Footnote>
        {sold.loss > 0 && <Footnote>{plan('worst.lossHint')}</Footnote>}
      </Card>
    )
  );
}

/** What became of an ended cash-out's offers, and of auto-invest. */
export function AftermathCard(): ReactNode {
  const t = useStrings(progressStrings);
  const { navigate } = useNavigation();
  const autoInvest = useAutoInvestState();
  return (
    <Card rows testID="cash-out-after">
      <DividedList>
        <ListRow icon="tag-off-outline" title={t('after.offers')} caption={t('after.offersHint')} />
        {autoInvest && (
          <ListRow
            icon="autorenew"
            title={t('after.autoInvest')}
            caption={t(`after.${autoInvest}`)}
            onPress={() => navigate('AutoInvest')}
          />
        )}
      </DividedList>
    </Card>
  );
}
