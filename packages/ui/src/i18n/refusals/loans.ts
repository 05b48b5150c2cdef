import type { BadDebt, Language, LoansRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

const DEBTS: Record<BadDebt, Record<Language, string>> = {
  arrears: { ru: 'есть просрочка', en: 'is in arrears' },
  default: { ru: 'наступил дефолт', en: 'is in default' },
  'late-charge': { ru: 'не уплачены пени', en: 'has an unpaid late charge' },
};

export const loansRefusals: RefusalWording<LoansRefusal> = {
  'application-open': {
    ru: 'У вас уже есть заявка на рассмотрении. Дождитесь решения или отзовите её.',
    en: 'You already have an application under review. Wait for the decision or withdraw it.',
  },
  'application-closed': {
    ru: 'Заявка уже не на рассмотрении: её опубликовали, отклонили или отозвали.',
    en: 'The application is no longer under review: it was published, rejected or withdrawn.',
  },
  'too-many-applications': {
    ru: 'Сегодня подано слишком много заявок. Попробуйте завтра.',
    en: 'Too many applications were sent today. Try again tomorrow.',
  },
  'too-many-questions': ({ most }) => ({
    ru: `По одной заявке можно задать не больше ${most} вопросов.`,
    en: `An application takes at most ${most} questions.`,
  }),
  'question-answered': {
    ru: 'На этот вопрос вы уже ответили. Изменить ответ нельзя.',
    en: 'You have already answered this question. An answer cannot be changed.',
  },
  'more-than-asked': ({ asked }, format) => ({
    ru: `Нельзя предложить больше, чем просит заёмщик: ${format.money(asked)}.`,
    en: `The offer cannot exceed what the borrower asked for: ${format.money(asked)}.`,
  }),
  'terms-not-offered': { ru: 'Условия займа ещё не готовы.', en: 'The terms of the loan are not ready yet.' },
  'terms-not-accepted': {
    ru: 'Заёмщик ещё не принял действующие условия.',
    en: 'The borrower has not accepted the current terms.',
  },
  'terms-already-accepted': {
    ru: 'Вы уже приняли эти условия.',
    en: 'You have already accepted these terms.',
  },
  'borrower-blocked': {
    ru: 'Аккаунт заёмщика заморожен или закрыт, поэтому опубликовать или выдать заём нельзя.',
    en: 'The borrower’s account is frozen or closed, so the loan cannot be published or paid out.',
  },
  'borrower-in-debt': ({ debt, borrower, debtor, reference }) => ({
    ru: `Заём для ${borrower} нельзя опубликовать или выдать: по займу ${reference} (${debtor}) ${DEBTS[debt].ru}.`,
    en: `No loan can be published or paid out for ${borrower}: loan ${reference} (${debtor}) ${DEBTS[debt].en}.`,
  }),
  'loan-not-raising': {
    ru: 'Сбор по этому займу не идёт: он ещё не начат или уже закончен.',
    en: 'This loan is not raising money: fundraising has not begun, or has ended.',
  },
  'deadline-out-of-range': ({ earliest, latest }, format) => ({
    ru: `Последний день сбора — с ${format.numericDay(earliest)} по ${format.numericDay(latest)}.`,
    en: `The last day of fundraising must be from ${format.numericDay(earliest)} to ${format.numericDay(latest)}.`,
  }),
  'payout-account-locked': {
    ru: 'Счёт можно изменить только после принятия условий и до отправки выплаты.',
    en: 'The account can be changed only after the terms are accepted and before the payout is sent.',
  },
};
