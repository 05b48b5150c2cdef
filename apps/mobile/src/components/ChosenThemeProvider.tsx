import { ThemeChoiceContext, useTheme } from '@lepta/ui';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useSaved, useServices } from '@/runtime';

/** The status bar, and the window that shows behind a screen in transition. */
function WindowColors(): ReactNode {
  const { colors, dark } = useTheme();
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors.page]);
  // Expo's status bar calls `useColorScheme`, which can make `useSystemIsDark` miss a change.
  return <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />;
}

/** Gives the user's theme to the app, and to what the system draws for it. */
export function ChosenThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useSaved((state) => state.theme);
  const { setNativeTheme } = useServices();
  useEffect(() => setNativeTheme(theme), [setNativeTheme, theme]);
  return (
    <ThemeChoiceContext value={theme}>
      <WindowColors />
      {children}
    </ThemeChoiceContext>
  );
}
