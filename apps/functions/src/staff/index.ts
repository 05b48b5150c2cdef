import type { CalendarTask, staffCommands } from '@lepta/domain';
import { retrySetAside } from '../core/jobs/retry';
import type { Subject } from '../core/subject';
import { movePayByDays, saveCalendarYear } from './calendar';
import { addStaff, setStaffRoles } from './members';
import { proposeBankDetails, saveOperator, saveTariff } from './operator';

export const staff = (): Subject<typeof staffCommands, CalendarTask> => ({
  handlers: {
    addStaff,
    setStaffRoles,
    saveOperator,
    saveTariff,
    saveCalendarYear,
    retrySetAside,
    proposeBankDetails,
  },
  jobs: { 'move-pay-by-days': movePayByDays },
});
