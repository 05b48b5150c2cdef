import { DAYS_AT_FULL_VALUE, DAYS_FOR_A_RATE, type ActualReturn } from '@lepta/domain';
import { GlossaryButton, Hero, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { portfolioStrings } from '@/features/portfolio/strings';
import { useActualFigure } from '@/features/portfolio/useActualFigure';
import { returnsStrings } from './strings';

function Explanation(): ReactNode {
  const t = useStrings(returnsStrings);
  const portfolio = useStrings(portfolioStrings);
  const limits = { days: DAYS_AT_FULL_VALUE, least: DAYS_FOR_A_RATE };
  return (
    <GlossaryButton
      title={portfolio('explain.title')}
      terms={[
        [portfolio('actual.rate'), portfolio('explain.actual', limits)],
        [portfolio('rate'), portfolio('explain.rate')],
        [t('value.title'), t('explain.value')],
        [t('explain.unlike'), t('explain.unlikeText')],
      ]}
    />
  );
}

export function ReturnHero({ actual }: { actual: ActualReturn }): ReactNode {
  const t = useStrings(returnsStrings);
  const { signedMoney } = useFormat();
  const { from, gain, rate } = actual;
  return (
    <Hero
      {...useActualFigure(actual)}
      testID="return-figure"
      tone={gain < 0 ? 'warning' : undefined}
      caption={rate === null ? t('since', { from }) : t('perYear')}
      action={<Explanation />}
    >
      {rate === null ? (
        <Text variant="caption" color="secondary">
          {t('tooShort', { days: DAYS_FOR_A_RATE })}
        </Text>
      ) : (
        <Text weight="medium">{t('gainSince', { gain: signedMoney(gain), from })}</Text>
      )}
    </Hero>
  );
}
