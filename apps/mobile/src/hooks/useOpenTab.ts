import { useNavigation } from '@react-navigation/native';
import type { TabName } from '../navigation/routes';

/** Opens a tab from anywhere, closing the screens that cover the tabs. */
export function useOpenTab(): (tab: TabName) => void {
  const navigation = useNavigation();
  return (screen) => navigation.navigate('Tabs', { screen }, { pop: true });
}
