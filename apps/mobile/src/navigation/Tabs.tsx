import type { Role } from '@lepta/domain';
import { Icon, Text, useStrings, useTheme, type IconName } from '@lepta/ui';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashBoundary } from '../components/CrashBoundary';
import { shellStrings } from '../components/strings';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LoansScreen } from '../screens/investing/LoansScreen';
import { MyLoanScreen } from '../screens/loans/MyLoanScreen';
import { ScheduleScreen } from '../screens/loans/ScheduleScreen';
import { MarketScreen } from '../screens/market/MarketScreen';
import { PortfolioScreen } from '../screens/portfolio/PortfolioScreen';
import type { TabName, TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 72;
const NARROW_BELOW = 360;

const TABS: Record<Role, [TabName, ComponentType, IconName][]> = {
  investor: [
    ['Home', HomeScreen, 'home-outline'],
    ['Loans', LoansScreen, 'briefcase-outline'],
    ['Market', MarketScreen, 'swap-horizontal'],
    ['Portfolio', PortfolioScreen, 'chart-donut'],
    ['Profile', ProfileScreen, 'account-outline'],
  ],
  borrower: [
    ['MyLoan', MyLoanScreen, 'briefcase-outline'],
    ['Schedule', ScheduleScreen, 'calendar-month-outline'],
    ['Profile', ProfileScreen, 'account-outline'],
  ],
};

export function Tabs({ role }: { role: Role }): ReactNode {
  const t = useStrings(shellStrings);
  const { colors } = useTheme();
  const narrow = useWindowDimensions().width < NARROW_BELOW;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 8);
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: BAR_HEIGHT - 8 + paddingBottom,
          paddingTop: 6,
          paddingBottom,
          borderTopWidth: 1,
          borderColor: colors.divider,
        },
      }}
    >
      {TABS[role].map(([name, component, icon]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => <Icon name={icon} size={24} color={focused ? 'primary' : 'faint'} />,
            tabBarLabel: ({ focused }) => (
              <Text
                variant="caption"
                weight={focused ? 'semibold' : 'medium'}
                color={focused ? 'primary' : 'faint'}
                allowFontScaling={false}
                style={[styles.label, narrow && styles.narrowLabel]}
              >
                {t(`tabs.${name}`)}
              </Text>
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // «Портфель» needs its tab's whole width on a small phone.
  label: { marginHorizontal: -8, flexShrink: 0 },
  narrowLabel: { fontSize: 11 },
});
