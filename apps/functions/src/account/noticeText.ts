import {
  dottedDate,
  formatRubles,
  MOSCOW_OFFSET,
  moscowDay,
  type Instant,
  type IssuedLoan,
} from '@lepta/domain';
import type { SentNotice } from '../core/messaging/notify';
import type { Localised } from '../core/messaging/senders';

const moscowTime = (instant: Instant): string =>
  `${dottedDate(moscowDay(instant))} ${new Date(instant + MOSCOW_OFFSET).toISOString().slice(11, 16)}`;

/** A borrower may have several loans. */
export const loanText = ({ amount, issuedAt }: IssuedLoan): Localised => ({
  ru: `Заём: ${formatRubles(amount, 'ru')} от ${dottedDate(issuedAt)}.`,
  en: `Loan: ${formatRubles(amount, 'en')} of ${dottedDate(issuedAt)}.`,
});

/** What an e-mail or SMS says. What staff typed stays in the app, behind the sign-in. */
export function noticeText(notice: SentNotice): Localised {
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
    case 'identifier-changed':
      return {
        ru: `вход в ваш аккаунт перенесён на другой телефон или почту. Вывод и сделки закрыты до ${moscowTime(notice.until)} мск. Если вы этого не просили, срочно напишите в поддержку.`,
        en: `your sign-in has moved to another phone or e-mail. Withdrawals and trades are on hold until ${moscowTime(notice.until)} Moscow time. If you did not ask for this, contact support at once.`,
      };
    case 'money-held':
      return {
        ru: `вход изменён, коды будут приходить сюда. Вывод и сделки закрыты до ${moscowTime(notice.until)} мск.`,
        en: `your sign-in has changed, and codes will come here. Withdrawals and trades are on hold until ${moscowTime(notice.until)} Moscow time.`,
      };
    case 'tax-residency-changed':
      return {
        ru: `ваш налоговый статус изменён: ${notice.resident ? 'резидент РФ' : 'нерезидент'}. Налог за ${notice.year} год пересчитан, подробности — в приложении.`,
        en: `your tax status is now ${notice.resident ? 'Russian resident' : 'non-resident'}. Your tax for ${notice.year} is recalculated: see the app.`,
      };
    case 'bank-account-changed':
      return {
        ru: `для выплат сохранён счёт *${notice.accountTail}. Если это сделали не вы, срочно напишите в поддержку.`,
        en: `your payouts now go to account *${notice.accountTail}. If this was not you, contact support at once.`,
      };
    case 'standing-withdrawal-stopped':
      return {
        ru: 'регулярный вывод остановлен, выплаты остаются в кошельке. Причина — в приложении.',
        en: 'your regular withdrawal has stopped, and repayments stay in your wallet. See why in the app.',
      };
    case 'cash-out-ended':
      if (notice.because === 'reached')
        return {
          ru: `вывод с продажей завершён. На ваш счёт отправлено ${formatRubles(notice.amount, 'ru')}.`,
          en: `your cash-out is complete, with ${formatRubles(notice.amount, 'en')} sent to your account.`,
        };
      return {
        ru: `вывод с продажей остановлен. На ваш счёт отправлено ${formatRubles(notice.amount, 'ru')}. Причина — в приложении.`,
        en: `your cash-out has stopped, with ${formatRubles(notice.amount, 'en')} sent to your account. See why in the app.`,
      };
    case 'question-asked':
      return {
        ru: 'у нас вопрос по вашей заявке. Ответьте на него в приложении.',
        en: 'we have a question about your application. Answer it in the app.',
      };
    case 'terms-offered':
      return {
        ru: 'условия займа готовы. Посмотрите их в приложении.',
        en: 'the terms of your loan are ready. See them in the app.',
      };
    case 'money-left-behind':
      return {
        ru: `в вашем закрытом кошельке ${formatRubles(notice.amount, 'ru')}. Напишите в поддержку, чтобы получить их на свой последний счёт, или откройте новый аккаунт.`,
        en: `your closed wallet holds ${formatRubles(notice.amount, 'en')}. Contact support to have it paid to your last bank account, or open a new account.`,
      };
    case 'application-rejected':
      return {
        ru: 'заявка на заём отклонена. Причина — в приложении.',
        en: 'your loan application was rejected. See why in the app.',
      };
    case 'loan-cancelled':
      return {
        ru: 'заём отменён и выдан не будет. Причина — в приложении.',
        en: 'your loan is cancelled and will not be paid out. See why in the app.',
      };
    case 'loan-payout-failed':
      return {
        ru: 'перевод на ваш счёт не прошёл. Посмотрите причину в приложении и проверьте реквизиты.',
        en: 'the transfer to your account did not go through. See why in the app, and check your bank details.',
      };
    case 'installment-due':
      return {
        ru: `платёж по займу ${formatRubles(notice.amount, 'ru')} должен поступить не позднее ${dottedDate(notice.dueDate)}. ${notice.besideArrears ? 'Это помимо просрочки: её нужно погасить сейчас. ' : ''}Реквизиты — в приложении.`,
        en: `a loan installment of ${formatRubles(notice.amount, 'en')} must reach us by ${dottedDate(notice.dueDate)}. ${notice.besideArrears ? 'It comes on top of the arrears, which are due now. ' : ''}Payment details are in the app.`,
      };
    // A payment made on time is unknown until the bank's statement is imported.
    case 'arrears-reminder': {
      const { days, amount, defaultOn } = notice;
      const deadline = defaultOn && dottedDate(defaultOn);
      return {
        ru: `платёж пока не зачислен, срок прошёл ${days} дн. назад. Если вы уже заплатили, мы учтём его днём поступления. Если нет, сегодня к оплате ${formatRubles(amount, 'ru')}. ${deadline ? `Если не погасить просрочку, ${deadline} наступит дефолт, и вернуть нужно будет весь долг. ` : ''}Реквизиты — в приложении.`,
        en: `a payment due ${days} ${days === 1 ? 'day' : 'days'} ago has not been credited. If you have paid, it counts from the day it arrived. If not, there is ${formatRubles(amount, 'en')} to pay today. ${deadline ? `Unless you pay, it will be in default on ${deadline}, and the whole debt will be due. ` : ''}Payment details are in the app.`,
      };
    }
    // Only one that fell short is sent.
    case 'repayment-received':
      return {
        ru: `платёж ${formatRubles(notice.amount, 'ru')} получен, но не хватает ${formatRubles(notice.short, 'ru')}. Сумма к оплате на сегодня — в приложении.`,
        en: `your payment of ${formatRubles(notice.amount, 'en')} arrived, but is ${formatRubles(notice.short, 'en')} short. Today’s sum to pay is in the app.`,
      };
    case 'repayment-reversed':
      return {
        ru: `зачисление ${formatRubles(notice.amount, 'ru')} по займу отменено, долг пересчитан. Подробности — в приложении.`,
        en: `a payment of ${formatRubles(notice.amount, 'en')} on your loan was reversed, and the debt recalculated. See the app.`,
      };
    case 'debt-arose':
      return {
        ru: `ошибочное зачисление отменено, и в кошельке не хватило ${formatRubles(notice.amount, 'ru')}. Этот долг погасят следующие поступления.`,
        en: `a credit made in error was taken back, and your wallet was ${formatRubles(notice.amount, 'en')} short. Later credits will repay this debt.`,
      };
    // One from before format 5 may still be waiting.
    case 'loan-overdue':
      return {
        ru: 'платёж по займу просрочен. Сумма и реквизиты — в приложении.',
        en: 'your loan is overdue. The sum and payment details are in the app.',
      };
    case 'loan-defaulted':
      return {
        ru: 'по займу наступил дефолт, вернуть нужно весь долг. Сумма и реквизиты — в приложении.',
        en: 'your loan is in default, and the whole debt is due. The sum and payment details are in the app.',
      };
    case 'loan-repaid':
      if (!notice.lateCharge)
        return { ru: 'заём погашен полностью. Спасибо!', en: 'your loan is repaid in full. Thank you!' };
      return {
        ru: `заём погашен, осталось уплатить пени: ${formatRubles(notice.lateCharge, 'ru')}. Реквизиты — в приложении.`,
        en: `your loan is repaid, but a late charge of ${formatRubles(notice.lateCharge, 'en')} is still owed. Payment details are in the app.`,
      };
    case 'restructuring-offered':
      return {
        ru: `вам предложен новый график платежей. Принять его можно в приложении по ${dottedDate(notice.lastDay)}.`,
        en: `you are offered a new repayment schedule. You can accept it in the app through ${dottedDate(notice.lastDay)}.`,
      };
    case 'restructuring-declined':
      return {
        ru: 'в реструктуризации отказано, график остаётся прежним. Причина — в приложении.',
        en: 'the restructuring was declined, and your schedule stays as it is. See why in the app.',
      };
  }
}
