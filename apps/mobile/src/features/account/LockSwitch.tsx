import { SwitchRow, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { useRuntime, useSaved } from '../../runtime';
import { accountStrings } from './strings';

/** Switching the lock either way takes the same proof as opening it. */
export function LockSwitch(): ReactNode {
  const t = useStrings(accountStrings);
  const { saved, lock, services } = useRuntime();
  const value = useSaved((state) => state.lockOnReturn);
  const [available, setAvailable] = useState(true);

  async function change(lockOnReturn: boolean): Promise<void> {
    const isSetUp = await services.biometrics.isSetUp();
    setAvailable(isSetUp);
    if (isSetUp && (await lock.ask(t('lock.prompt')))) await saved.save({ lockOnReturn });
  }

  return (
    <SwitchRow
      label={t('lock.label')}
      hint={t(available ? 'lock.hint' : 'lock.unavailable')}
      value={value}
      onChange={change}
    />
  );
}
