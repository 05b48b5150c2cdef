import { formatIdentifier } from '@lepta/domain';
import {
  CLIENT_ICONS,
  clientStrings,
  FailureBanner,
  Hero,
  IconDisc,
  Row,
  Stack,
  Text,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { CashOutRow, SlowWayRow } from '@/features/cashOut/WaysOut';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { AccountCard } from '@/features/profile/AccountCard';
import { CompanyCard } from '@/features/profile/CompanyCard';
import { DisplaySettings } from '@/features/profile/DisplaySettings';
import { InvestingCard, WalletCard } from '@/features/profile/InvestorCards';
import { SignOutButton } from '@/features/profile/SignOutButton';
import { profileStrings } from '@/features/profile/strings';
import { useMe } from '@/hooks';

export function ProfileScreen(): ReactNode {
  const t = useStrings(profileStrings);
  const label = useStrings(clientStrings);
  const { role, kind, displayName, identifier, frozen } = useMe();
  return (
    <Screen title={t('profile')} actions={<NotificationBell />}>
      <Hero>
        <Row gap={12}>
          <IconDisc name={CLIENT_ICONS[kind]} size={48} />
          <Stack gap={0} flex>
            <Text variant="subheading">{displayName ?? (role && label(`role.${role}`))}</Text>
            <Text color="secondary">{formatIdentifier(identifier)}</Text>
          </Stack>
        </Row>
      </Hero>
      {frozen && <FailureBanner error={{ reason: 'account-frozen' }} />}
      {role === 'investor' && (
        <WalletCard>
          <CashOutRow />
          <SlowWayRow />
        </WalletCard>
      )}
      {role === 'investor' && <InvestingCard />}
      {kind !== 'person' && <CompanyCard />}
      <AccountCard />
      <DisplaySettings />
      <SignOutButton />
    </Screen>
  );
}
