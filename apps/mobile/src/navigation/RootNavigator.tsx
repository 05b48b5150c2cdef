import {
  BorrowerNamesContext,
  refusalOf,
  useClient,
  useConnection,
  useDocument,
  userById,
  useSession,
} from '@lepta/client';
import {
  BalancesHiddenContext,
  commonStrings,
  QueryContent,
  Spinner,
  StateCard,
  useStrings,
  useTheme,
} from '@lepta/ui';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { CentredPage } from '@/components/CentredPage';
import { HeaderBannersContext } from '@/components/ScreenFrame';
import { shellStrings } from '@/components/strings';
import { useBorrowerNames } from '@/features/identity/useBorrowerNames';
import { LostAnswerBanner } from '@/features/money/LostAnswerBanner';
import { FailedReadsBanner } from '@/features/offline/FailedReadsBanner';
import { OfflineBanner } from '@/features/offline/OfflineBanner';
import { SignOutButton } from '@/features/profile/SignOutButton';
import { useMessageLanguage } from '@/features/profile/useMessageLanguage';
import { useSendChoices } from '@/features/profile/useSendChoices';
import { usePreferences } from '@/hooks';
import { MeContext } from '@/hooks/useMe';
import { linking } from './linking';
import { type Audience, ScreenStack } from './ScreenStack';

const HEADER_BANNERS = (
  <>
    <OfflineBanner />
    <FailedReadsBanner />
    <LostAnswerBanner />
  </>
);

function useNavigationTheme(): Theme {
  const { colors, dark } = useTheme();
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: { ...colors, background: colors.page, border: colors.divider, notification: colors.error },
  };
}

function SessionScreens(): ReactNode {
  const t = useStrings(shellStrings);
  const { signOut } = useClient();
  const { userId } = useSession();
  const me = useDocument(userId ? userById(userId) : null);
  const [preferences] = usePreferences();
  const online = useConnection() === 'online';
  const borrowerNames = useBorrowerNames(me.data);
  useMessageLanguage();
  useSendChoices();

  // The rules refuse a sign-in that began before its user signed out everywhere.
  const revoked = refusalOf(me.error) !== null;
  useEffect(() => void (revoked && signOut('revoked')), [revoked, signOut]);

  // While a new sign-in's user loads, the last screens stay.
  const [audience, setAudience] = useState<Audience | null>(null);
  const known = userId === null ? 'guest' : me.data && (me.data.role ?? 'newcomer');
  if (known && known !== audience) setAudience(known);
  const waiting = me.isPending && !me.isPaused;

  if (known || (waiting && audience === 'guest'))
    return (
      <MeContext value={me.data ?? null}>
        <BalancesHiddenContext value={preferences?.hideBalances ?? false}>
          <BorrowerNamesContext value={borrowerNames}>
            <ScreenStack audience={known ?? 'guest'} />
          </BorrowerNamesContext>
        </BalancesHiddenContext>
      </MeContext>
    );
  if (waiting)
    return <CentredPage>{online ? <Spinner size="large" /> : <StateCard state="offline" />}</CentredPage>;
  return (
    <CentredPage>
      <QueryContent query={me}>
        {() => <StateCard icon="badge-account-outline" title={t('staff.title')} hint={t('staff.hint')} />}
      </QueryContent>
      <SignOutButton />
    </CentredPage>
  );
}

export function RootNavigator(): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <NavigationContainer
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={{ formatter: () => t('brand') }}
    >
      <HeaderBannersContext value={HEADER_BANNERS}>
        <SessionScreens />
      </HeaderBannersContext>
    </NavigationContainer>
  );
}
