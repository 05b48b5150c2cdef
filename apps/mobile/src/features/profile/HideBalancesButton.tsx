import { IconButton, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { usePreferences } from '@/hooks';
import { profileStrings } from './strings';

export function HideBalancesButton(): ReactNode {
  const t = useStrings(profileStrings);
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
