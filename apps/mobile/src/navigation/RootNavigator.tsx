import { refusalOf, useClient, useDocument, userById, useSession } from '@lepta/client';
import { BalancesHidden, commonStrings, Loaded, Spinner, StateCard, useStrings, useTheme } from '@lepta/ui';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Centred } from '@/components/Centred';
import { HeaderBannersContext } from '@/components/ScreenFrame';
import { shellStrings } from '@/components/strings';
import { LostAnswerStrip } from '@/features/money/LostAnswerStrip';
import { OfflineStrip } from '@/features/offline/OfflineStrip';
import { SignOutButton } from '@/features/profile/SignOutButton';
import { useMessageLanguage } from '@/features/profile/useMessageLanguage';
import { usePreferences } from '@/hooks';
import { MeContext } from '@/hooks/useMe';
import { linking } from './linking';
import { type Audience, ScreenStack } from './ScreenStack';

const HEADER_BANNERS = (
  <>
    <OfflineStrip />
    <LostAnswerStrip />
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
  useMessageLanguage();

  // The rules refuse a sign-in that began before its user signed out everywhere.
  const revoked = refusalOf(me.error) !== null;
  useEffect(() => void (revoked && signOut()), [revoked, signOut]);

  // While a new sign-in's user loads, the last screens stay.
  const [audience, setAudience] = useState<Audience | null>(null);
  const known = userId === null ? 'guest' : me.data && (me.data.role ?? 'newcomer');
  if (known && known !== audience) setAudience(known);
  const waiting = me.isPending && !me.isPaused;

  if (known || (waiting && audience === 'guest'))
    return (
      <MeContext value={me.data ?? null}>
        <BalancesHidden value={preferences?.hideBalances ?? false}>
          <ScreenStack audience={known ?? 'guest'} />
        </BalancesHidden>
      </MeContext>
    );
  if (waiting)
    return (
      <Centred>
        <Spinner size="large" />
      </Centred>
    );
  return (
    <Centred>
      <Loaded query={me}>
        {() => <StateCard icon="badge-account-outline" title={t('staff.title')} hint={t('staff.hint')} />}
      </Loaded>
      <SignOutButton />
    </Centred>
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
