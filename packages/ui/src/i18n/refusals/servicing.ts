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
};
