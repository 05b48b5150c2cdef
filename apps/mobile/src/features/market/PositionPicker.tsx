import {
  isInstallmentDue,
  listingRefusal,
  MAX_POSITIONS_LISTED,
  shortCompanyName,
  sum,
  type Day,
  type Position,
} from '@lepta/domain';
import { Button, Checkbox, commonStrings, LabelValueRow, useFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { ListScreen } from '@/components';
import { portfolioStrings } from '@/features/portfolio/strings';
import { PriceForm } from './PriceForm';
import { sellStrings } from './sellStrings';
import { marketStrings } from './strings';
import { useLatest, useSelection } from './useSelection';

/** Chooses the positions to sell, and then hands them to the price form. */
export function PositionPicker({ today }: { today: Day }): ReactNode {
  const t = useStrings(sellStrings);
  const market = useStrings(marketStrings);
  const portfolio = useStrings(portfolioStrings);
  const common = useStrings(commonStrings);
  const { money, percent } = useFormat();
  const { list, chosen, full, toggle, toggleAll } = useSelection(today);
  // Kept apart from the list, which they leave the moment they are on sale.
  const [picked, setPicked] = useState<Position[]>([]);
  const pricing = useLatest(picked, list.data);
  const [price, setPrice] = useState<string>();

  function chooseAgain(typed: string): void {
    setPrice(typed);
    setPicked([]);
  }

  if (pricing.length > 0)
    return <PriceForm positions={pricing} today={today} initialPrice={price} onBack={chooseAgain} />;

  function renderPosition(position: Position): ReactNode {
    const { id, companyName, principalOutstanding, rating, rate } = position;
    const facts = [
      money(principalOutstanding),
      rating,
      percent(rate),
      common('shortMonths', { months: position.monthsLeft }),
    ];
    if (position.restructured) facts.push(portfolio('restructured'));
    const on = chosen.includes(position);
    return (
      <Checkbox
        label={shortCompanyName(companyName)}
        hint={isInstallmentDue(position, today) ? market('paused') : facts.join(' · ')}
        value={on}
        disabled={!on && (full || listingRefusal(position, today) !== null)}
        onChange={(value) => toggle(id, value)}
      />
    );
  }

  const any = !!list.data?.length;
  return (
    <ListScreen
      divided
      title={t('title')}
      subtitle={t('pick', { most: MAX_POSITIONS_LISTED })}
      list={list}
      renderItem={renderPosition}
      header={
        any && (
          <Button
            variant="tinted"
            title={t(full && chosen.length > 0 ? 'clear' : 'selectAll')}
            onPress={toggleAll}
          />
        )
      }
      empty={{ icon: 'tag-outline', title: t('nothing'), hint: t('nothingHint') }}
      footer={
        any && (
          <>
            <LabelValueRow
              label={t('positions', { count: chosen.length })}
              value={money(sum(chosen.map((each) => each.principalOutstanding)))}
            />
            <Button title={t('next')} disabled={chosen.length === 0} onPress={() => setPicked(chosen)} />
          </>
        )
      }
    />
  );
}
