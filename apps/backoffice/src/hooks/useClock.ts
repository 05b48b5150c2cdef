import { moscowDay, SECOND, type Day, type Instant } from '@lepta/domain';
import { createContext, use, useEffect, useReducer } from 'react';

export const ClockContext = createContext<() => Instant>(Date.now);

const TICK = 30 * SECOND;

/** It ticks, since a desk stays open all day, and a job that has stalled sends no update. */
export function useNow(): Instant {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK);
    return () => clearInterval(timer);
  }, []);
  return use(ClockContext)();
}

export const useToday = (): Day => moscowDay(useNow());
