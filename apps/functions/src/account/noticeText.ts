import { dottedDate, formatRubles, type Notice } from '@lepta/domain';
import type { Localised } from '../core/messaging/senders';

/** What an e-mail or SMS says. What staff typed stays in the app, behind the sign-in. */
export function noticeText(notice: Notice): Localised {
  switch (notice.kind) {
    case 'identity-approved':
      return {
        ru: 'проверка личности пройдена. Теперь вам доступны все операции.',
        en: 'your identity check is approved. Everything is now open to you.',
      };
    case 'identity-rejected':
      return {
        ru: 'проверка личности не пройдена. Посмотрите причину в приложении и исправьте анкету.',
        en: 'your identity check was rejected. See why in the app, and correct your details.',
      };
    case 'bank-account-changed':
      return {
        ru: `для вывода денег сохранён счёт *${notice.accountTail}. Если это сделали не вы, срочно напишите в поддержку.`,
        en: `withdrawals now go to account *${notice.accountTail}. If this was not you, contact support at once.`,
      };
    case 'installment-due': {
      const date = dottedDate(notice.dueDate);
      return {
        ru: `${date} срок платежа по займу: ${formatRubles(notice.amount, 'ru')}. Реквизиты — в приложении.`,
        en: `a loan installment of ${formatRubles(notice.amount, 'en')} is due on ${date}. Payment details are in the app.`,
      };
    }
    default:
      return { ru: 'в приложении новое уведомление.', en: 'there is a new notification in the app.' };
  }
}
