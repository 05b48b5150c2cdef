import type { CommonRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const commonRefusals: RefusalWording<CommonRefusal> = {
  'invalid-input': {
    ru: 'В данных есть ошибка. Проверьте их и повторите.',
    en: 'Something in the form is not valid. Check it and try again.',
  },
  'signed-out': { ru: 'Сеанс завершён. Войдите снова.', en: 'You have been signed out. Sign in again.' },
  forbidden: { ru: 'У вас нет доступа к этому действию.', en: 'You do not have access to this action.' },
  'not-found': {
    ru: 'Запись не найдена. Обновите данные.',
    en: 'This record was not found. Refresh and try again.',
  },
  'identity-not-approved': {
    ru: 'Операции с деньгами станут доступны после проверки личности.',
    en: 'Money actions unlock once your identity check is approved.',
  },
  'account-frozen': {
    ru: 'Операции по счёту приостановлены. Обратитесь в поддержку.',
    en: 'Your account is frozen. Please contact support.',
  },
  'request-reused': {
    ru: 'Этот запрос уже отправлен с другими данными. Начните заново.',
    en: 'This request was already sent with other details. Start again.',
  },
  'quote-changed': {
    ru: 'Условия изменились. Проверьте их и подтвердите ещё раз.',
    en: 'The details have changed. Check them and confirm again.',
  },
  busy: {
    ru: 'Сервер занят, ничего не изменилось. Повторите через несколько секунд.',
    en: 'The server is busy and nothing has changed. Try again in a few seconds.',
  },
  upgrading: {
    ru: 'Платформа обновляется. Повторите через несколько минут.',
    en: 'The platform is being upgraded. Try again in a few minutes.',
  },
};
