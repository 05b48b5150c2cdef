import type { LoanState } from '@lepta/domain';
import { Card, ChoiceChips, StateCard, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { InstallmentList } from '@/features/myLoan/InstallmentList';
import { scheduleStrings } from './strings';

/** One of the schedules that have been replaced, at first the latest. */
export function EarlierScheduleCard({ state }: { state: LoanState }): ReactNode {
  const t = useStrings(scheduleStrings);
  const { earlierSchedules } = state;
  const latest = earlierSchedules.length - 1;
  const [picked, setPicked] = useState<number | null>(null);
  // A reversed payment can take the picked schedule away.
  const index = Math.min(picked ?? latest, latest);
  const schedule = earlierSchedules[index];
  if (!schedule)
    return <StateCard icon="calendar-multiple" title={t('earlier.empty')} hint={t('earlier.emptyHint')} />;

  const replacement = earlierSchedules[index + 1] ?? state.schedule;
  const options = earlierSchedules.map((_, value) => ({
    value,
    label: t('earlier.number', { number: value + 1 }),
  }));
  return (
    <>
      {latest > 0 && (
        <ChoiceChips scroll label={t('earlier.title')} options={options} value={index} onChange={setPicked} />
      )}
      <Card
        gap={4}
        title={t(`earlier.cause.${schedule.plan.cause}`)}
        subtitle={t('earlier.inForce', { from: schedule.plan.from, to: replacement.plan.from })}
      >
        <InstallmentList installments={schedule.installments} />
      </Card>
    </>
  );
}
