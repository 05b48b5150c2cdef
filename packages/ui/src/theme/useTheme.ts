import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { type Palette, palettes } from './tokens';

interface Theme {
  colors: Palette;
  dark: boolean;
}

/** Set by a surface that has colours of its own. */
export const SurfacePaletteContext = createContext<Palette | null>(null);

export function useTheme(): Theme {
  const dark = useColorScheme() === 'dark';
  return { colors: use(SurfacePaletteContext) ?? palettes[dark ? 'dark' : 'light'], dark };
}
