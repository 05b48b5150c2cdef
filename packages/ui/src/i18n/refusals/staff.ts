import type { StaffRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const staffRefusals: RefusalWording<StaffRefusal> = {
  'last-admin': {
    ru: 'Это последний администратор. Сначала назначьте другого.',
    en: 'This is the last admin. Appoint another one first.',
  },
  'operator-details-first': {
    ru: 'Сначала сохраните данные оператора.',
    en: 'Save the operator’s details first.',
  },
  'bank-change-pending': {
    ru: 'Другое изменение реквизитов уже ждёт решения.',
    en: 'Another change of bank details is waiting for a decision.',
  },
  'already-proposed': {
    ru: 'Такое предложение уже ждёт подтверждения.',
    en: 'Such a proposal is already waiting for approval.',
  },
  'own-proposal': {
    ru: 'Это должен подтвердить другой сотрудник.',
    en: 'Another member of staff must approve this.',
  },
};
