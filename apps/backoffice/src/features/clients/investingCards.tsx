import { autoInvestSettingsOf, useDocument, walletOf } from '@lepta/client';
import {
  investedThisYear,
  perLoanMaximum,
  remainingYearlyLimit,
  YEARLY_LIMIT,
  type Buyer,
  type Strategy,
  type User,
} from '@lepta/domain';
import {
  Badge,
  Card,
  commonStrings,
  DividedList,
  LabelValueRow,
  QueryContent,
  Text,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks';
import { investingStrings } from './investingStrings';

function LimitRows({ buyer }: { buyer: Buyer }): ReactNode {
  const t = useStrings(investingStrings);
  const { money, number } = useFormat();
  const today = useToday();
  const { here, elsewhere } = investedThisYear(buyer.wallet, today);
  const remaining = remainingYearlyLimit(buyer, today);
  return (
    <DividedList>
      <LabelValueRow label={t('yearly')} value={remaining === null ? t('noLimit') : money(YEARLY_LIMIT)} />
      <LabelValueRow label={t('here')} value={money(here)} />
      {remaining !== null && (
        <LabelValueRow
          label={t('elsewhere')}
          value={elsewhere === null ? t('unanswered') : money(elsewhere)}
        />
      )}
      {remaining !== null && <LabelValueRow strong label={t('remaining')} value={money(remaining)} />}
      <LabelValueRow label={t('perLoan')} value={money(perLoanMaximum(buyer.wallet))} />
      <LabelValueRow label={t('blocked')} value={number(buyer.wallet.blockedBusinessIds?.length ?? 0)} />
    </DividedList>
  );
}

export function LimitCard({ user: { id, investorType } }: { user: User }): ReactNode {
  const t = useStrings(investingStrings);
  const query = useDocument(walletOf(id));
  return (
    <Card flex testID="limit" title={t('limits')} gap={4}>
      <QueryContent query={query}>
        {(wallet) => wallet && <LimitRows buyer={{ investorType, wallet }} />}
      </QueryContent>
    </Card>
  );
}

function StrategyRows({ strategy }: { strategy: Strategy }): ReactNode {
  const t = useStrings(investingStrings);
  const common = useStrings(commonStrings);
  const { money, percent } = useFormat();
  return (
    <DividedList>
      <LabelValueRow label={t('amountPerLoan')} value={money(strategy.amountPerLoan)} />
      <LabelValueRow label={t('ratings')} value={strategy.ratings.join(', ')} />
      <LabelValueRow label={t('minRate')} value={percent(strategy.minRate)} />
      <LabelValueRow label={t('maxTermMonths')} value={common('months', { count: strategy.maxTermMonths })} />
      <LabelValueRow label={t('maxMacroShare')} value={percent(strategy.maxMacroShare)} />
      <LabelValueRow
        label={t('maxPerBorrower')}
        value={strategy.maxPerBorrower ? money(strategy.maxPerBorrower) : t('twoTickets')}
      />
      <LabelValueRow label={t('reserve')} value={money(strategy.reserve)} />
      <LabelValueRow
        label={t('market')}
        value={
          strategy.market
            ? t('marketTerms', {
                price: percent(strategy.market.maxPrice),
                rate: percent(strategy.market.minYield),
              })
            : t('noMarket')
        }
      />
    </DividedList>
  );
}

export function AutoInvestCard({ userId }: { userId: string }): ReactNode {
  const t = useStrings(investingStrings);
  const query = useDocument(autoInvestSettingsOf(userId));
  const state = query.data && (
    <Badge tone={query.data.enabled ? 'success' : 'neutral'} label={t(query.data.enabled ? 'on' : 'off')} />
  );
  return (
    <Card flex title={t('autoInvest')} action={state} gap={4}>
      <QueryContent query={query}>
        {(settings) =>
          settings ? <StrategyRows strategy={settings} /> : <Text color="secondary">{t('neverSet')}</Text>
        }
      </QueryContent>
    </Card>
  );
}
