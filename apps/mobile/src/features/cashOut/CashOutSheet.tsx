import { accountTail, CASH_OUT, type CashOutPlan, type CashOutQuote } from '@lepta/domain';
import { BalancesHiddenContext, Banner, DividedList, LabelValueRow, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { MoneySheet, type MoneyAction } from '@/features/money';
import { differs, scopeOf } from './figures';
import { Footnote } from './Footnote';
import { cashOutStrings } from './strings';

/** All that the one code allows. */
function Mandate({
  quote,
  pausesAutoInvest,
}: {
  quote: CashOutQuote;
  pausesAutoInvest?: boolean;
}): ReactNode {
  const t = useStrings(cashOutStrings);
  const { money, percent } = useFormat();
  const { amount, account, fromWallet, reservations, worstCase, floorPercent: floor } = quote;
  const { startPercent: start, days } = CASH_OUT;
  const sells = worstCase.count > 0;
  const terms = [
    sells && t('sheet.allows', { days }),
    pausesAutoInvest && t(`course.pauses.${scopeOf(quote)}`),
    sells && t('plan.noPromise'),
  ].filter(Boolean);
  return (
    <>
      <DividedList>
        <LabelValueRow
          strong
          label={t('sheet.sum')}
          value={amount === null ? t('sheet.everything') : t('sheet.upTo', { amount })}
        />
        <LabelValueRow label={account.bankName} value={account.account} />
        {fromWallet > 0 && <LabelValueRow label={t('now.wallet')} value={money(fromWallet)} />}
        {reservations.count > 0 && (
          <LabelValueRow
            label={t('now.reservations', { count: reservations.count })}
            value={money(reservations.amount)}
          />
        )}
        {sells && (
          <LabelValueRow
            label={t('sheet.sell', { count: worstCase.count })}
            value={money(worstCase.principal)}
          />
        )}
        {sells && (
          <LabelValueRow
            label={t('sheet.price')}
            value={floor < start ? t('sheet.falling', { start, floor }) : percent(floor)}
          />
        )}
        {worstCase.fee > 0 && <LabelValueRow label={t('sheet.fee')} value={percent(quote.feePercent)} />}
        {sells && <LabelValueRow label={t('worst.loss')} value={money(worstCase.loss)} />}
      </DividedList>
      {terms.length > 0 && <Footnote>{terms.join(' ')}</Footnote>}
    </>
  );
}

interface CashOutSheetProps {
  action: MoneyAction<'startCashOut'>;
  /** The plan that was on screen when the code was asked for. */
  seen: CashOutPlan | null;
}

export function CashOutSheet({ action, seen }: CashOutSheetProps): ReactNode {
  const t = useStrings(cashOutStrings);
  const requoted = !!action.attempt?.changes.length;
  return (
    <MoneySheet
      action={action}
      title={t('sheet.title')}
      quote={(quote) => (
        <BalancesHiddenContext value={false}>
          {seen && !requoted && differs(seen, quote) && (
            <Banner tone="warning" title={t('sheet.stale')} message={t('sheet.staleHint')} />
          )}
          <Mandate quote={quote} pausesAutoInvest={seen?.pausesAutoInvest} />
        </BalancesHiddenContext>
      )}
      done={({ account }) => ({
        title: t('sheet.done'),
        hint: t('sheet.doneHint', { tail: accountTail(account.account) }),
      })}
    />
  );
}
