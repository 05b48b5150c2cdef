export type { Format } from './format/formats';
export { setLanguage, useFormat, useLanguage } from './i18n/i18n';
export * from './i18n/refusals';
export * from './i18n/strings';
export * from './theme/tokens';
export * from './theme/useAppFonts';
export { useTheme, type Theme } from './theme/useTheme';
