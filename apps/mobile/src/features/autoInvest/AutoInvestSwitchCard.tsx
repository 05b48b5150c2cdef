import { switchAutoInvestOff, useWrite } from '@lepta/client';
import { Card, FailureBanner, SwitchRow, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks';
import { autoInvestStrings } from './strings';

interface AutoInvestSwitchCardProps {
  enabled: boolean;
  /** Switched on here, but not yet saved with a code. */
  armed: boolean;
  onArm: (armed: boolean) => void;
}

/** Switching off takes effect at once, and needs no code. */
export function AutoInvestSwitchCard({ enabled, armed, onArm }: AutoInvestSwitchCardProps): ReactNode {
  const t = useStrings(autoInvestStrings);
  const { id } = useMe();
  const switchOff = useWrite(switchAutoInvestOff);
  const whenOff = armed ? 'switch.armed' : 'switch.off';

  function change(on: boolean): void {
    onArm(on);
    if (enabled) switchOff.mutate(id);
  }

  return (
    <>
      <Card rows>
        <SwitchRow
          label={t('switch.label')}
          hint={t(enabled ? 'switch.on' : whenOff)}
          value={enabled || armed}
          disabled={switchOff.isPending}
          onChange={change}
        />
      </Card>
      <FailureBanner error={switchOff.error} />
    </>
  );
}
