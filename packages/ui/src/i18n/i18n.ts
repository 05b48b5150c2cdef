// Hermes has no Intl.PluralRules, and without it i18next gets Russian plurals wrong.
import 'intl-pluralrules';
import type { Language } from '@lepta/domain';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { formats, type Format } from '../format/formats';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'ru',
  fallbackLng: 'ru',
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
});

for (const name of ['money', 'percent', 'number', 'day', 'dateTime'] as const) {
  i18n.services.formatter?.add(name, (value, language) =>
    formats[language as Language][name](value as never),
  );
}

export function setLanguage(language: Language): void {
  void i18n.changeLanguage(language);
}

export const useLanguage = (): Language => useTranslation().i18n.language as Language;

export const useFormat = (): Format => formats[useLanguage()];
