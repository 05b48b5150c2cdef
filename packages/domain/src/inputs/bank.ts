import * as z from 'zod';
import type { BankDetails } from '../bank/model';
import { accountFitsBik, corrAccountFitsBik } from './controlDigits';
import { bankNameInput } from './names';
import { problem, type Problem } from './problems';
import { bareNumber, digitsInput } from './registry';

const RUBLE_ACCOUNT = /^\d{5}810/;
/** A public body's account with the Federal Treasury. It writes rubles as 643, and has no control key. */
const TREASURY_ACCOUNT = /^0\d{4}643/;
/** The single treasury account, which stands where a bank's correspondent account would. */
const SINGLE_TREASURY_ACCOUNT = /^40102810/;
const CARD_NUMBER = /^\d{16}$/;

export const bikInput = digitsInput(9, 'bik');

/** A 20-digit ruble account on its own. Its control key can be checked only beside a BIK. */
export const accountNumberInput = digitsInput(
  20,
  'account',
  bareNumber.refine((text) => !CARD_NUMBER.test(text), problem('card-number')),
).refine((account) => RUBLE_ACCOUNT.test(account) || TREASURY_ACCOUNT.test(account), problem('not-rubles'));

const isAccountAt = (bik: string, account: string): boolean =>
  TREASURY_ACCOUNT.test(account) || accountFitsBik(account, bik);

/** The control key is the same for all banks of a region, so only the last digits tell them apart. */
const isCorrAccountOf = ({ bik, account, corrAccount }: Omit<BankDetails, 'bankName'>): boolean =>
  corrAccountFitsBik(corrAccount, bik) &&
  (TREASURY_ACCOUNT.test(account)
    ? SINGLE_TREASURY_ACCOUNT.test(corrAccount)
    : corrAccount.startsWith('301') && corrAccount.endsWith(bik.slice(-3)));

/** A control key is checked as soon as its field and the BIK are well formed, whatever the rest of the form holds. */
const keyOf = (field: string, wrong: Problem): z.core.$ZodCustomParams => ({
  path: [field],
  error: problem(wrong),
  when: ({ issues }) => issues.every(({ path }) => path?.[0] && path[0] !== 'bik' && path[0] !== field),
});

export const bankAccountInput = z
  .object({ bik: bikInput, account: accountNumberInput })
  .refine((bank) => isAccountAt(bank.bik, bank.account), keyOf('account', 'account'));

const corrAccountInput = digitsInput(20, 'corr-account');

/** All that a payment order needs of any payee's bank or treasury office: to `BankDetails`. */
export const bankDetailsInput = bankAccountInput
  .safeExtend({ bankName: bankNameInput, corrAccount: corrAccountInput })
  .refine(isCorrAccountOf, keyOf('corrAccount', 'corr-account'));

/** An account as a command takes it. A bank that the BIK directory lists needs only its BIK. */
export const namedAccountInput = bankAccountInput
  .safeExtend({ bankName: bankNameInput.nullish(), corrAccount: corrAccountInput.nullish() })
  .refine(
    (bank) => !bank.corrAccount || isCorrAccountOf({ ...bank, corrAccount: bank.corrAccount }),
    keyOf('corrAccount', 'corr-account'),
  );
export type NamedAccount = z.output<typeof namedAccountInput>;

/**
 * How the accounts of each kind of holder begin. Any other is somebody else's, or one in which a bank pools the
 * money of many.
 */
const OWN_ACCOUNTS = {
  person: /^(40817|40820|423|426)/,
  proprietor: /^40802/,
  company: /^40[5-7]/,
};
export type HolderKind = keyof typeof OWN_ACCOUNTS;

export const isAccountOf = (holder: HolderKind, account: string): boolean =>
  OWN_ACCOUNTS[holder].test(account);

/** The details of an account that is its holder's own. */
export const ownAccountInput = (holder: HolderKind): z.ZodType<BankDetails, BankDetails> =>
  bankDetailsInput.refine(
    ({ account }) => isAccountOf(holder, account),
    keyOf('account', `${holder}-account`),
  );

/**
 * The problem that stops a stored account from being paid: an earlier release saved it under looser rules.
 * The bank's name never does, since an order respells it.
 */
export const faultOf = (holder: HolderKind, details: BankDetails): string | undefined =>
  ownAccountInput(holder)
    .safeParse(details)
    .error?.issues.find(({ path }) => path[0] !== 'bankName')?.message;
