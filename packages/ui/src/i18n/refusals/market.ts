import type { MarketRefusal } from '@lepta/domain';
import { withRetryTime, type RefusalWording } from './wording';

export const marketRefusals: RefusalWording<MarketRefusal> = {
  'offer-unavailable': { ru: 'Предложение больше недоступно', en: 'Offer no longer available' },
  'own-offer': { ru: 'Нельзя купить своё предложение', en: 'You cannot buy your own offer' },
  'offer-sold': { ru: 'Это предложение уже купили', en: 'This offer has already been bought' },
  'too-many-repricings': withRetryTime({
    ru: 'Сегодня цены менялись слишком часто. Снять предложения с продажи можно в любой момент.',
    en: 'Prices were changed too often today. You can still withdraw your offers.',
  }),
  'position-not-active': ({ companyName }) => ({
    ru: `${companyName}: продать можно только действующую позицию без просрочки`,
    en: `${companyName}: only an active position that is not overdue can be sold`,
  }),
  'already-listed': ({ companyName }) => ({
    ru: `${companyName}: позиция уже выставлена на продажу`,
    en: `${companyName}: this position is already on sale`,
  }),
  'installment-unpaid': ({ companyName }) => ({
    ru: `${companyName}: сделки приостановлены, пока не поступит очередной платёж`,
    en: `${companyName}: trading is paused until the installment that is due arrives`,
  }),
  'position-set-aside': ({ companyName }) => ({
    ru: `${companyName}: мы проверяем расчёты по этой позиции. Сделки с ней пока приостановлены`,
    en: `${companyName}: we are checking this position’s payments. It cannot be traded for now`,
  }),
  'payout-running': ({ companyName }) => ({
    ru: `${companyName}: идут расчёты по займу. Повторите через минуту`,
    en: `${companyName}: the loan’s payments are being settled. Try again in a minute`,
  }),
};
