import {
  holdingsIn,
  MACRO_RATINGS,
  planAutoInvest,
  sum,
  type AutoInvestPlan,
  type Buyer,
  type Strategy,
} from '@lepta/domain';
import {
  Button,
  Card,
  commonStrings,
  DividedList,
  DonutChart,
  MACRO_COLORS,
  QueryContent,
  Text,
  useFormat,
  useStrings,
} from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { useNow } from '@/hooks';
import { autoInvestStrings } from './strings';
import { useProspects } from './useProspects';
import { VerdictRow } from './VerdictRow';

const FIRST_ROWS = 6;

function VerdictsCard({ steps, market }: AutoInvestPlan & Pick<Strategy, 'market'>): ReactNode {
  const t = useStrings(autoInvestStrings);
  const common = useStrings(commonStrings);
  const [shown, setShown] = useState(FIRST_ROWS);
  const note = market && (
    <Text variant="caption" color="faint">
      {t('preview.withoutMarket')}
    </Text>
  );
  if (steps.length === 0)
    return (
      <Card gap={4} title={t('preview.title')} subtitle={t('preview.noLoans')}>
        {note}
      </Card>
    );

  const buys = steps.filter(({ skip }) => !skip);
  const total = sum(buys.map(({ amount }) => amount));
  const summary = total > 0 ? t('preview.buys', { count: buys.length, total }) : t('preview.nothing');
  return (
    <Card gap={4} testID="auto-preview" title={t('preview.title')} subtitle={summary}>
      {note}
      <DividedList>
        {[...buys, ...steps.filter(({ skip }) => skip)].slice(0, shown).map((step) => (
          <VerdictRow key={step.loan.id} {...step} />
        ))}
      </DividedList>
      {steps.length > shown && (
        <Button variant="ghost" title={common('showMore')} onPress={() => setShown(Infinity)} />
      )}
    </Card>
  );
}

function ResultingSharesCard({ wallet }: AutoInvestPlan): ReactNode {
  const t = useStrings(autoInvestStrings);
  const { money } = useFormat();
  if (holdingsIn(wallet, MACRO_RATINGS) === 0) return null;
  const slices = MACRO_RATINGS.map((macro) => {
    const value = holdingsIn(wallet, [macro]);
    return { label: macro, value, caption: money(value), color: MACRO_COLORS[macro] };
  });
  return (
    <Card testID="auto-shares" title={t('preview.shares')} subtitle={t('preview.sharesHint')}>
      <DonutChart label={t('preview.shares')} slices={slices} />
    </Card>
  );
}

/** What a strategy would do with each open loan, worked out by the function that the server buys by. */
export function PreviewCards({
  strategy,
  buyer,
}: {
  strategy: Strategy | undefined;
  buyer: Buyer;
}): ReactNode {
  const t = useStrings(autoInvestStrings);
  const now = useNow();
  const query = useProspects(buyer);

  if (!strategy) return <Card title={t('preview.title')} subtitle={t('preview.invalid')} />;
  return (
    <QueryContent query={query}>
      {(prospects) => {
        const plan = planAutoInvest(strategy, buyer, prospects, now);
        return (
          <>
            <VerdictsCard {...plan} market={strategy.market} />
            <ResultingSharesCard {...plan} />
          </>
        );
      }}
    </QueryContent>
  );
}
