import { fontFamily, useTheme } from '@lepta/ui';
import { useLayoutEffect } from 'react';

/** Hands the kit's colours and fonts to the style sheet. */
export function useCssTheme(): void {
  const { colors, dark } = useTheme();
  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.setProperty('color-scheme', dark ? 'dark' : 'light');
    for (const [name, color] of Object.entries(colors)) style.setProperty(`--${name}`, color);
    for (const [weight, family] of Object.entries(fontFamily))
      style.setProperty(`--font-${weight}`, `${family}, sans-serif`);
  }, [colors, dark]);
}
