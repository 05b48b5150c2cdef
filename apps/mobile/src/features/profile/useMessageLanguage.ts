import { useConnection } from '@lepta/client';
import { useLanguage } from '@lepta/ui';
import { useEffect, useEffectEvent } from 'react';
import { usePreferences } from '@/hooks';

/**
 * Has e-mail and SMS come in the app's language. It does not answer a change made on another device, or two
 * devices would overwrite each other for ever.
 */
export function useMessageLanguage(): void {
  const language = useLanguage();
  const [preferences, change] = usePreferences();
  const ready = useConnection() === 'online' && preferences !== undefined;
  const align = useEffectEvent(() => {
    if ((preferences?.language ?? 'ru') !== language) change({ language });
  });
  useEffect(() => {
    if (ready) align();
  }, [ready, language]);
}
