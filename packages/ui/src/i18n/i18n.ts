// Hermes has no Intl.PluralRules, and without it i18next gets Russian plurals wrong.
import 'intl-pluralrules';
import type { Language } from '@lepta/domain';
import { createInstance } from 'i18next';
import { createContext, use } from 'react';
import { initReactI18next, useTranslation } from 'react-i18next';
import { formats, maskedFormats, type Format } from '../format/formats';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'ru',
  fallbackLng: 'ru',
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** While it is true, formats, strings and refusals mask every sum that is not marked as unmasked. */
export const BalancesHiddenContext = createContext(false);

const formatIn = (language: Language, hidden: boolean): Format =>
  (hidden ? maskedFormats : formats)[language];

for (const name of ['money', 'unmaskedMoney', 'percent', 'number', 'day', 'dateTime'] as const) {
  i18n.services.formatter?.add(name, (value, language, { balancesHidden }) =>
    formatIn(language as Language, balancesHidden)[name](value as never),
  );
}

export function setLanguage(language: Language): void {
  void i18n.changeLanguage(language);
}

export const useLanguage = (): Language => useTranslation().i18n.language as Language;

export const useFormat = (): Format => formatIn(useLanguage(), use(BalancesHiddenContext));

/** For sums that are public, or that the user has just typed or is confirming. */
export const useUnmaskedFormat = (): Format => formats[useLanguage()];
