import { useSession } from '@lepta/client';
import { Banner, Button, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { authStrings } from './strings';
import { useSupport } from './useSupport';

const TONES = {
  closed: 'success',
  everywhere: 'success',
  'other-account': 'info',
  revoked: 'warning',
} as const;

/** Says why the user is signed out, unless they simply signed out here. */
export function SessionEndBanner(): ReactNode {
  const t = useStrings(authStrings);
  const { end } = useSession();
  const support = useSupport();
  if (!end || end === 'sign-out') return null;
  return (
    <Banner
      testID="session-end"
      tone={TONES[end]}
      title={t(`end.${end}.title`)}
      message={t(`end.${end}.hint`)}
    >
      {end === 'revoked' && support && (
        <Button variant="outline" size="sm" title={support.caption} onPress={support.onPress} />
      )}
    </Banner>
  );
}
