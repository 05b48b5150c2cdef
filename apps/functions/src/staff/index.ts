import type { staffCommands } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { addStaff, setStaffRoles } from './members';
import {
  approveBankDetails,
  declineBankDetails,
  proposeBankDetails,
  saveOperator,
  saveTariff,
} from './operator';

export const staff = (): Subject<typeof staffCommands> => ({
  handlers: {
    addStaff,
    setStaffRoles,
    saveOperator,
    saveTariff,
    proposeBankDetails,
    approveBankDetails,
    declineBankDetails,
  },
  jobs: {},
});
