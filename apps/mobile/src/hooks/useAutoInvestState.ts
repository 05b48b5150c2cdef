import { autoInvestSettingsOf, useDocument } from '@lepta/client';
import { useMe } from './useMe';

/** It is `paused` while a cash-out keeps it off, null if it was never set up, and undefined until that is known. */
export function useAutoInvestState(): 'on' | 'off' | 'paused' | null | undefined {
  const settings = useDocument(autoInvestSettingsOf(useMe().id)).data;
  if (!settings) return settings;
  if (settings.enabled) return 'on';
  return settings.paused ? 'paused' : 'off';
}
