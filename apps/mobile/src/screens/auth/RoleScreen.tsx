import { useClient, useCommand } from '@lepta/client';
import { formatIdentifier, ROLES, type Role } from '@lepta/domain';
import { Banner, Button, commonStrings, FailureBanner, IconButton, Stack, Text, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components';
import { RoleOption } from '@/features/auth/RoleOption';
import { authStrings } from '@/features/auth/strings';
import { profileStrings } from '@/features/profile/strings';
import { useMe } from '@/hooks';

export function RoleScreen(): ReactNode {
  const t = useStrings(authStrings);
  const account = useStrings(profileStrings);
  const common = useStrings(commonStrings);
  const { signOut } = useClient();
  const { identifier } = useMe();
  const choose = useCommand('chooseRole');
  const [role, setRole] = useState<Role | null>(null);
  return (
    <Screen
      title={t('role.title')}
      actions={<IconButton icon="logout" label={account('signOut')} onPress={signOut} />}
      footer={
        <Button
          title={common('continue')}
          disabled={!role}
          loading={choose.isPending || choose.isSuccess}
          onPress={() => role && choose.mutate({ role })}
        />
      }
    >
      <Banner
        icon="account-plus-outline"
        title={t('newAccount.title')}
        message={t('newAccount.hint', { contact: formatIdentifier(identifier) })}
      >
        <Button
          variant="outline"
          size="sm"
          title={t('newAccount.back')}
          onPress={() => signOut('other-account')}
        />
      </Banner>
      <Text color="secondary">{t('role.hint')}</Text>
      <Stack role="radiogroup" aria-label={t('role.title')}>
        {ROLES.map((option) => (
          <RoleOption key={option} option={option} chosen={option === role} onPress={() => setRole(option)} />
        ))}
      </Stack>
      <FailureBanner error={choose.error} />
    </Screen>
  );
}
