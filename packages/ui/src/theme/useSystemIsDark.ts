import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

const listeners = new Set<() => void>();
let isDark = Appearance.getColorScheme() === 'dark';

Appearance.addChangeListener(({ colorScheme }) => {
  isDark = colorScheme === 'dark';
  for (const listener of listeners) listener();
});

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** `useColorScheme` asks the browser at each render, and Chromium does not announce a change that it was asked about. */
export const useSystemIsDark = (): boolean => useSyncExternalStore(subscribe, () => isDark);
