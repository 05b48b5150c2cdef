import { defineStrings } from '@lepta/ui';

export const newSignInStrings = defineStrings('newSignIn', {
  ru: {
    open: 'Сменить телефон или почту',
    title: 'Смена входа',
    present: 'Сейчас',
    next: 'Станет',
    identifier: 'Новый телефон или почта',
    hint: 'Пришлём два кода: на нынешний контакт и на новый. Если нынешний потерян, напишите в поддержку.',
    hold: {
      title: 'Три дня без вывода',
      investor:
        'Так мы защищаем ваши деньги. Сделки на рынке и смена счёта тоже подождут, а ваши предложения будут сняты.',
      borrower:
        'Так мы защищаем ваши деньги. Подождут выплата займа, согласие с его условиями и смена счёта.',
    },
    start: 'Получить код',
    allow: 'Шаг 1 из 2: разрешите смену',
    confirm: 'Шаг 2 из 2: подтвердите новый вход',
    again: 'Начать заново',
    done: 'Вход изменён',
    doneHint: 'Коды будут приходить на {{contact}}',
  },
  en: {
    open: 'Change phone or e-mail',
    title: 'Change sign-in',
    present: 'Now',
    next: 'New',
    identifier: 'New phone or e-mail',
    hint: 'We send two codes: to your present contact, then to the new one. If you have lost the present one, contact support.',
    hold: {
      title: 'No money leaves for three days',
      investor:
        'This protects your money. Market trades and a new bank account wait too, and your offers are withdrawn.',
      borrower:
        'This protects your money. A loan’s payout, accepting its terms and a new bank account all wait.',
    },
    start: 'Get a code',
    allow: 'Step 1 of 2: allow the change',
    confirm: 'Step 2 of 2: confirm the new sign-in',
    again: 'Start again',
    done: 'Sign-in changed',
    doneHint: 'Codes will go to {{contact}}',
  },
});
