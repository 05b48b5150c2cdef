import { defineStrings } from '@lepta/ui';

export const moneyStrings = defineStrings('money', {
  ru: {
    block: {
      offline: 'Без связи операции с деньгами недоступны.',
      unreachable: 'Операции станут доступны, когда сервер ответит.',
      unsettled: 'Дождитесь результата предыдущей операции.',
      none: 'Чтобы проводить операции, пройдите проверку личности.',
      pending: 'Операции станут доступны после проверки личности.',
      rejected: 'Проверка личности не пройдена. Исправьте анкету в профиле.',
    },
    lost: {
      unknown: { title: 'Уточняем результат операции', hint: 'Ответ не пришёл. Дважды она не пройдёт.' },
      done: { title: 'Операция прошла', hint: 'Связь прервалась, но повторять её не нужно.' },
      'not-done': { title: 'Операция не прошла', hint: 'Ничего не изменилось. Для повтора нужен новый код.' },
    },
  },
  en: {
    block: {
      offline: 'Money actions are unavailable offline.',
      unreachable: 'Money actions resume once the server responds.',
      unsettled: 'Wait for the outcome of your previous action.',
      none: 'Pass the identity check to unlock money actions.',
      pending: 'Money actions unlock once your identity check is approved.',
      rejected: 'Your identity check was rejected. Correct it in Profile.',
    },
    lost: {
      unknown: { title: 'Checking what happened', hint: 'No answer came. It cannot go through twice.' },
      done: {
        title: 'Your action went through',
        hint: 'The connection dropped, but there is no need to repeat it.',
      },
      'not-done': {
        title: 'Your action did not go through',
        hint: 'Nothing has changed. Another try needs a new code.',
      },
    },
  },
});
