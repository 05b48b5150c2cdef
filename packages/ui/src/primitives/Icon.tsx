import createIconSet from '@expo/vector-icons/createIconSet';
import font from '@mdi/font/fonts/materialdesignicons-webfont.ttf';
import type { ReactNode } from 'react';
import { radius, tones, type ColorName, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { GLYPHS } from './glyphs';
import { Stack } from './layout';

export type IconName = keyof typeof GLYPHS;

const Glyph = createIconSet(GLYPHS, 'material-community', font);

export const iconFont = Glyph.font;

interface IconProps {
  name: IconName;
  size?: number;
}

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = 20, color = 'secondary' }: IconProps & { color?: ColorName }): ReactNode {
  return <Glyph aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}

export function IconDisc({ name, size = 40, tone = 'primary' }: IconProps & { tone?: Tone }): ReactNode {
  const { ink, ground } = tones[tone];
  const backgroundColor = useTheme().colors[ground];
  return (
    <Stack
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radius.pill, backgroundColor }}
    >
      <Icon name={name} size={size / 2} color={ink} />
    </Stack>
  );
}
