import type { Day } from '@lepta/domain';
import { Button, commonStrings, Sheet, useLanguage, useStrings } from '@lepta/ui';
import DateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from './services';

// The picker works in UTC, so that the device's time zone cannot move a day.
const noonOf = (day: Day): Date => new Date(`${day}T12:00:00Z`);
const dayOf = (date: Date): Day => date.toISOString().slice(0, 10);

/** Given only a maximum, Android's dialog takes 1970 for the minimum. */
const EARLIEST: Day = '1900-01-01';

const showing = (
  day: Day,
  latest: Day,
): Pick<AndroidNativeProps, 'value' | 'minimumDate' | 'maximumDate' | 'timeZoneName'> => ({
  value: noonOf(day),
  minimumDate: noonOf(EARLIEST),
  maximumDate: noonOf(latest),
  timeZoneName: 'UTC',
});

/** Opened once. The library's component opens it again, on the first date, whenever a callback changes. */
function AndroidDialog({ initial, latest, onPick, onDismiss }: DatePickerProps): ReactNode {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...showing(initial, latest),
      onValueChange: (_, date) => onPick(dayOf(date)),
      onDismiss,
    }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

function IosWheels({ title, initial, latest, onPick, onDismiss }: DatePickerProps): ReactNode {
  const t = useStrings(commonStrings);
  const language = useLanguage();
  const [day, setDay] = useState(initial);
  return (
    <Sheet
      visible
      title={title}
      onClose={onDismiss}
      footer={<Button title={t('done')} onPress={() => onPick(day)} />}
    >
      <DateTimePicker
        {...showing(day, latest)}
        display="spinner"
        locale={language}
        style={{ alignSelf: 'center' }}
        onValueChange={(_, date) => setDay(dayOf(date))}
      />
    </Sheet>
  );
}

export const PhoneDatePicker = Platform.OS === 'android' ? AndroidDialog : IosWheels;
