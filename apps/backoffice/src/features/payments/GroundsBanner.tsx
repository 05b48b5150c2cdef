import { SOLE_ENTRY_LIMIT, type PaymentGround } from '@lepta/domain';
import { Banner, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { paymentsStrings } from './strings';

/** Why a payment needs two people, if it does. */
export function GroundsBanner({
  title,
  grounds = [],
}: {
  title?: string;
  grounds?: PaymentGround[];
}): ReactNode {
  const t = useStrings(paymentsStrings);
  const message = grounds.map((ground) => t(`ground.${ground}`, { limit: SOLE_ENTRY_LIMIT })).join(' ');
  return grounds.length > 0 && <Banner tone="warning" title={title} message={message} testID="grounds" />;
}
