import {
  MIN_INVESTMENT,
  type AutoInvestRefusal,
  type BasketRefusal,
  type InvestingRefusal,
} from '@lepta/domain';
import { withLargest, withRetryTime, type RefusalWording } from './wording';

export const investingRefusals: RefusalWording<InvestingRefusal | AutoInvestRefusal | BasketRefusal> = {
  'loan-not-open': {
    ru: 'Сбор средств по этому займу завершён.',
    en: 'This loan is no longer raising money.',
  },
  'own-loan': {
    ru: 'Нельзя инвестировать в заём своего бизнеса.',
    en: 'You cannot invest in your own business’s loan.',
  },
  'below-minimum': withLargest(({ minimum }, { unmaskedMoney: money }) => ({
    ru: `Минимальная сумма — ${money(minimum)}.`,
    en: `The minimum is ${money(minimum)}.`,
  })),
  'exceeds-remainder': withLargest(({ maximum, largest }, { unmaskedMoney: money }) => ({
    ru: `Это больше, чем осталось собрать.${largest === undefined ? ` Максимум — ${money(maximum)}.` : ''}`,
    en: `That is more than is left to raise.${largest === undefined ? ` The maximum is ${money(maximum)}.` : ''}`,
  })),
  'remainder-too-small': withLargest(({ lower, upper }, { unmaskedMoney: money }) => {
    const choices = [lower, upper].flatMap((amount) => (amount ? money(amount) : []));
    return {
      ru: `Остаток меньше ${money(MIN_INVESTMENT)} никто не сможет вложить.${choices[0] ? ` Вложите ${choices.join(' или ')}.` : ''}`,
      en: `Nobody could invest a remainder under ${money(MIN_INVESTMENT)}.${choices[0] ? ` Invest ${choices.join(' or ')}.` : ''}`,
    };
  }),
  'yearly-limit': withLargest(({ remaining }, { money }) => ({
    ru: `Превышен годовой лимит. Остаток лимита — ${money(remaining)}.`,
    en: `That passes your yearly limit. The remaining limit is ${money(remaining)}.`,
  })),
  'per-loan-maximum': withLargest(({ maximum, remaining, largest }, { money }) => {
    const ru = `В один заём можно вложить не больше ${money(maximum)}`;
    const en = `You can put at most ${money(maximum)} in one loan`;
    if (remaining >= maximum || largest !== undefined) return { ru: `${ru}.`, en: `${en}.` };
    if (remaining === 0)
      return {
        ru: `${ru}. В этом вы уже достигли предела.`,
        en: `${en}, and have reached that in this one.`,
      };
    return {
      ru: `${ru}. В этот — ещё ${money(remaining)}.`,
      en: `${en}, and ${money(remaining)} more in this one.`,
    };
  }),
  'too-many-auto-invest-changes': withRetryTime({
    ru: 'Сегодня настройки менялись слишком часто. Выключить автоинвест можно в любой момент.',
    en: 'The settings were changed too often today. You can still switch auto-invest off.',
  }),
  'too-many-blocked-borrowers': ({ maximum }) => ({
    ru: `В стоп-листе может быть не больше ${maximum} заёмщиков. Сначала уберите из него кого-нибудь.`,
    en: `You can block at most ${maximum} borrowers. Unblock one first.`,
  }),
  'basket-filling': {
    ru: 'Предыдущая сумма ещё вкладывается. Дождитесь итога и повторите.',
    en: 'Your last sum is still being invested. Wait for its receipt and try again.',
  },
  'cashing-out': {
    ru: 'Идёт вывод с продажей. Чтобы вложить сумму, сначала остановите его.',
    en: 'A cash-out is running. Stop it before you invest a sum.',
  },
  'too-many-plans': withRetryTime({
    ru: 'Слишком много расчётов за этот час.',
    en: 'You have asked for too many plans this hour.',
  }),
  'no-reservation': { ru: 'У вас нет резерва в этом займе.', en: 'You have no reservation in this loan.' },
};
