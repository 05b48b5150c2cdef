import { useStore } from 'zustand';
import { useSaved } from '@/runtime';
import { useLock } from './lock';

export function useLocked(): boolean {
  const proven = useStore(useLock().presence, (presence) => presence === 'proven');
  return useSaved((state) => state.lockOnReturn) && !proven;
}
