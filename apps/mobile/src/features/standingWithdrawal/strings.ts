import { defineStrings } from '@lepta/ui';

export const standingStrings = defineStrings('standingWithdrawal', {
  ru: {
    title: 'Регулярный вывод',
    gathered: 'Накоплено к выводу',
    next: 'Следующая дата\u00a0— {{date, day}}',
    expected: 'Ожидается к\u00a0{{date, day}}',
    pitch: 'Выплаты заёмщиков сами уходят на ваш счёт, без продажи займов и комиссий.',
    stopped: 'Регулярный вывод остановлен',
    cashOut:
      'Пока идёт вывод с продажей, выплаты уходят в банк вместе с ним. Регулярный вывод продолжится после него.',
    what: 'Что выводить',
    sends: { repayments: 'Все выплаты', income: 'Только доход' },
    sendsHint: {
      repayments: 'Основной долг, проценты и пени. Портфель будет постепенно уменьшаться.',
      income: 'Проценты и пени. Основной долг остаётся в кошельке, его можно вложить снова.',
    },
    when: 'Как часто',
    every: { week: 'Раз в неделю', month: 'Раз в месяц' },
    rules:
      'Выводим то, что поступило после включения и осталось в кошельке. Пополнения не выводим. Автоинвест отложенные деньги не тратит.',
    forecast: {
      title: 'Ожидается по графику',
      none: 'Без перевода',
      note: 'Это расчёт, а не обещание: заёмщик может заплатить раньше, позже или не заплатить. Просроченные займы не учтены. Сумма меньше {{minimum}} ждёт следующей даты.',
      empty: 'К ближайшим датам не ожидается выплат, которых хватило бы на перевод.',
    },
    history: 'Последние переводы',
    outcome: {
      sent: 'Передано на вывод',
      returned: 'Вернулось в кошелёк',
      'too-small': 'Мало для перевода',
      nothing: 'Нечего было выводить',
      'cash-out': 'Шёл вывод с продажей',
    },
    start: 'Включить',
    change: 'Сохранить изменения',
    nextDate: 'Ближайшая дата',
    untilStopped: 'Дальше переводы идут без кода, пока вы их не остановите.',
    done: 'Регулярный вывод включён',
    stop: {
      button: 'Остановить вывод',
      title: 'Остановить регулярный вывод?',
      message:
        'Накопленное останется в кошельке, и автоинвест, если он включён, сможет его вложить. Уже созданные переводы не отменятся.',
      confirm: 'Остановить',
    },
  },
  en: {
    title: 'Regular withdrawal',
    gathered: 'Gathered so far',
    next: 'The next date is {{date, day}}',
    expected: 'Expected by {{date, day}}',
    pitch: 'What borrowers pay goes to your bank by itself, with no sales and no fees.',
    stopped: 'Your regular withdrawal has stopped',
    cashOut:
      'While your cash-out runs, repayments go to the bank with it. The regular withdrawal carries on afterwards.',
    what: 'What to send',
    sends: { repayments: 'All repayments', income: 'Income only' },
    sendsHint: {
      repayments: 'Principal, interest and late charges. Your portfolio will slowly shrink.',
      income: 'Interest and late charges. Principal stays in your wallet, to be invested again.',
    },
    when: 'How often',
    every: { week: 'Weekly', month: 'Monthly' },
    rules:
      'It sends what has come in since you turned it on and is still in your wallet, and never a deposit. Auto-invest leaves that money alone.',
    forecast: {
      title: 'Expected on schedule',
      none: 'No transfer',
      note: 'This is an estimate, not a promise: a borrower may pay early, late or never. Overdue loans are left out. Less than {{minimum}} waits for the next date.',
      empty: 'Your loans are not expected to pay enough for a transfer by the next few dates.',
    },
    history: 'Latest transfers',
    outcome: {
      sent: 'Withdrawal ordered',
      returned: 'Returned to your wallet',
      'too-small': 'Too little to send',
      nothing: 'Nothing to send',
      'cash-out': 'A cash-out was running',
    },
    start: 'Turn on',
    change: 'Save changes',
    nextDate: 'Next date',
    untilStopped: 'Transfers then go without a code, until you stop them.',
    done: 'Regular withdrawal is on',
    stop: {
      button: 'Stop withdrawing',
      title: 'Stop the regular withdrawal?',
      message:
        'What has gathered stays in your wallet, where auto-invest can use it if it is on. Transfers already ordered still go.',
      confirm: 'Stop',
    },
  },
});
