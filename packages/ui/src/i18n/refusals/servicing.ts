import type { ServicingRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const servicingRefusals: RefusalWording<ServicingRefusal> = {
  'loan-not-funded': { ru: 'Заём не ожидает выдачи', en: 'This loan is not waiting to be issued' },
  'loan-payout-in-flight': {
    ru: 'Выплата заёмщику уже в пути. Дождитесь ответа банка',
    en: 'The payout to the borrower is on its way. Wait for the bank’s answer',
  },
  'loan-takes-no-payments': {
    ru: 'По этому займу нет долга: он не выдан или уже погашен',
    en: 'Nothing is owed on this loan: it has not been issued, or is repaid',
  },
  'loan-not-overdue': { ru: 'По займу нет просрочки', en: 'This loan is not overdue' },
  'loan-not-in-collection': { ru: 'Взыскание по займу не ведётся', en: 'This loan is not being collected' },
  'note-date-out-of-range': {
    ru: 'Укажите дату не раньше выдачи займа и не позже сегодняшней',
    en: 'Give a date between the loan’s issue and today',
  },
  'excess-in-flight': {
    ru: 'По займу готовится возврат переплаты. Сначала отметьте эту выплату как непрошедшую',
    en: 'An excess on this loan is about to be returned. Mark that payout as failed first',
  },
  'no-excess': { ru: 'По займу нет переплаты к возврату', en: 'This loan has no excess to return' },
  'loan-not-on-schedule': {
    ru: 'Заём погашен или в дефолте, его график изменить нельзя.',
    en: 'The loan is repaid or in default, so its schedule cannot change.',
  },
  'prepayment-open': {
    ru: 'Заявка на досрочный платёж уже есть. Оплатите или отзовите её.',
    en: 'A prepayment request is already open. Pay it or withdraw it.',
  },
  'too-little-to-prepay': {
    ru: 'Остаток слишком мал для частичного погашения. Заём можно погасить полностью.',
    en: 'Too little is left to prepay in part. You can repay the loan in full.',
  },
  'prepayment-out-of-range': ({ minimum, maximum }, { money }) => ({
    ru: `Досрочно можно внести от ${money(minimum)} до ${money(maximum)}. Большая сумма погасит заём полностью.`,
    en: `You can prepay from ${money(minimum)} to ${money(maximum)}. More would repay the loan in full.`,
  }),
  'prepayment-equals-installment': {
    ru: 'Сумма равна очередному платежу и будет зачтена как он. Укажите другую.',
    en: 'This sum equals the next installment, and would be kept for it. Enter another.',
  },
  'term-set-today': {
    ru: 'Срок сегодня задан реструктуризацией, и сократить его можно с завтрашнего дня. Сейчас можно уменьшить платёж.',
    en: 'Today’s restructuring has set the term, so you can shorten it from tomorrow. You can lower the payments now.',
  },
  'no-prepayment': {
    ru: 'Заявка уже исполнена, отозвана или истекла.',
    en: 'The request has been applied or withdrawn, or has run out.',
  },
  'restructuring-open': {
    ru: 'По этому займу уже есть запрос или предложение.',
    en: 'This loan already has a request or an offer.',
  },
  'no-restructuring': {
    ru: 'Запрос или предложение больше не действует.',
    en: 'The request or offer is no longer open.',
  },
  'exceeds-late-charge': ({ owed }, { money }) => ({
    ru: `Списать можно не больше начисленных пеней: ${money(owed)}.`,
    en: `No more than the late charge that is owed can be waived: ${money(owed)}.`,
  }),
};
