import type { IdentityRefusal } from '@lepta/domain';
import { withRetryTime, type RefusalWording } from './wording';

export const identityRefusals: RefusalWording<IdentityRefusal> = {
  'role-already-chosen': {
    ru: 'Роль уже выбрана. Для другой роли нужен отдельный аккаунт.',
    en: 'The role is already chosen. The other role needs its own account.',
  },
  'identity-already-sent': {
    ru: 'Анкета уже отправлена, изменить её нельзя.',
    en: 'The identity check has been sent and cannot be changed.',
  },
  'too-many-identity-checks': withRetryTime({
    ru: 'Сегодня отправлено слишком много анкет.',
    en: 'Too many identity checks were sent today.',
  }),
  'already-decided': { ru: 'Решение уже принято.', en: 'This has already been decided.' },
  'inn-taken': {
    ru: 'С этим ИНН в этой роли уже есть подтверждённый аккаунт. Найдите его в разделе «Клиенты».',
    en: 'This INN already has an approved account in this role. Look for it under Clients.',
  },
  'names-proprietor': {
    ru: 'Цель займа и обеспечение видят все инвесторы. Уберите из текста фамилию, ИНН и ОГРНИП предпринимателя.',
    en: 'Every investor reads the purpose and the collateral. Take the proprietor’s surname, INN and OGRNIP out of the text.',
  },
  'already-qualified': {
    ru: 'Вы уже квалифицированный инвестор.',
    en: 'You are already a qualified investor.',
  },
  'qualification-pending': {
    ru: 'Заявление уже на рассмотрении.',
    en: 'Your application is already under review.',
  },
  'residency-fixed': {
    ru: 'В этом году вернуть статус резидента можно только по документам. Напишите в поддержку.',
    en: 'This year, becoming a resident again takes proof. Write to support.',
  },
  'identifier-taken': {
    ru: 'Этот телефон или адрес почты уже используется для входа.',
    en: 'This phone or e-mail already signs in to an account.',
  },
  'identifier-not-allowed': {
    ru: 'Время на смену входа вышло. Начните заново.',
    en: 'The time to change your sign-in has run out. Start again.',
  },
  'money-held': ({ until }, format) => ({
    ru: `После смены входа вывод, сделки и смена счёта закрыты до ${format.dateTime(until)}.`,
    en: `After the change of sign-in, withdrawals, trades and new bank accounts are on hold until ${format.dateTime(until)}.`,
  }),
  'payee-held': ({ payee, until }, format) => ({
    ru: `${payee}: вход недавно изменён, выплаты закрыты до ${format.dateTime(until)}.`,
    en: `${payee} has a new sign-in, so payouts are on hold until ${format.dateTime(until)}.`,
  }),
  'client-closed': { ru: 'Аккаунт клиента закрыт.', en: 'The client’s account is closed.' },
};
