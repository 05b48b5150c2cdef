import { Button, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks';
import { IdentityBanner } from './IdentityBanner';
import { identityStrings } from './strings';

/** Leads to the identity check, and draws nothing once that is approved. */
export function IdentityNotice(): ReactNode {
  const t = useStrings(identityStrings);
  const navigation = useNavigation();
  const { kycStatus } = useMe();
  if (kycStatus === 'approved') return null;
  return (
    <IdentityBanner>
      <Button
        size="sm"
        variant={kycStatus === 'pending' ? 'outline' : 'filled'}
        title={t(`${kycStatus}.action`)}
        onPress={() => navigation.navigate('Identity')}
      />
    </IdentityBanner>
  );
}
