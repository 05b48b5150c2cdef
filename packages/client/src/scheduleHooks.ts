import type { Position, ScheduledPosition, StoredSchedule } from '@lepta/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { scheduleUnder, type OnSchedule } from './queries';
import { useDocuments } from './readHooks';

type Read<Data> = Pick<UseQueryResult<Data>, 'data' | 'isError' | 'isPaused'> & { refetch(): unknown };

export function useSchedules(claims: readonly OnSchedule[]): Read<StoredSchedule[]> {
  const distinct = new Map(claims.map(scheduleUnder).map((spec) => [spec.id, spec]));
  const { found, ...read } = useDocuments([...distinct.values()]);
  return { ...read, data: found.length === distinct.size ? found : undefined };
}

/** The schedule that a position or an offer stands on. */
export function useScheduleUnder(claim: OnSchedule): Read<StoredSchedule> {
  const read = useSchedules([claim]);
  return { ...read, data: read.data?.[0] };
}

export function useScheduledPositions(positions: readonly Position[]): Read<ScheduledPosition[]> {
  const { data: schedules, ...read } = useSchedules(positions);
  const data = useMemo(
    () =>
      schedules?.flatMap((schedule) =>
        positions
          .filter((position) => scheduleUnder(position).id === schedule.id)
          .map((position) => ({ position, schedule })),
      ),
    [positions, schedules],
  );
  return { ...read, data };
}
