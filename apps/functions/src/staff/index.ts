import type { CalendarTask, staffCommands } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { movePayByDays, saveCalendarYear } from './calendar';
import { addStaff, setStaffRoles } from './members';
import {
  approveBankDetails,
  declineBankDetails,
  proposeBankDetails,
  saveOperator,
  saveTariff,
} from './operator';

export const staff = (): Subject<typeof staffCommands, CalendarTask> => ({
  handlers: {
    addStaff,
    setStaffRoles,
    saveOperator,
    saveTariff,
    saveCalendarYear,
    proposeBankDetails,
    approveBankDetails,
    declineBankDetails,
  },
  jobs: { 'move-pay-by-days': movePayByDays },
});
