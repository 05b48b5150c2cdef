import { PRESET_NAMES, PRESETS } from '@lepta/domain';
import {
  Card,
  checkable,
  ChoiceChips,
  DividedList,
  ListRow,
  RadioMark,
  Stack,
  Touchable,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { autoInvestStrings } from '@/features/autoInvest/strings';
import { LoanFilters } from '@/features/loans/LoanFilters';
import { basketStrings } from './strings';
import type { BasketForm } from './useBasketForm';

const PRICES = [100, 102, 105];

export function ChoiceCards({ strategy, filter, maxPrice, choose }: BasketForm): ReactNode {
  const t = useStrings(basketStrings);
  const autoInvest = useStrings(autoInvestStrings);
  const { percent } = useFormat();
  const presets = PRESET_NAMES.map((name) => {
    const { ratings, ...bounds } = PRESETS[name];
    const caption = t('strategy.bounds', { ...bounds, ratings: `${ratings[0]}–${ratings.at(-1)}` });
    return { name, title: autoInvest(`presets.${name}.name`), caption };
  });
  const own = { name: 'filters', title: t('strategy.filters'), caption: t('strategy.filtersHint') } as const;
  return (
    <>
      <Card gap={4} title={t('strategy.title')} subtitle={t('strategy.hint')}>
        <Stack role="radiogroup" aria-label={t('strategy.title')}>
          <DividedList>
            {[...presets, own].map(({ name, ...words }) => (
              <Touchable
                key={name}
                {...checkable('radio', name === strategy, () => choose({ strategy: name }))}
              >
                <ListRow {...words} leading={<RadioMark chosen={name === strategy} />} />
              </Touchable>
            ))}
          </DividedList>
        </Stack>
        {strategy === 'filters' && (
          <LoanFilters filter={filter} onChange={(chosen) => choose({ filter: chosen })} />
        )}
      </Card>
      <Card gap={4} title={t('price.title')} subtitle={t('price.hint')}>
        <ChoiceChips
          label={t('price.title')}
          options={PRICES.map((value) => ({ value, label: percent(value) }))}
          value={maxPrice}
          onChange={(chosen) => choose({ maxPrice: chosen })}
        />
      </Card>
    </>
  );
}
