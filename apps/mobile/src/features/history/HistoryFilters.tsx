import { HISTORY_KINDS, type HistoryFilter, type HistoryKind, type Period } from '@lepta/domain';
import { Chip, ChoiceChips, Row, Stack, useFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { PeriodSheet } from './PeriodSheet';
import { historyStrings } from './strings';

const KINDS = Object.keys(HISTORY_KINDS) as HistoryKind[];

interface HistoryFiltersProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilters({ filter: { kind, period }, onChange }: HistoryFiltersProps): ReactNode {
  const t = useStrings(historyStrings);
  const { numericDay } = useFormat();
  const [picking, setPicking] = useState(false);

  function pick(picked: Period | null): void {
    setPicking(false);
    onChange({ kind, period: picked });
  }

  return (
    <Stack gap={0}>
      <Row>
        <Chip
          icon="calendar-range-outline"
          label={period ? `${numericDay(period.from)} – ${numericDay(period.to)}` : t('period.allTime')}
          selected={period !== null}
          onPress={() => setPicking(true)}
        />
      </Row>
      <ChoiceChips
        scroll
        label={t('kindLabel')}
        options={KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
        value={kind}
        onChange={(picked) => onChange({ kind: picked, period })}
      />
      {picking && (
        <PeriodSheet
          title={t('period.title')}
          initial={period}
          onPick={pick}
          onClose={() => setPicking(false)}
        >
          <Chip label={t('period.allTime')} onPress={() => pick(null)} />
        </PeriodSheet>
      )}
    </Stack>
  );
}
