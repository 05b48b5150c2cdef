import { dateInput, USUAL_PERIODS, usualPeriods, type Period } from '@lepta/domain';
import { Button, Chip, Row, Sheet, useFormat, useStrings, useZodForm } from '@lepta/ui';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormDate } from '@/components';
import { useToday } from '@/hooks';
import { historyStrings } from './strings';

const datesInput = z.object({ from: dateInput, to: dateInput });

interface PeriodSheetProps {
  title: string;
  initial?: Period | null;
  onPick: (period: Period) => void;
  onClose: () => void;
  /** Further chips, before the usual periods. */
  children?: ReactNode;
}

/** Takes a usual period or any two dates. It is mounted while open. */
export function PeriodSheet({ title, initial, onPick, onClose, children }: PeriodSheetProps): ReactNode {
  const t = useStrings(historyStrings);
  const { numericDay } = useFormat();
  const today = useToday();
  const usual = usualPeriods(today);
  const shown = initial ?? usual.thisMonth;
  const form = useZodForm(datesInput, { from: numericDay(shown.from), to: numericDay(shown.to) });
  const submit = form.handleSubmit((period) =>
    period.from <= period.to
      ? onPick(period)
      : form.setError('to', { type: 'manual', message: t('period.reversed') }),
  );

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button title={t('period.apply')} onPress={submit} />}
    >
      <Row wrap style={{ rowGap: 0 }}>
        {children}
        {USUAL_PERIODS.map((name) => (
          <Chip key={name} label={t(`period.${name}`)} onPress={() => onPick(usual[name])} />
        ))}
      </Row>
      {datesInput.keyof().options.map((name) => (
        <FormDate key={name} control={form.control} name={name} label={t(`period.${name}`)} />
      ))}
    </Sheet>
  );
}
