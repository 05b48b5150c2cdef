import type { KycStatus } from '@lepta/domain';
import { Banner, type IconName, type Tone, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks';
import { identityStrings } from './strings';

const LOOKS: Record<KycStatus, { tone: Tone; icon: IconName }> = {
  none: { tone: 'primary', icon: 'shield-account-outline' },
  pending: { tone: 'info', icon: 'clock-outline' },
  rejected: { tone: 'error', icon: 'alert-circle-outline' },
  approved: { tone: 'success', icon: 'shield-check-outline' },
};

/** How the identity check stands. */
export function IdentityBanner({ children }: { children?: ReactNode }): ReactNode {
  const t = useStrings(identityStrings);
  const { kycStatus, kycRejectReason } = useMe();
  return (
    <Banner
      {...LOOKS[kycStatus]}
      title={t(`${kycStatus}.title`)}
      message={t(`${kycStatus}.hint`, { reason: kycRejectReason ?? '' })}
    >
      {children}
    </Banner>
  );
}
