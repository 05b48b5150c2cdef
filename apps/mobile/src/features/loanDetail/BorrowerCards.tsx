import type { PublishedLoan } from '@lepta/domain';
import { Banner, Card, commonStrings, Fact, Ruled, Stack, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { loanDetailStrings } from './strings';

function Passage({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <Stack accessible gap={0}>
      <Text variant="caption" color="faint">
        {label}
      </Text>
      <Text weight="medium">{text}</Text>
    </Stack>
  );
}

/** What an investor judges the risk by. */
export function BorrowerCards({ loan }: { loan: PublishedLoan }): ReactNode {
  const t = useStrings(loanDetailStrings);
  const common = useStrings(commonStrings);
  const { compactMoney } = useFormat();
  const { annualRevenue, annualProfit, debt, yearsInBusiness: count } = loan.financials;
  return (
    <>
      <Card title={t('about.title')}>
        <Passage label={t('borrower')} text={loan.companyName} />
        <Passage label={t('about.purpose')} text={loan.purpose} />
        <Passage label={t('about.rating')} text={`${loan.rating} · ${t(`about.risk.${loan.macroRating}`)}`} />
        <Passage label={t('about.scheduleType')} text={common(`scheduleType.${loan.scheduleType}`)} />
        <Passage label={t('about.collateral')} text={loan.collateralNote || t('about.noCollateral')} />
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
