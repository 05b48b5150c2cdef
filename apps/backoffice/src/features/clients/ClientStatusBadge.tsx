import type { KycStatus, User } from '@lepta/domain';
import { Badge, type Tone, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { clientsStrings } from './strings';

type Standing = KycStatus | 'frozen' | 'closed';

const TONES: Record<Standing, Tone> = {
  none: 'neutral',
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
  frozen: 'info',
  closed: 'neutral',
};

export function standingOf({ closedAt, frozen, kycStatus }: User): Standing {
  if (closedAt) return 'closed';
  return frozen ? 'frozen' : kycStatus;
}

export function ClientStatusBadge({ user }: { user: User }): ReactNode {
  const t = useStrings(clientsStrings);
  const standing = standingOf(user);
  return <Badge label={t(`standing.${standing}`)} tone={TONES[standing]} />;
}
