const light = {
  page: '#F4F7F5',
  card: '#FFFFFF',
  tile: '#F4F7F5',
  tint: '#DDF7F1',
  divider: '#E1ECE8',
  text: '#13211D',
  secondary: '#49635B',
  faint: '#5A706A',
  primary: '#0F766E',
  onPrimary: '#FFFFFF',
  success: '#047857',
  successTint: '#DCF7E8',
  warning: '#926119',
  warningTint: '#FEF4DA',
  error: '#B42318',
  errorTint: '#FEE2E2',
  info: '#2563EB',
  infoTint: '#EFF5FF',
  hero: '#134E4A',
  warningHero: '#63400E',
  errorHero: '#6E1E18',
  neutralHero: '#3A4744',
  scrim: 'rgba(0, 0, 0, 0.5)',
  series1: '#0F766E',
  series2: '#2563EB',
  series3: '#D97706',
  series4: '#7C3AED',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  page: '#0D100C',
  card: '#1C2018',
  tile: '#272B21',
  tint: '#302D20',
  divider: '#313327',
  text: '#FFFDF2',
  secondary: '#DAD2B9',
  faint: '#A59F8A',
  primary: '#D6C889',
  onPrimary: '#11140E',
  success: '#9AE6B4',
  successTint: '#183021',
  warning: '#F8D774',
  warningTint: '#382F12',
  error: '#FDA4AF',
  errorTint: '#3B151B',
  info: '#A9D7FF',
  infoTint: '#172A3A',
  hero: '#302D20',
  warningHero: '#50340B',
  errorHero: '#4A181E',
  neutralHero: '#292C28',
  scrim: 'rgba(0, 0, 0, 0.5)',
  series1: '#D6C889',
  series2: '#8FE8D8',
  series3: '#F6A868',
  series4: '#C4B5FD',
};

export const palettes = { light, dark };

const SHADE = 'rgba(0, 0, 0, 0.3)';

/** What every part looks like on the hero, which is dark in both schemes. */
export const onHero = (palette: Palette, hero = palette.hero): Palette => ({
  ...dark,
  hero,
  tile: 'rgba(255, 255, 255, 0.1)',
  card: 'rgba(255, 255, 255, 0.1)',
  tint: 'rgba(255, 255, 255, 0.16)',
  divider: 'rgba(255, 255, 255, 0.12)',
  successTint: SHADE,
  warningTint: SHADE,
  errorTint: SHADE,
  infoTint: SHADE,
  text: '#FFFFFF',
  error: '#FFC9CF',
  secondary: 'rgba(255, 255, 255, 0.82)',
  faint: 'rgba(255, 255, 255, 0.78)',
  primary: palette === dark ? dark.primary : '#FFFFFF',
  onPrimary: palette === dark ? dark.onPrimary : hero,
});

/** A meaning, as a text colour and the ground that it stands on. */
export const tones = {
  neutral: { ink: 'secondary', ground: 'divider' },
  primary: { ink: 'primary', ground: 'tint' },
  success: { ink: 'success', ground: 'successTint' },
  warning: { ink: 'warning', ground: 'warningTint' },
  error: { ink: 'error', ground: 'errorTint' },
  info: { ink: 'info', ground: 'infoTint' },
} satisfies Record<string, { ink: ColorName; ground: ColorName }>;

export type Tone = keyof typeof tones;

export type Space = 0 | 2 | 4 | 8 | 12 | 16 | 20 | 24 | 32 | 40;

export const GUTTER = 20;
export const TOUCH_TARGET = 44;

export const radius = { sm: 8, md: 12, xl: 20, pill: 999 };

export const fontFamily = {
  regular: 'Montserrat_400Regular',
  medium: 'Montserrat_500Medium',
  semibold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
};

export const typography = {
  caption: { fontSize: 12, lineHeight: 18, fontFamily: fontFamily.medium },
  body: { fontSize: 14, lineHeight: 22, fontFamily: fontFamily.regular },
  label: { fontSize: 14, lineHeight: 22, fontFamily: fontFamily.semibold },
  subheading: { fontSize: 16, lineHeight: 24, fontFamily: fontFamily.semibold },
  heading: { fontSize: 18, lineHeight: 28, fontFamily: fontFamily.semibold },
  figure: { fontSize: 20, lineHeight: 30, fontFamily: fontFamily.bold },
  title: { fontSize: 24, lineHeight: 34, fontFamily: fontFamily.bold },
  display: { fontSize: 32, lineHeight: 42, fontFamily: fontFamily.bold },
};
