import type { RefusalWording } from './wording';

/** The ways in which a call can end without the server's answer. */
export interface NetworkFailure {
  reason: 'offline' | 'unreachable' | 'outcome-unknown' | 'unexpected';
}

export const networkFailures: RefusalWording<NetworkFailure> = {
  offline: {
    ru: 'Нет связи. Подключитесь к интернету и повторите.',
    en: 'You are offline. Connect to the internet and try again.',
  },
  unreachable: {
    ru: 'Сервер не отвечает. Проверьте связь и повторите.',
    en: 'The server is not responding. Check your connection and try again.',
  },
  'outcome-unknown': {
    ru: 'Ответ не пришёл, и результат пока неизвестен. Дважды операция не пройдёт.',
    en: 'No answer came, so the outcome is not known yet. It cannot go through twice.',
  },
  unexpected: { ru: 'Что-то пошло не так. Попробуйте ещё раз.', en: 'Something went wrong. Try again.' },
};
