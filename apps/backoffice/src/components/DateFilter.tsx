import type { DayRange } from '@lepta/client';
import { dateInput, problem } from '@lepta/domain';
import { defineStrings, useProblemText, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useUrlText } from '../hooks/useUrlState';
import { SearchField } from './SearchField';

const strings = defineStrings('desk.dateFilter', {
  ru: { from: 'С даты', to: 'По дату', pattern: 'ДД.ММ.ГГГГ', reversed: 'Раньше начала периода' },
  en: { from: 'From', to: 'To', pattern: 'DD.MM.YYYY', reversed: 'Before the first day' },
});

/** The days that the two `DateFilter`s keep in the address. */
export const useUrlDays = (): DayRange => ({
  from: dateInput.safeParse(useUrlText('from')[0]).data,
  to: dateInput.safeParse(useUrlText('to')[0]).data,
});

export function DateFilter({ name }: { name: keyof DayRange }): ReactNode {
  const t = useStrings(strings);
  const problemText = useProblemText();
  const [text, setText] = useUrlText(name);
  const days = useUrlDays();

  function error(): string | undefined {
    if (text !== '' && !days[name]) return problemText(problem('date'));
    return name === 'to' && days.from && days.to && days.to < days.from ? t('reversed') : undefined;
  }

  return (
    <SearchField
      icon="calendar-outline"
      label={t(name)}
      placeholder={t('pattern')}
      value={text}
      onChange={setText}
      error={error()}
    />
  );
}
