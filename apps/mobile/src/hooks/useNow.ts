import { MINUTE, moscowDay, SECOND, type Day, type Instant } from '@lepta/domain';
import { useEffect, useState } from 'react';
import { useServices } from '@/runtime';

/** The time, renewed when it has moved by a minute, which it may do at a jump. */
export function useNow(): Instant {
  const { clock } = useServices();
  const [now, setNow] = useState(clock);
  useEffect(() => {
    const timer = setInterval(() => Math.abs(clock() - now) >= MINUTE && setNow(clock()), SECOND);
    return () => clearInterval(timer);
  }, [clock, now]);
  return now;
}

export const useToday = (): Day => moscowDay(useNow());
