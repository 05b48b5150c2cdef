import { useStore } from 'zustand';
import { useSaved } from '@/runtime';
import { useLock } from './lock';

export function useLocked(): boolean {
  const left = useStore(useLock().presence, (presence) => presence === 'away' || presence === 'back');
  return useSaved((state) => state.lockOnReturn) && left;
}
