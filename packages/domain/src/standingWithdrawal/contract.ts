import * as z from 'zod';
import type { BankDetails } from '../bank/model';
import type { Day } from '../calendar';
import { answers, confirmed, direct, noInput, once } from '../commands/define';
import { STANDING_PERIODS, STANDING_SENDS, type ExpectedReceipt, type StandingTerms } from './model';

export const standingWithdrawalCommands = {
  /** Starts one, or changes the one that runs. */
  placeStandingWithdrawal: confirmed(
    'investor',
    z.object({ sends: z.enum(STANDING_SENDS), every: z.enum(STANDING_PERIODS) }),
    answers<null, StandingTerms & { account: BankDetails; nextOn: Day }>(),
  ),
  stopStandingWithdrawal: once('investor', noInput, answers()),
  /** What loans that are not late should pay the caller in the months that are forecast, soonest first. */
  listExpectedReceipts: direct('investor', noInput, answers<ExpectedReceipt[]>()),
};
