import { SECOND } from '@lepta/domain';
import { useEffect, useState } from 'react';

/** The seconds left since mounting. It reads the clock, since timers stop while the user is away in their messages. */
export function useCountdown(seconds: number): number {
  const [left, setLeft] = useState(seconds);
  useEffect(() => {
    const end = Date.now() + seconds * SECOND;
    const timer = setInterval(() => setLeft(Math.max(0, Math.ceil((end - Date.now()) / SECOND))), SECOND / 2);
    return () => clearInterval(timer);
  }, [seconds]);
  return left;
}
