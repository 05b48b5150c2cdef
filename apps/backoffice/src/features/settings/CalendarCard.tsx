import {
  BUILT_IN_CALENDAR,
  checkCalendarYear,
  daysOfYear,
  exceptionsIn,
  isWorkingDay,
  isYearKnown,
  yearOf,
  type Day,
  type WorkingCalendar,
} from '@lepta/domain';
import {
  Banner,
  Button,
  Card,
  commonStrings,
  FailureBanner,
  Row,
  SegmentedControl,
  Stack,
  Text,
  useFormat,
  useStrings,
} from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { CommandButton } from '../../components';
import { useStaff, useToday, useUrlChoice } from '../../hooks';
import { calendarStrings } from './calendarStrings';
import { YearGrid } from './YearGrid';

function ChangedDays({ title, days }: { title: string; days: Day[] }): ReactNode {
  const format = useFormat();
  if (days.length === 0) return null;
  return (
    <Stack gap={0}>
      <Text variant="label">{title}</Text>
      <Text>{days.map(format.day).join(', ')}</Text>
    </Stack>
  );
}

export function CalendarCard({ saved }: { saved: WorkingCalendar | null }): ReactNode {
  const calendar = saved ?? BUILT_IN_CALENDAR;
  const t = useStrings(calendarStrings);
  const common = useStrings(commonStrings);
  const today = useToday();
  const mayEdit = useStaff().mayCall('saveCalendarYear');
  const years = [yearOf(today), yearOf(today) + 1].map(String);
  const [chosen, choose] = useUrlChoice('year', years);
  const year = Number(chosen ?? yearOf(today));

  // Only the days that were pressed, so that a colleague's change to another day shows through.
  const [wanted, setWanted] = useState<Record<Day, boolean>>({});
  const isEditable = (date: Day): boolean => mayEdit && date > today;
  const isWorking = (date: Day): boolean =>
    (isEditable(date) ? wanted[date] : undefined) ?? isWorkingDay(date, calendar);
  const discard = (): void =>
    setWanted(Object.fromEntries(Object.entries(wanted).filter(([date]) => yearOf(date) !== year)));

  const changed = daysOfYear(year).filter((date) => isWorking(date) !== isWorkingDay(date, calendar));
  const entered = { year, ...exceptionsIn(year, isWorking) };
  const refusal = checkCalendarYear(calendar, entered, today);
  const known = isYearKnown(calendar, year);

  const options = years.map((value) => ({ value, label: value }));
  return (
    <Card
      gap={16}
      title={t('title')}
      subtitle={t('subtitle')}
      action={<SegmentedControl label={t('year')} options={options} value={String(year)} onChange={choose} />}
    >
      {!known && <Banner tone="warning" message={t('unknown', { year })} />}
      <Row wrap>
        <Text color="secondary" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 240 }}>
          {t(mayEdit ? 'howTo' : 'readOnly')}
        </Text>
        {changed.length > 0 && <Button variant="ghost" size="sm" title={t('discard')} onPress={discard} />}
        <CommandButton
          command="saveCalendarYear"
          size="sm"
          title={t('save', { year })}
          disabled={refusal !== null || (known && changed.length === 0)}
          message={t('message')}
          restsOn={entered}
          seen={{ years: saved?.years ?? null }}
          confirmTitle={common('save')}
          input={() => entered}
          done={t('done')}
          onDone={discard}
        >
          {() => (
            <>
              <ChangedDays title={t('becomeOff')} days={changed.filter((date) => !isWorking(date))} />
              <ChangedDays title={t('becomeWorking')} days={changed.filter(isWorking)} />
            </>
          )}
        </CommandButton>
      </Row>
      <FailureBanner error={refusal} />
      <YearGrid
        year={year}
        changed={changed}
        isWorking={isWorking}
        isEditable={isEditable}
        onToggle={(date) => setWanted({ ...wanted, [date]: !isWorking(date) })}
      />
    </Card>
  );
}
