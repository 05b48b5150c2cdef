import type { PublishedLoan } from '@lepta/domain';
import { Banner, Card, commonStrings, Fact, Ruled, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { loanDetailStrings } from './strings';

/** What an investor judges the risk by. */
export function BorrowerCards({ loan }: { loan: PublishedLoan }): ReactNode {
  const t = useStrings(loanDetailStrings);
  const common = useStrings(commonStrings);
  const { compactMoney } = useFormat();
  const { annualRevenue, annualProfit, debt, yearsInBusiness: count } = loan.financials;
  return (
    <>
      <Card gap={4} title={t('about.title')}>
        <Text>{loan.purpose}</Text>
        <Ruled>
          <Fact
            label={common('rating', { rating: loan.rating })}
            value={t(`about.risk.${loan.macroRating}`)}
          />
          <Fact label={t('about.scheduleType')} value={common(`scheduleType.${loan.scheduleType}`)} />
          <Fact label={t('about.collateral')} value={loan.collateralNote || t('about.noCollateral')} />
        </Ruled>
      </Card>
      <Card gap={4} title={t('financials.title')}>
        <Ruled>
          <Fact label={t('financials.revenue')} value={compactMoney(annualRevenue)} />
          <Fact
            label={t('financials.profit')}
            value={compactMoney(annualProfit)}
            color={annualProfit < 0 ? 'error' : 'text'}
          />
          <Fact label={t('financials.debt')} value={compactMoney(debt)} />
          <Fact
            label={t('financials.age')}
            value={count > 0 ? t('financials.years', { count }) : t('financials.young')}
          />
        </Ruled>
      </Card>
      <Banner tone="warning" message={t('about.warning')} />
    </>
  );
}
