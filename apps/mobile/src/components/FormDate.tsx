import { dateInput, type Day } from '@lepta/domain';
import { type Bound, IconButton, TextField, useField, useFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useToday } from '@/hooks/useNow';
import { useServices } from '@/runtime';
import { shellStrings } from './strings';

interface FormDateProps<Values extends FieldValues> extends Bound<Values> {
  label: string;
  /** Where the calendar opens while the field holds no date. */
  likely?: Day;
}

/** A date that is typed, or picked up to today from the device's calendar. */
export function FormDate<Values extends FieldValues>({
  label,
  likely,
  ...bound
}: FormDateProps<Values>): ReactNode {
  const t = useStrings(shellStrings);
  const { numericDay } = useFormat();
  const { DatePicker } = useServices();
  const today = useToday();
  const { ref, value, onChange, onBlur, error } = useField(bound);
  const [picking, setPicking] = useState(false);
  return (
    <>
      <TextField
        ref={ref}
        label={label}
        placeholder={t('date.pattern')}
        inputMode="decimal"
        autoComplete="off"
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={error}
        suffix={
          <IconButton plain icon="calendar-outline" label={t('date.pick')} onPress={() => setPicking(true)} />
        }
      />
      {picking && (
        <DatePicker
          title={label}
          initial={dateInput.safeParse(value).data ?? likely ?? today}
          latest={today}
          onDismiss={() => setPicking(false)}
          onPick={(day) => {
            setPicking(false);
            onChange(numericDay(day));
          }}
        />
      )}
    </>
  );
}
