import { useClient } from '@lepta/client';
import { formatIdentifier } from '@lepta/domain';
import { Card, DividedList, ListRow, SwitchRow, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { CommandDialog, Screen } from '@/components';
import { LockSwitch } from '@/features/lock/LockSwitch';
import { HoldBanner } from '@/features/money';
import { newSignInStrings } from '@/features/profile/newSignInStrings';
import { closingStrings, profileStrings } from '@/features/profile/strings';
import { useMe, usePreferences } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

export function SecurityScreen({ navigation }: ScreenProps<'Security'>): ReactNode {
  const t = useStrings(profileStrings);
  const closing = useStrings(closingStrings);
  const newSignIn = useStrings(newSignInStrings);
  const { role, identifier } = useMe();
  const { signOut } = useClient();
  const [preferences, change] = usePreferences();
  const [asking, setAsking] = useState(false);
  return (
    <Screen title={t('security')}>
      <HoldBanner />
      <Card rows>
        <DividedList>
          <LockSwitch />
          {role === 'investor' && (
            <SwitchRow
              label={t('hideBalances')}
              hint={t('hideBalancesHint')}
              value={preferences?.hideBalances ?? false}
              onChange={(hideBalances) => change({ hideBalances })}
            />
          )}
        </DividedList>
      </Card>
      <Card rows>
        <DividedList>
          <ListRow
            icon="cellphone-key"
            title={newSignIn('open')}
            caption={formatIdentifier(identifier)}
            onPress={() => navigation.navigate('NewSignIn')}
          />
          <ListRow
            icon="cellphone-remove"
            title={t('everywhere.title')}
            caption={t('everywhere.hint')}
            onPress={() => setAsking(true)}
          />
          <ListRow
            icon="account-remove-outline"
            tone="error"
            title={closing('close')}
            onPress={() => navigation.navigate('CloseAccount')}
          />
        </DividedList>
      </Card>
      <CommandDialog
        danger
        command="signOutEverywhere"
        input={{}}
        visible={asking}
        title={t('everywhere.title')}
        message={t('everywhere.message')}
        confirmTitle={t('everywhere.confirm')}
        onDone={() => signOut('everywhere')}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}
