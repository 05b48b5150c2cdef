import * as z from 'zod';
import { accountFitsBik, corrAccountFitsBik } from './controlDigits';
import { problem, type Problem } from './problems';
import { bareNumber, digitsInput } from './registry';
import { textInput } from './text';

const RUBLE_ACCOUNT = /^\d{5}810/;
const CARD_NUMBER = /^\d{16}$/;

const bik = digitsInput(9, 'bik');

/** A 20-digit ruble account on its own. Its control key can be checked only beside a BIK. */
export const accountNumberInput = digitsInput(
  20,
  'account',
  bareNumber.refine((text) => !CARD_NUMBER.test(text), problem('card-number')),
).regex(RUBLE_ACCOUNT, problem('not-rubles'));

/** A control key is checked as soon as its field and the BIK are well formed, whatever the rest of the form holds. */
const keyOf = (field: string, wrong: Problem): z.core.$ZodCustomParams => ({
  path: [field],
  error: problem(wrong),
  when: ({ issues }) => issues.every(({ path }) => path?.[0] && path[0] !== 'bik' && path[0] !== field),
});

export const bankAccountInput = z
  .object({ bik, account: accountNumberInput })
  .refine((bank) => accountFitsBik(bank.account, bank.bik), keyOf('account', 'account'));

/** All that a payment order needs of the payee's bank: to `BankDetails`. */
export const bankDetailsInput = bankAccountInput
  .safeExtend({
    bankName: textInput(160),
    corrAccount: digitsInput(20, 'corr-account').startsWith('301', problem('corr-account')),
  })
  .refine((bank) => corrAccountFitsBik(bank.corrAccount, bank.bik), keyOf('corrAccount', 'corr-account'));
