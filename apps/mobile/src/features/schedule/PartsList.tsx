import type { Kopecks } from '@lepta/domain';
import { DividedList, LabelValueRow, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { scheduleStrings } from './strings';

const PARTS = ['early', 'due', 'principal', 'interest', 'charge', 'waiting', 'returned', 'covered'] as const;

export type Parts = Partial<Record<(typeof PARTS)[number], Kopecks>>;

/** What a sum is made of. A part of nothing is left out, and `covered` is taken off. */
export function PartsList(parts: Parts): ReactNode {
  const t = useStrings(scheduleStrings);
  const { money } = useFormat();
  return (
    <DividedList>
      {PARTS.map((part) => {
        const amount = parts[part] ?? 0;
        const value = money(part === 'covered' ? -amount : amount);
        return amount > 0 && <LabelValueRow key={part} label={t(`part.${part}`)} value={value} />;
      })}
    </DividedList>
  );
}
