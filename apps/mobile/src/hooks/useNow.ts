import { MINUTE, SECOND, type Instant } from '@lepta/domain';
import { useEffect, useState } from 'react';
import { useServices } from '../runtime';

/** The time, renewed when it has moved by `step`, which it may do at a jump. */
export function useNow(step: number = MINUTE): Instant {
  const { clock } = useServices();
  const [now, setNow] = useState(clock);
  useEffect(() => {
    const timer = setInterval(() => Math.abs(clock() - now) >= step && setNow(clock()), SECOND);
    return () => clearInterval(timer);
  }, [clock, now, step]);
  return now;
}
