import { IconButton } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { useServices } from '../runtime';
import type { DatePickerProps } from '../services/services';

/** Opens the device's calendar. It suits the `suffix` of a field where a date can also be typed. */
export function DatePickerButton({ onPick, ...picker }: Omit<DatePickerProps, 'onDismiss'>): ReactNode {
  const { DatePicker } = useServices();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton plain icon="calendar-outline" label={picker.title} onPress={() => setOpen(true)} />
      {open && (
        <DatePicker
          {...picker}
          onDismiss={() => setOpen(false)}
          onPick={(day) => {
            setOpen(false);
            onPick(day);
          }}
        />
      )}
    </>
  );
}
