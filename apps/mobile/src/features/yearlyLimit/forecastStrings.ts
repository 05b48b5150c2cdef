import { defineStrings } from '@lepta/ui';

export const forecastStrings = defineStrings('limitForecast', {
  ru: {
    title: 'Прогноз до конца года',
    estimate: 'Оценка: если вкладывать все свободные деньги и выплаты',
    lasts: 'Лимита хватит',
    toYearEnd: 'до конца года',
    left: 'Останется от него',
    runsOut: 'Лимит закончится',
    atOnce: 'сразу',
    limit: 'Лимит',
    usedUp: 'исчерпан',
    idle: 'Будет лежать без дела к\u00a01\u00a0января',
    basis:
      'Считаем, что новые займы выдаются на {{termMonths}}\u00a0месяцев под {{rate, percent}} и гасятся в срок. Просроченные выплаты не учтены.',
    afterTax: 'Налог вычтен.',
    standing: {
      income: 'Доход уходит в банк с регулярным выводом.',
      repayments: 'Все выплаты уходят в банк с регулярным выводом.',
    },
    sendOut: 'Выводить выплаты в банк',
    sendAllOut: 'Выводить все выплаты',
    sendOutHint: 'Регулярный вывод, чтобы деньги не простаивали',
    withdraw: 'Вывести свободные деньги',
    near: {
      soon: 'Годовой лимит на исходе',
      usedUp: 'Годовой лимит исчерпан',
      when: 'По нашей оценке, он закончится {{date}}.',
      idle: 'К\u00a01\u00a0января без дела может остаться около {{idle, money}}.',
      open: 'Что можно сделать',
    },
  },
  en: {
    title: 'The rest of the year',
    estimate: 'An estimate, if you invest all free money and repayments',
    lasts: 'The limit lasts',
    toYearEnd: 'to the year’s end',
    left: 'Left of it by then',
    runsOut: 'The limit runs out',
    atOnce: 'at once',
    limit: 'The limit',
    usedUp: 'is used up',
    idle: 'Standing idle by 1\u00a0January',
    basis:
      'We assume that new loans run for {{termMonths}}\u00a0months at {{rate, percent}} and are repaid on time. Overdue payments are left out.',
    afterTax: 'Tax is taken off.',
    standing: {
      income: 'Your regular withdrawal sends income to the bank.',
      repayments: 'Your regular withdrawal sends all repayments to the bank.',
    },
    sendOut: 'Send repayments to the bank',
    sendAllOut: 'Send all repayments to the bank',
    sendOutHint: 'A regular withdrawal, so that they do not stand idle',
    withdraw: 'Withdraw free money',
    near: {
      soon: 'Your yearly limit is running out',
      usedUp: 'Your yearly limit is used up',
      when: 'We estimate that it will last until {{date}}.',
      idle: 'About {{idle, money}} may stand idle by 1\u00a0January.',
      open: 'See what you can do',
    },
  },
});
