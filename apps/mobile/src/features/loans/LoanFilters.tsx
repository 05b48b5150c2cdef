import type { LoanFilter } from '@lepta/domain';
import { Chip, Row, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { LoanFilterSheet } from './LoanFilterSheet';
import { loansStrings } from './strings';

interface LoanFiltersProps {
  filter: LoanFilter;
  onChange: (filter: LoanFilter) => void;
}

/** A chip for each filter, which shows its value once it has one. */
export function LoanFilters({ filter, onChange }: LoanFiltersProps): ReactNode {
  const t = useStrings(loansStrings);
  const [editing, setEditing] = useState(false);
  const { ratings, minRate, maxRate, maxTermMonths } = filter;
  const from = minRate === null ? '' : t('filters.from', { rate: minRate });
  const to = maxRate === null ? '' : t('filters.to', { rate: maxRate });
  const chips = [
    { name: t('filters.rating'), chosen: ratings.join(', ') },
    { name: t('filters.rate'), chosen: `${from} ${to}`.trim() },
    { name: t('filters.term'), chosen: maxTermMonths ? t('filters.upTo', { months: maxTermMonths }) : '' },
  ];

  function apply(chosen: LoanFilter): void {
    setEditing(false);
    onChange(chosen);
  }

  return (
    <Row wrap gap={4}>
      {chips.map(({ name, chosen }, index) => (
        <Chip
          key={name}
          icon={index === 0 ? 'tune-variant' : undefined}
          label={chosen || name}
          selected={!!chosen}
          onPress={() => setEditing(true)}
        />
      ))}
      {editing && <LoanFilterSheet filter={filter} onApply={apply} onClose={() => setEditing(false)} />}
    </Row>
  );
}
