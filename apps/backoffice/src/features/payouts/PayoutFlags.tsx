import { flagsOf, type Payout } from '@lepta/domain';
import { Badge, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { payoutsStrings } from './strings';

export function PayoutFlags({ payout }: { payout: Payout }): ReactNode {
  const t = useStrings(payoutsStrings);
  return flagsOf(payout).map((flag) => (
    <Badge key={flag} label={t(`flag.${flag}`)} tone="warning" icon="flag-outline" />
  ));
}
