import { daysBetween, payByDay, upcomingReceipts, type Day } from '@lepta/domain';
import { Amount, Card, DividedList, ListRow, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { portfolioStrings } from '@/features/portfolio/strings';
import type { Portfolio } from '@/features/portfolio/usePortfolio';
import { homeStrings } from './strings';

const DAYS_SHOWN = 3;

export function UpcomingCard({ totals, today, calendar }: Portfolio): ReactNode {
  const t = useStrings(homeStrings);
  const portfolio = useStrings(portfolioStrings);
  const { day } = useFormat();
  const upcoming = upcomingReceipts(totals, today, calendar).slice(0, DAYS_SHOWN);
  if (upcoming.length === 0) return null;

  function when(dueDate: Day): string {
    const payBy = payByDay(dueDate, calendar);
    if (payBy !== dueDate) return portfolio('dayOff', { payBy });
    return dueDate === today ? t('today') : t('inDays', { count: daysBetween(today, dueDate) });
  }

  return (
    <Card testID="upcoming" title={t('upcoming')} subtitle={t('upcomingHint')} gap={4}>
      <DividedList>
        {upcoming.map(({ date, amount }) => (
          <ListRow
            key={date}
            icon="calendar-clock-outline"
            title={day(date)}
            caption={when(date)}
            value={<Amount value={amount} />}
          />
        ))}
      </DividedList>
    </Card>
  );
}
