import './calendar.css';
import { addDays, daysOfYear, monthOf, type Day } from '@lepta/domain';
import { useFormat, useStrings } from '@lepta/ui';
import { useState, type KeyboardEvent, type ReactNode } from 'react';
import { calendarStrings } from './calendarStrings';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1, ArrowUp: -7, ArrowDown: 7 };

/** From 1, for Monday. */
const weekdayOf = (date: Day): number => new Date(date).getUTCDay() || 7;

function moveFrom(date: Day, event: KeyboardEvent): void {
  const step = STEPS[event.key];
  if (!step) return;
  event.preventDefault();
  document.getElementById(`day-${addDays(date, step)}`)?.focus();
}

interface YearGridProps {
  year: number;
  changed: readonly Day[];
  isWorking(date: Day): boolean;
  isEditable(date: Day): boolean;
  onToggle(date: Day): void;
}

/** Twelve months of days to switch. It is one tab stop, and the arrow keys move within it. */
export function YearGrid({ year, changed, isWorking, isEditable, onToggle }: YearGridProps): ReactNode {
  const t = useStrings(calendarStrings);
  const format = useFormat();
  const [focused, setFocused] = useState<Day | null>(null);
  const days = daysOfYear(year);
  const editable = days.filter(isEditable);
  const tabStop = editable.find((date) => date === focused) ?? editable[0];

  const dayButton = (date: Day): ReactNode => (
    <button
      key={date}
      id={`day-${date}`}
      type="button"
      aria-label={t('dayOff', { date: format.longDay(date) })}
      aria-pressed={!isWorking(date)}
      className={changed.includes(date) ? 'day changed' : 'day'}
      style={{ gridColumn: weekdayOf(date) }}
      disabled={!isEditable(date)}
      tabIndex={date === tabStop ? 0 : -1}
      onFocus={() => setFocused(date)}
      onKeyDown={(event) => moveFrom(date, event)}
      onClick={() => onToggle(date)}
    >
      {Number(date.slice(8))}
    </button>
  );

  return (
    <div className="year">
      {[...new Set(days.map(monthOf))].map((month) => (
        <div key={month} role="group" aria-label={format.month(month)} className="month">
          <h3>{format.month(month)}</h3>
          {t('weekdays')
            .split(' ')
            .map((name) => (
              <span key={name} aria-hidden>
                {name}
              </span>
            ))}
          {days.filter((date) => monthOf(date) === month).map(dayButton)}
        </div>
      ))}
    </div>
  );
}
