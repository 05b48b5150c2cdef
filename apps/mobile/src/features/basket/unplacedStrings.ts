import { defineStrings } from '@lepta/ui';

export const unplacedStrings = defineStrings('basketUnplaced', {
  ru: {
    title: 'Не вложим {{amount, unmaskedMoney}}',
    causes: '{{first}} и\u00a0ещё\u00a0{{others}}',
    notTaken: 'Эти деньги мы не спишем',
    none: { title: 'Распределили всё', hint: 'В пределах ваших лимитов' },
    cause: {
      'insufficient-balance': { title: 'Не хватает денег', hint: 'В кошельке только {{available, money}}.' },
      debt: {
        title: 'Долг перед платформой',
        hint: 'Сначала из кошелька будет погашен долг {{debt, money}}.',
      },
      'yearly-limit': {
        title: 'Сверх годового лимита',
        hint: 'В этом году можно вложить ещё {{remaining, money}}.',
      },
      'leg-limit': {
        title: 'Слишком много покупок',
        hint: 'Один код подтверждает до {{maximum}} покупок. Остальное можно вложить следом.',
      },
      'macro-cap': {
        title: 'Сверх предела стратегии',
        hint: 'Доля одного макрорейтинга уже достигла {{share, percent}}, а других сейчас мало. Со своими фильтрами предела нет.',
      },
      dropped: { title: 'Исключено вами', hint: 'В остальные покупки больше не помещается.' },
      'money-held': {
        title: 'Рынок пока закрыт',
        hint: 'После смены контакта для входа он откроется {{until, dateTime}}.',
      },
      price: {
        title: 'Цена выше вашей',
        hint: 'Эти предложения дороже {{maxPrice, percent}} от остатка долга.',
      },
      filters: {
        title: 'Не подходит по условиям',
        hint: 'Есть займы с другим рейтингом, ставкой или сроком.',
      },
      blemished: {
        title: 'Были трудности с платежами',
        hint: 'Стратегия не берёт займы с просрочкой в прошлом или реструктуризацией. Со своими фильтрами они войдут в план.',
      },
      'blocked-borrowers': { title: 'Стоп-лист', hint: 'Заёмщиков из вашего стоп-листа мы пропустили.' },
      'per-loan-maximum': {
        title: 'Сверх максимума на заём',
        hint: 'В один заём можно вложить до {{maximum, money}}. Остаток автоинвест может вкладывать в новые займы.',
      },
      'no-supply': {
        title: 'Больше нечего купить',
        hint: 'Загляните позже или поручите автоинвесту покупать новые займы.',
      },
    },
    remedy: {
      Deposit: 'Пополнить кошелёк',
      YearlyLimit: 'Подробнее о лимите',
      BlockedBorrowers: 'Открыть стоп-лист',
      AutoInvest: 'Открыть автоинвест',
      change: 'Изменить условия',
      restore: 'Вернуть всё в план',
    },
  },
  en: {
    title: '{{amount, unmaskedMoney}} is left over',
    causes: '{{first}}, and\u00a0{{others}}\u00a0more',
    notTaken: 'This money is not taken',
    none: { title: 'Nothing is left over', hint: 'All is within your limits' },
    cause: {
      'insufficient-balance': {
        title: 'Not enough money',
        hint: 'Your wallet has only {{available, money}}.',
      },
      debt: { title: 'Debt to the platform', hint: 'Your wallet first repays a debt of {{debt, money}}.' },
      'yearly-limit': {
        title: 'Over the yearly limit',
        hint: 'You can invest {{remaining, money}} more this year.',
      },
      'leg-limit': {
        title: 'Too many purchases',
        hint: 'One code confirms up to {{maximum}} purchases. You can invest the rest straight after.',
      },
      'macro-cap': {
        title: 'Over the strategy’s cap',
        hint: 'One macro rating has already reached {{share, percent}} of the plan, and the others are scarce now. Your own filters have no cap.',
      },
      dropped: { title: 'Dropped by you', hint: 'The other purchases can take no more.' },
      'money-held': {
        title: 'The market is closed for now',
        hint: 'After your change of sign-in, it opens on {{until, dateTime}}.',
      },
      price: {
        title: 'Above your price',
        hint: 'These offers cost more than {{maxPrice, percent}} of their principal.',
      },
      filters: { title: 'Outside your terms', hint: 'There are loans of another rating, rate or term.' },
      blemished: {
        title: 'Past trouble with payments',
        hint: 'A strategy takes no loan that was late or restructured. Your own filters let them in.',
      },
      'blocked-borrowers': {
        title: 'Blocked borrowers',
        hint: 'We left out the borrowers that you blocked.',
      },
      'per-loan-maximum': {
        title: 'Over the maximum per loan',
        hint: 'One loan can take up to {{maximum, money}}. Auto-invest can put the rest in new loans.',
      },
      'no-supply': {
        title: 'Nothing else to buy',
        hint: 'Look again later, or let auto-invest buy new loans as they come.',
      },
    },
    remedy: {
      Deposit: 'Fund your wallet',
      YearlyLimit: 'About the limit',
      BlockedBorrowers: 'See blocked borrowers',
      AutoInvest: 'Open auto-invest',
      change: 'Change the terms',
      restore: 'Bring them all back',
    },
  },
});
