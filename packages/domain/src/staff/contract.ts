import * as z from 'zod';
import type { BankDetails } from '../bank/model';
import { answers, documentId, once, seconded } from '../commands/define';
import {
  namedAccountInput,
  blankAsNull,
  companyInnInput,
  emailInput,
  identifierInput,
  kppInput,
  nameInput,
  ogrnInput,
  printedTextInput,
  problem,
  textInput,
} from '../inputs';
import { MAX_ITEMS_RETRIED } from '../jobs';
import { percent } from '../money';
import { calendarYearInput, type CalendarRefusal } from './calendar';
import { MAX_FEE_PERCENT, MAX_LATE_CHARGE_RATE, STAFF_ROLES, type StaffRole } from './model';

export type StaffRefusal =
  | CalendarRefusal
  | { reason: 'second-admin-first' }
  | { reason: 'closes-client-account' }
  | { reason: 'last-admin' }
  | { reason: 'operator-details-first' }
  | { reason: 'record-changed' }
  | { reason: 'already-proposed' }
  | { reason: 'own-proposal' };

const roles = z.array(z.enum(STAFF_ROLES)).max(STAFF_ROLES.length);
const fee = percent(0, MAX_FEE_PERCENT);

export const staffCommands = {
  addStaff: seconded(
    ['admin'],
    z.object({
      identifier: identifierInput,
      name: textInput(100),
      roles: roles.min(1, problem('required')),
      /** Agrees to close the account of a client who has this sign-in and has sent no identity check. */
      closeClientAccount: z.boolean().nullish(),
    }),
    answers<{ staffId: string }, { roles: StaffRole[] }>(),
  ),
  /** Only a wider role needs a second admin. No roles at all revokes access. */
  setStaffRoles: seconded(
    ['admin'],
    z.object({ staffId: documentId, roles }),
    answers<null, { roles: StaffRole[] }>(),
  ),

  saveOperator: once(
    ['admin'],
    z.object({
      legalName: nameInput,
      inn: companyInnInput,
      kpp: kppInput,
      ogrn: ogrnInput,
      registerEntry: blankAsNull(printedTextInput(100)),
      supportEmail: emailInput,
    }),
  ),
  /** Without `lateChargeRate`, the one in force stays. */
  saveTariff: once(
    ['admin'],
    z.object({
      originationFeePercent: fee,
      sellerFeePercent: fee,
      lateChargeRate: percent(0, MAX_LATE_CHARGE_RATE).nullish(),
    }),
  ),
  saveCalendarYear: once(['admin'], calendarYearInput),
  /** An item that is gone, or is being retried already, is passed over. */
  retrySetAside: once(
    ['treasury', 'credit'],
    z.object({ itemIds: z.array(documentId).min(1).max(MAX_ITEMS_RETRIED) }),
  ),
  proposeBankDetails: seconded(['treasury'], namedAccountInput, answers<never, BankDetails>()),
};
