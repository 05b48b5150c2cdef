import type { ThemeChoice } from '@lepta/ui';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface SavedTheme {
  theme: ThemeChoice;
}

/** The system's theme at first, and afterwards the one last chosen in this browser. */
export const useSavedTheme = create<SavedTheme>()(
  persist((): SavedTheme => ({ theme: 'system' }), { name: 'lepta.theme' }),
);

export const saveTheme = (theme: ThemeChoice): void => void useSavedTheme.setState({ theme });
