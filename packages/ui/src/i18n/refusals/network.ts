import type { RefusalWording } from './wording';

/** The ways in which a call can end without the server's answer. */
export interface NetworkFailure {
  reason: 'offline' | 'unreachable' | 'outcome-unknown' | 'unexpected';
}

/** In the past tense, since they stay on screen after the connection is back. */
export const networkFailures: RefusalWording<NetworkFailure> = {
  offline: {
    ru: 'Запрос не отправлен: не было связи. Проверьте подключение и повторите.',
    en: 'You were offline, so this was not sent. Check your connection and try again.',
  },
  unreachable: {
    ru: 'Сервер не ответил. Проверьте связь и повторите.',
    en: 'The server did not respond. Check your connection and try again.',
  },
  'outcome-unknown': {
    ru: 'Ответ не пришёл, и результат неизвестен. Повторите: дважды операция не пройдёт.',
    en: 'No answer came, so the outcome is not known. Try again: it cannot go through twice.',
  },
  unexpected: { ru: 'Что-то пошло не так. Попробуйте ещё раз.', en: 'Something went wrong. Try again.' },
};
