import { ThemeChoiceContext, useTheme } from '@lepta/ui';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useSaved, useServices } from '@/runtime';

/** The status bar, and the window that shows behind a screen in transition. */
function WindowColors(): ReactNode {
  const { colors, dark } = useTheme();
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors.page]);
  return <StatusBar style={dark ? 'light' : 'dark'} />;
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
