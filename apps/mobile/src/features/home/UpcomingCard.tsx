import { daysBetween } from '@lepta/domain';
import { Amount, Card, DividedList, ListRow, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import type { Portfolio } from '@/features/portfolio/usePortfolio';
import { homeStrings } from './strings';

const DAYS_SHOWN = 3;

export function UpcomingCard({ totals: { expected = {} }, today }: Portfolio): ReactNode {
  const t = useStrings(homeStrings);
  const { day } = useFormat();
  const upcoming = Object.entries(expected)
    .filter(([date, amount]) => date >= today && amount > 0)
    .sort(([one], [other]) => daysBetween(other, one))
    .slice(0, DAYS_SHOWN);
  if (upcoming.length === 0) return null;
  return (
    <Card testID="upcoming" title={t('upcoming')} subtitle={t('upcomingHint')} gap={4}>
      <DividedList>
        {upcoming.map(([date, amount]) => (
          <ListRow
            key={date}
            icon="calendar-clock-outline"
            title={day(date)}
            caption={date === today ? t('today') : t('inDays', { count: daysBetween(today, date) })}
            value={<Amount value={amount} />}
          />
        ))}
      </DividedList>
    </Card>
  );
}
