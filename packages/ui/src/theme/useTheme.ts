import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { palettes, type Palette } from './tokens';

interface Theme {
  colors: Palette;
  dark: boolean;
}

/** Set by a surface that has colours of its own. */
export const SurfacePalette = createContext<Palette | null>(null);

export function useTheme(): Theme {
  const dark = useColorScheme() === 'dark';
  return { colors: use(SurfacePalette) ?? palettes[dark ? 'dark' : 'light'], dark };
}
