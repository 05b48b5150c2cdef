import { setLanguage, useLanguage } from '@lepta/ui';
import { useEffect } from 'react';

const KEY = 'lepta.language';

setLanguage((localStorage.getItem(KEY) ?? navigator.language).startsWith('en') ? 'en' : 'ru');

/** The browser's language at first, and afterwards the one last used. */
export function useSavedLanguage(): void {
  const language = useLanguage();
  useEffect(() => {
    localStorage.setItem(KEY, language);
    document.documentElement.lang = language;
  }, [language]);
}
