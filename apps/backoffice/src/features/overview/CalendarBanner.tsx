import { useDocument, workingDays } from '@lepta/client';
import { BUILT_IN_CALENDAR, missingYear } from '@lepta/domain';
import { Banner, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Link } from '../../components';
import { useStaff, useToday } from '../../hooks';
import { overviewStrings } from './strings';

export function CalendarBanner(): ReactNode {
  const t = useStrings(overviewStrings);
  const today = useToday();
  const mayEnter = useStaff().mayCall('saveCalendarYear');
  const entered = useDocument(workingDays()).data;
  const year = entered === undefined ? null : missingYear(entered ?? BUILT_IN_CALENDAR, today);
  if (year === null) return null;
  return (
    <Banner
      tone="warning"
      icon="calendar-alert"
      title={t('calendar.title', { year })}
      message={t('calendar.message')}
    >
      {mayEnter && <Link to={['Settings', { year: String(year) }]}>{t('calendar.enter')}</Link>}
    </Banner>
  );
}
