import { useStore } from 'zustand';
import { useRuntime, useSaved } from '../../runtime';

export function useLocked(): boolean {
  const proven = useStore(useRuntime().lock.presence, (presence) => presence === 'proven');
  return useSaved((state) => state.lockOnReturn) && !proven;
}
