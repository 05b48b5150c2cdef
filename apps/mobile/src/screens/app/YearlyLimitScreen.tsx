import {
  investedThisYear,
  mustDeclare,
  remainingYearlyLimit,
  YEARLY_LIMIT,
  yearOf,
  type Buyer,
} from '@lepta/domain';
import {
  BalancesHiddenContext,
  Card,
  DividedList,
  Hero,
  LabelValueRow,
  ProgressBar,
  QueryContent,
  StateCard,
  Text,
  useFormat,
  useStrings,
} from '@lepta/ui';
import { use, useState, type ReactNode } from 'react';
import { Screen } from '@/components';
import { usePortfolio } from '@/features/portfolio/usePortfolio';
import { DeclarationCard } from '@/features/yearlyLimit/DeclarationCard';
import { ForecastCard, WaysOutCard } from '@/features/yearlyLimit/forecastCards';
import { yearlyLimitStrings } from '@/features/yearlyLimit/strings';
import { useLimitForecast } from '@/features/yearlyLimit/useLimitForecast';
import { useBuyer, useToday } from '@/hooks';

function YearlyLimit({ buyer }: { buyer: Buyer }): ReactNode {
  const t = useStrings(yearlyLimitStrings);
  const { money } = useFormat();
  const hidden = use(BalancesHiddenContext);
  const forecast = useLimitForecast(usePortfolio());
  const today = useToday();
  // The question keeps its place once it is answered, so that nothing moves under the finger.
  const [asksFirst] = useState(() => mustDeclare(buyer, today));
  const remaining = remainingYearlyLimit(buyer, today);
  if (remaining === null) return <StateCard state="success" title={t('none')} hint={t('noneHint')} />;

  const year = yearOf(today);
  const { here, elsewhere } = investedThisYear(buyer.wallet, today);
  const { standing } = buyer.wallet;
  const declaration = <DeclarationCard key={year} year={year} declared={elsewhere} />;
  return (
    <>
      <Hero
        testID="remaining-limit"
        label={t('remaining', { year })}
        value={money(remaining)}
        caption={t('of', { limit: YEARLY_LIMIT })}
      >
        {!hidden && <ProgressBar label={t('used')} value={YEARLY_LIMIT - remaining} max={YEARLY_LIMIT} />}
        <DividedList>
          <LabelValueRow label={t('here')} value={money(here)} />
          <LabelValueRow
            label={t('elsewhere')}
            value={elsewhere === null ? t('unanswered') : money(elsewhere)}
          />
        </DividedList>
      </Hero>
      {asksFirst && declaration}
      <QueryContent query={forecast}>
        {(figures) => figures && <ForecastCard {...figures} standing={standing} />}
      </QueryContent>
      <WaysOutCard idle={forecast.data?.idle ?? 0} standing={standing} />
      {!asksFirst && declaration}
      <Card title={t('how')}>
        <Text color="secondary">{t('rules')}</Text>
      </Card>
    </>
  );
}

export function YearlyLimitScreen(): ReactNode {
  const t = useStrings(yearlyLimitStrings);
  return (
    <Screen title={t('title')}>
      <QueryContent query={useBuyer()}>{(buyer) => <YearlyLimit buyer={buyer} />}</QueryContent>
    </Screen>
  );
}
