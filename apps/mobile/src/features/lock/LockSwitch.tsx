import { SwitchRow, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useRuntime, useSaved } from '@/runtime';
import { useLock } from './lock';
import { lockStrings } from './strings';

/** Switching the lock either way takes the same proof as opening it. */
export function LockSwitch(): ReactNode {
  const t = useStrings(lockStrings);
  const { saved, services } = useRuntime();
  const lock = useLock();
  const value = useSaved((state) => state.lockOnReturn);
  const [available, setAvailable] = useState(true);
  const hint = Platform.OS === 'android' ? `${t('hint')}. ${t('noScreenshots')}` : t('hint');

  async function change(lockOnReturn: boolean): Promise<void> {
    const isSetUp = await services.biometrics.isSetUp();
    setAvailable(isSetUp);
    if (isSetUp && (await lock.ask(t('prompt')))) await saved.save({ lockOnReturn });
  }

  return (
    <SwitchRow
      label={t('label')}
      hint={available ? hint : t('unavailable')}
      value={value}
      onChange={change}
    />
  );
}
