import { IdentityCards, QueryContent, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { IdentityBanner } from '@/features/identity/IdentityBanner';
import { IdentityForm } from '@/features/identity/IdentityForm';
import { identityStrings } from '@/features/identity/strings';
import { useSentIdentity } from '@/features/identity/useSentIdentity';
import { useMe } from '@/hooks';

export function IdentityScreen(): ReactNode {
  const t = useStrings(identityStrings);
  const me = useMe();
  const sent = useSentIdentity();
  return (
    // A new status starts again from the top, where it is announced.
    <Screen key={me.kycStatus} title={t('title')}>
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
