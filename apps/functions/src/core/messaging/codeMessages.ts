import {
  accountTail,
  formatIdentifier,
  formatRubles,
  isEmail,
  shortCompanyName,
  type Kopecks,
  type Language,
  type StandingTerms,
  type Percent,
} from '@lepta/domain';
import type { Localised, Message } from './senders';

/** What one SMS holds once it has a Cyrillic letter or the ruble sign. A longer text is billed as two. */
const SMS_LENGTH = 70;

interface Facts extends StandingTerms {
  amount: Kopecks;
  account: string;
  companyName: string;
  identifier: string;
  months: number;
  count: number;
  pricePercent: Percent;
}

const ru = (amount: Kopecks): string => formatRubles(amount, 'ru');
const en = (amount: Kopecks): string => formatRubles(amount, 'en');

/**
 * What a code is for. An SMS has room for 40 characters of it, so the action and the amount come first, and a
 * name, which can be of any length, comes last.
 */
export const codeFor = {
  signIn: (): Localised => ({ ru: 'вход', en: 'sign-in' }),
  movingSignIn: ({ identifier }: Pick<Facts, 'identifier'>): Localised => ({
    ru: `перенос входа на ${formatIdentifier(identifier)}`,
    en: `moving sign-in to ${formatIdentifier(identifier)}`,
  }),
  newSignIn: (): Localised => ({ ru: 'подтверждение нового входа', en: 'confirming your new sign-in' }),
  bankAccount: ({ account }: Pick<Facts, 'account'>): Localised => ({
    ru: `новый счёт для вывода *${accountTail(account)}`,
    en: `new withdrawal account *${accountTail(account)}`,
  }),
  withdrawal: ({ amount, account }: Pick<Facts, 'amount' | 'account'>): Localised => ({
    ru: `вывод ${ru(amount)} на счёт *${accountTail(account)}`,
    en: `withdrawal of ${en(amount)} to *${accountTail(account)}`,
  }),
  standingWithdrawal: ({ sends, every, account }: Pick<Facts, 'sends' | 'every' | 'account'>): Localised => ({
    ru: `вывод ${sends === 'income' ? 'дохода' : 'выплат'} раз в ${every === 'week' ? 'неделю' : 'месяц'} на счёт *${accountTail(account)}`,
    en: `sending ${sends} ${every}ly to *${accountTail(account)}`,
  }),
  cashOut: ({ amount }: { amount: Kopecks | null }): Localised => ({
    ru: `вывод с продажей ${amount === null ? 'всего портфеля' : `на ${ru(amount)}`}`,
    en: `cashing out ${amount === null ? 'everything' : en(amount)}`,
  }),
  investment: ({ amount, companyName }: Pick<Facts, 'amount' | 'companyName'>): Localised => ({
    ru: `инвестиция ${ru(amount)} в ${companyName}`,
    en: `investing ${en(amount)} in ${companyName}`,
  }),
  basket: ({ amount }: Pick<Facts, 'amount'>): Localised => ({
    ru: `вложение в займы до ${ru(amount)}`,
    en: `investing up to ${en(amount)}`,
  }),
  cancellation: ({ amount, companyName }: Pick<Facts, 'amount' | 'companyName'>): Localised => ({
    ru: `отмена инвестиции ${ru(amount)} в ${companyName}`,
    en: `cancelling ${en(amount)} invested in ${companyName}`,
  }),
  autoInvest: ({ amount }: Pick<Facts, 'amount'>): Localised => ({
    ru: `автоинвест, до ${ru(amount)} в заём`,
    en: `auto-invest, ${en(amount)} a loan`,
  }),
  purchase: ({ amount }: Pick<Facts, 'amount'>): Localised => ({
    ru: `покупка на рынке за ${ru(amount)}`,
    en: `market purchase for ${en(amount)}`,
  }),
  sale: ({ amount }: Pick<Facts, 'amount'>): Localised => ({
    ru: `продажа на рынке за ${ru(amount)}`,
    en: `market sale for ${en(amount)}`,
  }),
  repricing: ({ count, pricePercent }: Pick<Facts, 'count' | 'pricePercent'>): Localised => ({
    ru: `новая цена ${pricePercent.toLocaleString('ru')}%, предложений: ${count}`,
    en: `new price ${pricePercent}%, offers: ${count}`,
  }),
  loanTerms: ({ amount }: Pick<Facts, 'amount'>): Localised => ({
    ru: `согласие на заём ${ru(amount)}`,
    en: `accepting a loan of ${en(amount)}`,
  }),
  payoutAccount: ({ account }: Pick<Facts, 'account'>): Localised => ({
    ru: `выплата займа на счёт *${accountTail(account)}`,
    en: `payout of the loan to account *${accountTail(account)}`,
  }),
  prepayment: ({ amount }: Pick<Facts, 'amount'>): Localised => ({
    ru: `досрочный платёж ${ru(amount)}`,
    en: `prepayment of ${en(amount)}`,
  }),
  newSchedule: ({ months }: Pick<Facts, 'months'>): Localised => ({
    ru: `новый график на ${months} мес`,
    en: `a new ${months}-month schedule`,
  }),
};

const SUBJECT: Localised = { ru: 'Код подтверждения Лепты', en: 'Your Lepta code' };

/** Keeps the warning, and leaves it to the sender's name to say who writes. */
function oneSms(code: string, purpose: string, language: Language): string {
  const opening = { ru: `Код ${code}. Не сообщайте его.`, en: `Code ${code}. Never share it.` }[language];
  const text = shortCompanyName(`${opening} ${purpose.charAt(0).toUpperCase()}${purpose.slice(1)}`);
  return text.length > SMS_LENGTH ? `${text.slice(0, SMS_LENGTH - 1).trimEnd()}…` : text;
}

export function codeMessage(to: string, code: string, purpose: Localised, language: Language): Message {
  const text = {
    ru: `Код ${code}. Лепта: ${purpose.ru}. Никому его не сообщайте.`,
    en: `Code ${code}. Lepta: ${purpose.en}. Do not share it with anyone.`,
  }[language];
  const fits = isEmail(to) || text.length <= SMS_LENGTH;
  return { to, subject: SUBJECT[language], text: fits ? text : oneSms(code, purpose[language], language) };
}
