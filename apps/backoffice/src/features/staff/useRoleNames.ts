import type { Language, StaffRole } from '@lepta/domain';
import { useLanguage } from '@lepta/ui';

const NAMES: Record<StaffRole, Record<Language, string>> = {
  admin: { ru: 'Администратор', en: 'Admin' },
  compliance: { ru: 'Комплаенс', en: 'Compliance' },
  credit: { ru: 'Кредитный отдел', en: 'Credit' },
  treasury: { ru: 'Казначейство', en: 'Treasury' },
};

export const roleNames = (roles: StaffRole[], language: Language): string =>
  roles.map((role) => NAMES[role][language]).join(', ');

/** Words one role, or a list of them. */
export function useRoleNames(): (...roles: StaffRole[]) => string {
  const language = useLanguage();
  return (...roles) => roleNames(roles, language);
}
