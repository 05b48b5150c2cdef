import { SECOND } from '@lepta/domain';
import { useEffect, useState } from 'react';

const secondsUntil = (end: number): number => Math.max(0, Math.ceil((end - Date.now()) / SECOND));

/** It reads the device's clock, since timers stop while the user is away in their messages. */
export function useCountdown(end: number): number {
  const [left, setLeft] = useState(() => secondsUntil(end));
  useEffect(() => {
    const timer = setInterval(() => setLeft(secondsUntil(end)), SECOND / 2);
    return () => clearInterval(timer);
  }, [end]);
  return left;
}
