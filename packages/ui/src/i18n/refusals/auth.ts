import type { AuthRefusal } from '@lepta/domain';
import { withRetryTime, type RefusalWording } from './wording';

export const authRefusals: RefusalWording<AuthRefusal> = {
  'wrong-code': ({ attemptsLeft }) => ({
    ru: `Неверный код. Осталось попыток: ${attemptsLeft}.`,
    en: `Wrong code. Attempts left: ${attemptsLeft}.`,
  }),
  'code-expired': {
    ru: 'Срок действия кода истёк. Запросите новый.',
    en: 'The code has expired. Request a new one.',
  },
  'too-many-attempts': {
    ru: 'Слишком много попыток. Запросите новый код.',
    en: 'Too many attempts. Request a new code.',
  },
  'resend-too-soon': ({ retryInSeconds }) => ({
    ru: `Новый код можно запросить через ${retryInSeconds} с.`,
    en: `You can request a new code in ${retryInSeconds} s.`,
  }),
  'too-many-codes': withRetryTime({
    ru: 'Запрошено слишком много кодов.',
    en: 'Too many codes were requested.',
  }),
  'delivery-failed': {
    ru: 'Не удалось отправить код. Попробуйте ещё раз.',
    en: 'The code could not be sent. Try again.',
  },
};
