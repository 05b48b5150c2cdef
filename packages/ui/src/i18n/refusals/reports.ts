import type { ReportsRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const reportsRefusals: RefusalWording<ReportsRefusal> = {
  'no-fee-account': {
    ru: 'Сначала укажите в настройках собственный счёт оператора.',
    en: 'Enter the operator’s own account in Settings first.',
  },
  'fee-account-is-pooled': {
    ru: 'Это счёт для денег клиентов. Для комиссий нужен отдельный счёт оператора.',
    en: 'That account is for clients’ money. Fees need a separate account of the operator’s.',
  },
  'fee-account-changed': {
    ru: 'Собственный счёт оператора изменился. Отклоните вывод комиссий и создайте его заново.',
    en: 'The operator’s own account has changed. Fail the payout of fees, and order it again.',
  },
  'days-not-closed': ({ closedThrough }, { numericDay }) => ({
    ru: `Итоги прошлых дней пока подсчитаны по ${numericDay(closedThrough)}. Выберите период до этой даты или повторите через час.`,
    en: `Past days are added up only through ${numericDay(closedThrough)} so far. Choose a period up to then, or try again in an hour.`,
  }),
  'operator-funds-short': ({ short }, { money }) => ({
    ru: `На вывод комиссий не хватает ${money(short)} средств оператора. Отклоните эту выплату или внесите недостающее.`,
    en: `The operator’s funds are ${money(short)} short of the fees being paid out. Fail that payout, or pay the sum in.`,
  }),
};
