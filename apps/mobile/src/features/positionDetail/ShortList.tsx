import { Button, DividedList, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { positionStrings } from './strings';

const SHOWN_AT_FIRST = 4;

interface ShortListProps<Item> {
  items: readonly Item[];
  children: (item: Item, index: number) => ReactNode;
}

/** The first few rows of a card, and a button for the rest. */
export function ShortList<Item>({ items, children }: ShortListProps<Item>): ReactNode {
  const t = useStrings(positionStrings);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <>
      <DividedList>{items.slice(0, shown).map(children)}</DividedList>
      {items.length > shown && (
        <Button
          variant="ghost"
          size="sm"
          title={t('receipts.showAll', { total: items.length })}
          onPress={() => setShown(Infinity)}
        />
      )}
    </>
  );
}
