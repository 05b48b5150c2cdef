import { IconButton, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { accountStrings } from './strings';
import { usePreferences } from './usePreferences';

export function HideBalancesButton(): ReactNode {
  const t = useStrings(accountStrings);
  const [preferences, change] = usePreferences();
  const hidden = preferences?.hideBalances;
  return (
    <IconButton
      plain
      icon={hidden ? 'eye-off-outline' : 'eye-outline'}
      label={t(hidden ? 'showBalances' : 'hideBalances')}
      onPress={() => change({ hideBalances: !hidden })}
    />
  );
}
