import type { AuditRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const auditRefusals: RefusalWording<AuditRefusal> = {
  'position-unreadable': {
    ru: 'Одна из позиций инвестора повреждена. Сводку можно пересчитать, когда её исправят.',
    en: 'One of the investor’s positions is damaged. The summary can be rebuilt once it is repaired.',
  },
};
