import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { TabName, TabRoutes } from '@/navigation/routes';

/** Opens a tab from anywhere, closing the screens that cover the tabs. */
export function useOpenTab(): <Tab extends TabName>(tab: Tab, params?: TabRoutes[Tab]) => void {
  const { navigate } = useNavigation();
  return (screen, params) =>
    navigate('Tabs', { screen, params } as NavigatorScreenParams<TabRoutes>, { pop: true });
}
