import { defineStrings } from '@lepta/ui';

export const yearlyLimitStrings = defineStrings('yearlyLimit', {
  ru: {
    title: 'Годовой лимит',
    remaining: 'Остаток на {{year}} год',
    of: 'из {{limit, unmaskedMoney}}',
    used: 'Использованная часть лимита',
    here: 'В Лепте',
    elsewhere: 'На других платформах',
    unanswered: 'Не указано',
    question: {
      title: 'Инвестировали на других платформах в {{year}} году?',
      hint: 'Лимит {{limit, unmaskedMoney}} общий для всех инвестиционных платформ. Вклады и брокерские счета не в счёт. Спрашиваем раз в год.',
      no: 'Нет, только здесь',
      yes: 'Да, указать сумму',
      save: 'Сохранить и продолжить',
      meanwhile:
        'Годовой лимит общий для всех платформ. Пока вы не ответили, автоинвест исходит из вашего прошлого ответа, если он был.',
      answer: 'Ответить',
    },
    declare: 'Другие платформы',
    declareHint:
      'Лимит общий для всех инвестиционных платформ. Если вы вкладывали где-то ещё, укажите сумму — мы её учтём.',
    amount: 'Вложено там за {{year}} год',
    saved: 'Сумма сохранена и учтена в лимите.',
    how: 'Как он считается',
    rules:
      'В лимит входят инвестиции в займы и покупки на вторичном рынке. Возврат резерва восстанавливает лимит, а погашения и продажи — нет. 1\u00a0января по московскому времени отсчёт начинается заново.',
    qualify: 'Инвестировать без лимита',
    qualifyHint: 'Статус квалифицированного инвестора',
    none: 'У вас нет годового лимита',
    noneHint: 'На квалифицированных инвесторов он не распространяется.',
  },
  en: {
    title: 'Yearly limit',
    remaining: 'Remaining for {{year}}',
    of: 'of {{limit, unmaskedMoney}}',
    used: 'The part of the limit that is used',
    here: 'On Lepta',
    elsewhere: 'On other platforms',
    unanswered: 'Not answered',
    question: {
      title: 'Have you invested on other platforms in {{year}}?',
      hint: 'The limit of {{limit, unmaskedMoney}} covers all investment platforms together. Bank deposits and brokerage accounts do not count. We ask once a year.',
      no: 'No, only here',
      yes: 'Yes, enter the sum',
      save: 'Save and continue',
      meanwhile:
        'The yearly limit covers all platforms together. Until you answer, auto-invest goes by your last answer, if you gave one.',
      answer: 'Answer',
    },
    declare: 'Other platforms',
    declareHint:
      'The limit covers all investment platforms together. If you have invested elsewhere, enter the total and we will count it.',
    amount: 'Invested there in {{year}}',
    saved: 'Saved, and counted toward your limit.',
    how: 'How it is counted',
    rules:
      'Investments in loans and purchases on the market count toward it. A refunded reservation restores it; repayments and sales do not. It starts again on 1\u00a0January, Moscow time.',
    qualify: 'Invest without a limit',
    qualifyHint: 'Qualified investor status',
    none: 'You have no yearly limit',
    noneHint: 'It does not apply to qualified investors.',
  },
});
