import { proceedsOf, salesOf, totalOfSales, type Position } from '@lepta/domain';
import { Amount, Card, DividedList, LabelValueRow, ListRow, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { ShortList } from './ShortList';
import { positionStrings } from './strings';

/** All that a position's sales brought and, if there were several, each day's, latest first. */
export function SalesCard({ position }: { position: Position }): ReactNode {
  const t = useStrings(positionStrings);
  const { money, day } = useFormat();
  const sales = [...salesOf(position)].reverse();
  const [latest, earlier] = sales;
  if (!latest) return null;
  const total = totalOfSales(sales);
  return (
    <Card testID="position-sales" title={t(position.partSales ? 'sale.inParts' : 'sale.title')} gap={4}>
      <DividedList>
        {!earlier && <LabelValueRow label={t('purchase.date')} value={day(latest.date)} />}
        <LabelValueRow label={t('sale.principal')} value={money(total.principal)} />
        <LabelValueRow label={t('sale.price')} value={money(total.price)} />
        <LabelValueRow label={t('sale.interest')} value={money(total.interest)} />
        {total.fee > 0 && <LabelValueRow label={t('sale.fee')} value={money(-total.fee)} />}
        <LabelValueRow strong label={t('sale.proceeds')} value={money(proceedsOf(total))} />
      </DividedList>
      {earlier && (
        <ShortList items={sales}>
          {(sale, index) => (
            <ListRow
              key={index}
              title={day(sale.date)}
              caption={t('sale.part', { principal: money(sale.principal), price: money(sale.price) })}
              value={<Amount signed value={proceedsOf(sale)} />}
            />
          )}
        </ShortList>
      )}
    </Card>
  );
}
