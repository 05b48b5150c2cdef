import type { RefusalWording } from './wording';

/** The ways in which a call can end without the server's answer. */
export interface NetworkFailure {
  reason: 'offline' | 'unreachable' | 'outcome-unknown';
}

export const networkFailures: RefusalWording<NetworkFailure> = {
  offline: {
    ru: 'Нет связи. Операции с деньгами недоступны.',
    en: 'You are offline. Money actions are unavailable.',
  },
  unreachable: {
    ru: 'Сервер не отвечает. Проверьте связь и повторите.',
    en: 'The server is not responding. Check your connection and try again.',
  },
  'outcome-unknown': {
    ru: 'Ответ не пришёл, и результат пока неизвестен. Дважды операция не пройдёт.',
    en: 'No answer came, so the outcome is not known yet. It cannot go through twice.',
  },
};
