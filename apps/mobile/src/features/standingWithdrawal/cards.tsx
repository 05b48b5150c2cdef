import {
  earmarked,
  STANDING_MINIMUM,
  STANDING_PERIODS,
  STANDING_SENDS,
  sum,
  type Day,
  type Flow,
  type StandingTerms,
  type StandingTurn,
  type Wallet,
} from '@lepta/domain';
import {
  Card,
  DividedList,
  Hero,
  LabelValueRow,
  ListRow,
  SegmentedControl,
  Stack,
  Text,
  useFormat,
  useStrings,
  type IconName,
  type Tone,
} from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { standingStrings } from './strings';

export function GatheredHero({ wallet, nextOn }: { wallet: Wallet; nextOn: Day }): ReactNode {
  const t = useStrings(standingStrings);
  const { money } = useFormat();
  return (
    <Hero
      testID="gathered"
      label={t('gathered')}
      value={money(earmarked(wallet))}
      caption={t('next', { date: nextOn })}
    />
  );
}

export function ExpectedHero({ turns = [] }: { turns?: Flow[] }): ReactNode {
  const t = useStrings(standingStrings);
  const { money } = useFormat();
  const last = turns.at(-1);
  return (
    <Hero
      testID="expected"
      label={last ? t('expected', { date: last.date }) : t('forecast.title')}
      value={last ? money(sum(turns.map(({ amount }) => amount))) : '—'}
      caption={t('pitch')}
    />
  );
}

export function TermsCard({
  terms,
  onChange,
}: {
  terms: StandingTerms;
  onChange: (terms: StandingTerms) => void;
}): ReactNode {
  const t = useStrings(standingStrings);
  return (
    <Card gap={16}>
      <Stack gap={8}>
        <Text variant="label">{t('what')}</Text>
        <SegmentedControl
          label={t('what')}
          options={STANDING_SENDS.map((value) => ({ value, label: t(`sends.${value}`) }))}
          value={terms.sends}
          onChange={(sends) => onChange({ ...terms, sends })}
        />
        <Text variant="caption" color="faint">
          {t(`sendsHint.${terms.sends}`)}
        </Text>
      </Stack>
      <Stack gap={8}>
        <Text variant="label">{t('when')}</Text>
        <SegmentedControl
          label={t('when')}
          options={STANDING_PERIODS.map((value) => ({ value, label: t(`every.${value}`) }))}
          value={terms.every}
          onChange={(every) => onChange({ ...terms, every })}
        />
        <Text variant="caption" color="faint">
          {t('rules')}
        </Text>
      </Stack>
    </Card>
  );
}

export function ForecastCard({ turns }: { turns: Flow[] }): ReactNode {
  const t = useStrings(standingStrings);
  const { money, unmaskedMoney, day } = useFormat();
  return (
    <Card title={t('forecast.title')} gap={4} testID="forecast">
      {turns.some(({ amount }) => amount > 0) ? (
        <DividedList>
          {turns.map(({ date, amount }) => (
            <LabelValueRow
              key={date}
              label={day(date)}
              value={amount > 0 ? money(amount) : t('forecast.none')}
              color={amount > 0 ? undefined : 'faint'}
            />
          ))}
        </DividedList>
      ) : (
        <Text color="secondary">{t('forecast.empty')}</Text>
      )}
      <Text variant="caption" color="faint">
        {t('forecast.note', { minimum: unmaskedMoney(STANDING_MINIMUM) })}
      </Text>
    </Card>
  );
}

const LOOKS: Record<StandingTurn['outcome'], { icon: IconName; tone: Tone }> = {
  sent: { icon: 'arrow-top-right', tone: 'primary' },
  returned: { icon: 'undo-variant', tone: 'error' },
  'too-small': { icon: 'calendar-clock-outline', tone: 'neutral' },
  'cash-out': { icon: 'calendar-clock-outline', tone: 'neutral' },
};

export function TurnsCard({ turns }: { turns: StandingTurn[] }): ReactNode {
  const t = useStrings(standingStrings);
  const { money, day } = useFormat();
  const { navigate } = useNavigation();
  return (
    <Card title={t('history')} gap={4} testID="turns">
      <DividedList>
        {turns.map(({ date, amount, outcome, payoutId }) => (
          <ListRow
            key={date}
            {...LOOKS[outcome]}
            title={day(date)}
            caption={t(`outcome.${outcome === 'too-small' && amount === 0 ? 'nothing' : outcome}`)}
            value={amount > 0 ? money(amount) : '—'}
            onPress={payoutId ? () => navigate('History') : undefined}
          />
        ))}
      </DividedList>
    </Card>
  );
}
