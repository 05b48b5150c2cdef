import { IdentityCards, QueryContent, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { IdentityBanner } from '@/features/identity/IdentityBanner';
import { IdentityForm } from '@/features/identity/IdentityForm';
import { identityStrings } from '@/features/identity/strings';
import { useSentIdentity } from '@/features/identity/useSentIdentity';
import { useMe } from '@/hooks';

function IdentityCheck(): ReactNode {
  const t = useStrings(identityStrings);
  const me = useMe();
  const sent = useSentIdentity();
  return (
    <Screen title={t('title')}>
      <IdentityBanner />
      {me.kycStatus === 'none' ? (
        <IdentityForm />
      ) : (
        <QueryContent query={sent}>
          {(answers) =>
            me.kycStatus === 'rejected' ? (
              <IdentityForm sent={answers} />
            ) : (
              <IdentityCards user={me} {...answers} />
            )
          }
        </QueryContent>
      )}
    </Screen>
  );
}

export function IdentityScreen(): ReactNode {
  const { kycStatus, kycSubmittedAt } = useMe();
  // A new status or check is read afresh, and starts from the top, where it is announced.
  return <IdentityCheck key={`${kycStatus} ${kycSubmittedAt}`} />;
}
