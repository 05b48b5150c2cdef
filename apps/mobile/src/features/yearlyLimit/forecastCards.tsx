import { TYPICAL_LOAN, type LimitForecast, type Wallet } from '@lepta/domain';
import { Button, Card, DividedList, LabelValueRow, ListRow, Text, useFormat, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useToday } from '@/hooks';
import { forecastStrings } from './forecastStrings';
import { yearlyLimitStrings } from './strings';

type ForecastProps = LimitForecast & Pick<Wallet, 'standing'>;

const about = (figure: string): string => `≈\u00a0${figure}`;

export function ForecastCard({
  isUsedUp,
  usedUpOn,
  left,
  idle,
  isTaxed,
  standing,
}: ForecastProps): ReactNode {
  const t = useStrings(forecastStrings);
  const { money, day } = useFormat();
  const today = useToday();
  const basis = [t('basis', TYPICAL_LOAN), isTaxed && t('afterTax'), standing && t(`standing.${standing}`)];
  return (
    <Card gap={4} testID="limit-forecast" title={t('title')} subtitle={t('estimate')}>
      <DividedList>
        {isUsedUp && <LabelValueRow label={t('limit')} value={t('usedUp')} />}
        {!isUsedUp && usedUpOn && (
          <LabelValueRow
            label={t('runsOut')}
            value={usedUpOn === today ? t('atOnce') : about(day(usedUpOn))}
          />
        )}
        {!usedUpOn && <LabelValueRow label={t('lasts')} value={t('toYearEnd')} />}
        <LabelValueRow label={t(usedUpOn ? 'idle' : 'left')} value={about(money(usedUpOn ? idle : left))} />
      </DividedList>
      <Text variant="caption" color="faint">
        {basis.filter(Boolean).join(' ')}
      </Text>
    </Card>
  );
}

export function WaysOutCard({ idle, standing }: Pick<ForecastProps, 'idle' | 'standing'>): ReactNode {
  const t = useStrings(forecastStrings);
  const limit = useStrings(yearlyLimitStrings);
  const { navigate } = useNavigation();
  return (
    <Card rows>
      <DividedList>
        {idle > 0 &&
          (standing === 'repayments' ? (
            <ListRow title={t('withdraw')} onPress={() => navigate('Withdraw')} />
          ) : (
            <ListRow
              title={t(standing ? 'sendAllOut' : 'sendOut')}
              caption={t('sendOutHint')}
              onPress={() => navigate('StandingWithdrawal')}
            />
          ))}
        <ListRow
          title={limit('qualify')}
          caption={limit('qualifyHint')}
          onPress={() => navigate('Qualification')}
        />
      </DividedList>
    </Card>
  );
}

export function LimitNearCard({ isUsedUp, usedUpOn, idle }: LimitForecast): ReactNode {
  const t = useStrings(forecastStrings);
  const { longDay } = useFormat();
  const { navigate } = useNavigation();
  const today = useToday();
  const when = usedUpOn && usedUpOn > today ? `${t('near.when', { date: longDay(usedUpOn) })} ` : '';
  return (
    <Card
      testID="limit-near"
      title={t(isUsedUp ? 'near.usedUp' : 'near.soon')}
      subtitle={when + t('near.idle', { idle })}
    >
      <Button variant="tinted" title={t('near.open')} onPress={() => navigate('YearlyLimit')} />
    </Card>
  );
}
