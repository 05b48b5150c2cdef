import type { Position, ScheduledPosition, StoredSchedule } from '@lepta/domain';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useClient } from './ClientProvider';
import { documentQuery } from './documentQuery';
import { scheduleUnder, type OnSchedule } from './queries';

type Read<Data> = Pick<UseQueryResult<Data>, 'data' | 'isError' | 'isPaused'> & { refetch(): unknown };

function together(reads: UseQueryResult<StoredSchedule | null>[]): Read<StoredSchedule[]> {
  const missing = reads.filter(({ data }) => !data);
  return {
    data: missing.length === 0 ? reads.flatMap(({ data }) => data ?? []) : undefined,
    isError: missing.some(({ isPending }) => !isPending),
    isPaused: missing.some(({ isPaused }) => isPaused),
    refetch: () => Promise.all(missing.map((read) => read.refetch())),
  };
}

export function useSchedules(claims: readonly OnSchedule[]): Read<StoredSchedule[]> {
  const { firestore } = useClient();
  const distinct = new Map(claims.map(scheduleUnder).map((spec) => [spec.id, spec]));
  return useQueries({
    queries: [...distinct.values()].map((spec) => documentQuery(firestore, spec)),
    combine: together,
  });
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
