import { Stack, StateCard, useStrings, useTheme } from '@lepta/ui';
import { NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { CrashBoundary } from '../components/CrashBoundary';
import { Page } from '../components/Page';
import { SuccessToast } from '../components/SuccessToast';
import { useRoomFor } from '../hooks/useRoomFor';
import { useStaff } from '../hooks/useStaff';
import { DESKS, ROUTE_NAMES } from './desks';
import { linking, type RouteName, type Routes } from './routes';
import { Sidebar, TopBar } from './Sidebar';
import { shellStrings } from './strings';

const Pages = createNativeStackNavigator<Routes>();

/** Pages behind the current one are not drawn, so a day's history holds no listeners. */
function DeskGuard({ name, children }: { name: RouteName; children: ReactNode }): ReactNode {
  const t = useStrings(shellStrings);
  const staff = useStaff();
  if (!useIsFocused()) return null;
  if (staff.holds(...DESKS[name].roles)) return <CrashBoundary>{children}</CrashBoundary>;
  return (
    <Page>
      <StateCard icon="lock-outline" title={t('forbidden')} hint={t('forbiddenHint')} />
    </Page>
  );
}

export function DeskNavigator(): ReactNode {
  const t = useStrings(shellStrings);
  const { colors } = useTheme();
  const wide = useRoomFor('sidebar');
  const Menu = wide ? Sidebar : TopBar;
  return (
    <NavigationContainer linking={linking}>
      <Pages.Navigator
        screenOptions={({ route }) => ({
          title: t('documentTitle', { page: t(`page.${route.name}`) }),
          headerShown: false,
          contentStyle: { backgroundColor: colors.page },
        })}
        layout={({ state, children }) => (
          <Stack flex gap={0} style={{ flexDirection: wide ? 'row' : 'column' }}>
            <Menu current={state.routes[state.index]?.name ?? 'Overview'} />
            <Stack flex role="main">
              {children}
              <SuccessToast />
            </Stack>
          </Stack>
        )}
        screenLayout={({ route, children }) => <DeskGuard name={route.name}>{children}</DeskGuard>}
      >
        {ROUTE_NAMES.map((name) => (
          <Pages.Screen key={name} name={name} component={DESKS[name].screen as ComponentType} />
        ))}
      </Pages.Navigator>
    </NavigationContainer>
  );
}
