import type { Role } from '@lepta/domain';
import { Icon, type IconName, Text, useStrings, useTheme } from '@lepta/ui';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/CrashBoundary';
import { shellStrings } from '@/components/strings';
import { HomeScreen } from '@/screens/app/HomeScreen';
import { LoansScreen } from '@/screens/app/LoansScreen';
import { MarketScreen } from '@/screens/app/MarketScreen';
import { MyLoanScreen } from '@/screens/app/MyLoanScreen';
import { PortfolioScreen } from '@/screens/app/PortfolioScreen';
import { ProfileScreen } from '@/screens/app/ProfileScreen';
import { ScheduleScreen } from '@/screens/app/ScheduleScreen';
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
