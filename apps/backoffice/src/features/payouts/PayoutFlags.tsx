import { flagsOf, type Payout } from '@lepta/domain';
import { Badge, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { payoutsStrings } from './strings';
import type { PayoutBlock } from './usePayoutBlock';

export interface PayoutFlagsProps {
  payout: Payout;
  block: PayoutBlock | null;
}

export function PayoutFlags({ payout, block }: PayoutFlagsProps): ReactNode {
  const t = useStrings(payoutsStrings);
  return (
    <>
      {block && <Badge label={t(`block.${block}`)} tone="error" icon="lock-outline" />}
      {flagsOf(payout).map((flag) => (
        <Badge key={flag} label={t(`flag.${flag}`)} tone="warning" icon="flag-outline" />
      ))}
    </>
  );
}
