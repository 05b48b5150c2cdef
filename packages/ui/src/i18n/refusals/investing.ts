import { MIN_INVESTMENT, type AutoInvestRefusal, type InvestingRefusal } from '@lepta/domain';
import { withRetryTime, type RefusalWording } from './wording';

export const investingRefusals: RefusalWording<InvestingRefusal | AutoInvestRefusal> = {
  'loan-not-open': {
    ru: 'Сбор средств по этому займу завершён.',
    en: 'This loan is no longer raising money.',
  },
  'own-loan': {
    ru: 'Нельзя инвестировать в заём своей компании.',
    en: 'You cannot invest in your own company’s loan.',
  },
  'below-minimum': ({ minimum }, { unmaskedMoney: money }) => ({
    ru: `Минимальная сумма — ${money(minimum)}.`,
    en: `The minimum is ${money(minimum)}.`,
  }),
  'exceeds-remainder': ({ maximum }, { unmaskedMoney: money }) => ({
    ru: `Это больше, чем осталось собрать. Максимум — ${money(maximum)}.`,
    en: `That is more than is left to raise. The maximum is ${money(maximum)}.`,
  }),
  'remainder-too-small': ({ lower, upper }, { unmaskedMoney: money }) => ({
    ru: `Остаток меньше ${money(MIN_INVESTMENT)} никто не сможет вложить. Вложите ${lower ? `${money(lower)} или ` : ''}${money(upper)}.`,
    en: `Nobody could invest a remainder under ${money(MIN_INVESTMENT)}. Invest ${lower ? `${money(lower)} or ` : ''}${money(upper)}.`,
  }),
  'yearly-limit': ({ remaining }, { money }) => ({
    ru: `Превышен годовой лимит. Остаток лимита — ${money(remaining)}.`,
    en: `That passes your yearly limit. The remaining limit is ${money(remaining)}.`,
  }),
  'per-loan-maximum': ({ maximum, remaining }, { money }) => ({
    ru: `В один заём можно вложить не больше ${money(maximum)}${remaining < maximum ? `. В этот — ещё ${money(remaining)}` : ''}.`,
    en: `You can put at most ${money(maximum)} in one loan${remaining < maximum ? `, and ${money(remaining)} more in this one` : ''}.`,
  }),
  'too-many-auto-invest-changes': withRetryTime({
    ru: 'Сегодня настройки менялись слишком часто. Выключить автоинвест можно в любой момент.',
    en: 'The settings were changed too often today. You can still switch auto-invest off.',
  }),
  'no-reservation': { ru: 'У вас нет резерва в этом займе.', en: 'You have no reservation in this loan.' },
};
