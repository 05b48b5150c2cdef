import { defineStrings } from '@lepta/ui';

export const reportStrings = defineStrings('desk.reports', {
  ru: {
    subtitle: 'Обороты, доходы, займы и клиенты за любой период',
    noPeriod: 'Укажите первый и последний день периода',
  },
  en: {
    subtitle: 'Turnover, income, loans and clients for any period',
    noPeriod: 'Enter the period’s first and last day',
  },
});
