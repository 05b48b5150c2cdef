import { defineStrings } from '@lepta/ui';

export const businessStrings = defineStrings('business', {
  ru: { title: 'Заёмщик' },
  en: { title: 'Borrower' },
});
