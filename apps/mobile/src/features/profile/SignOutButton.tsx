import { useClient } from '@lepta/client';
import { Button, ConfirmDialog, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { profileStrings } from './strings';

export function SignOutButton(): ReactNode {
  const t = useStrings(profileStrings);
  const { signOut } = useClient();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="ghost" icon="logout" title={t('signOut')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('signOutAsk')}
        message={t('signOutHint')}
        confirmTitle={t('signOut')}
        onConfirm={signOut}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
