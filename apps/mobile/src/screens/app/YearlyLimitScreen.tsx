import { investedThisYear, remainingYearlyLimit, YEARLY_LIMIT, yearOf, type Buyer } from '@lepta/domain';
import {
  BalancesHiddenContext,
  Card,
  DividedList,
  Hero,
  LabelValueRow,
  ListRow,
  ProgressBar,
  QueryContent,
  StateCard,
  Text,
  useFormat,
  useStrings,
} from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { Screen } from '@/components';
import { DeclarationCard } from '@/features/yearlyLimit/DeclarationCard';
import { yearlyLimitStrings } from '@/features/yearlyLimit/strings';
import { useBuyer, useToday } from '@/hooks';

function YearlyLimit({ buyer }: { buyer: Buyer }): ReactNode {
  const t = useStrings(yearlyLimitStrings);
  const { money } = useFormat();
  const hidden = use(BalancesHiddenContext);
  const { navigate } = useNavigation();
  const today = useToday();
  const remaining = remainingYearlyLimit(buyer, today);
  if (remaining === null) return <StateCard state="success" title={t('none')} hint={t('noneHint')} />;

  const year = yearOf(today);
  const { here, elsewhere } = investedThisYear(buyer.wallet, today);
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
          <LabelValueRow label={t('elsewhere')} value={elsewhere === null ? t('unanswered') : money(elsewhere)} />
        </DividedList>
      </Hero>
      <DeclarationCard key={year} year={year} declared={elsewhere} />
      <Card title={t('how')}>
        <Text color="secondary">{t('rules')}</Text>
      </Card>
      <Card rows>
        <ListRow title={t('qualify')} caption={t('qualifyHint')} onPress={() => navigate('Qualification')} />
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
