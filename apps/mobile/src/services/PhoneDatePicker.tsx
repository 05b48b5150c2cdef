import type { Day } from '@lepta/domain';
import { Button, commonStrings, Sheet, useLanguage, useStrings } from '@lepta/ui';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from './services';

// The picker works in UTC, so that the device's time zone cannot move a day.
const noonOf = (day: Day): Date => new Date(`${day}T12:00:00Z`);
const dayOf = (date: Date): Day => date.toISOString().slice(0, 10);

/** Android's dialog, or the iOS wheels in a sheet. */
export function PhoneDatePicker({ title, initial, latest, onPick, onDismiss }: DatePickerProps): ReactNode {
  const t = useStrings(commonStrings);
  const language = useLanguage();
  const [day, setDay] = useState(initial);
  const picker = { value: noonOf(day), maximumDate: noonOf(latest), timeZoneName: 'UTC' };

  if (Platform.OS === 'android')
    return (
      <DateTimePicker {...picker} onValueChange={(_, date) => onPick(dayOf(date))} onDismiss={onDismiss} />
    );
  return (
    <Sheet
      visible
      title={title}
      onClose={onDismiss}
      footer={<Button title={t('done')} onPress={() => onPick(day)} />}
    >
      <DateTimePicker
        {...picker}
        display="spinner"
        locale={language}
        style={{ alignSelf: 'center' }}
        onValueChange={(_, date) => setDay(dayOf(date))}
      />
    </Sheet>
  );
}
