import { createContext, use } from 'react';
import { type Palette, palettes } from './tokens';
import { useSystemIsDark } from './useSystemIsDark';

interface Theme {
  colors: Palette;
  dark: boolean;
}

export type ThemeChoice = 'light' | 'dark' | 'system';

/** Set by each app's root, to what its user chose. */
export const ThemeChoiceContext = createContext<ThemeChoice>('system');

/** Set by a surface that has colours of its own. */
export const SurfacePaletteContext = createContext<Palette | null>(null);

export function useTheme(): Theme {
  const choice = use(ThemeChoiceContext);
  const systemIsDark = useSystemIsDark();
  const dark = choice === 'system' ? systemIsDark : choice === 'dark';
  return { colors: use(SurfacePaletteContext) ?? palettes[dark ? 'dark' : 'light'], dark };
}
