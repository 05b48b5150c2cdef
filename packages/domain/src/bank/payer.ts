import { inBankSpelling } from '../inputs/letters';
import { wordsOf } from '../inputs/text';
import type { Payee } from './model';

type Payer = Pick<Payee, 'name' | 'inn' | 'account'>;

export interface WalletOwner {
  name: string;
  inn: string;
  /** False for a sole proprietor, who pays as a person. */
  isCompany: boolean;
}

const PERSON_INN = /^(?!0+$)\d{12}$/;
/** The Treasury's, a state body's or a company's. */
const ORGANISATION_ACCOUNT = /^(0|40[1-7])/;
const CLIENT_ACCOUNT = /^(0|40[1-8]|4[12]|$)/;

export const isTreasuryAccount = (account: string): boolean => account.startsWith('0');

/** Banks send many people's transfers from one account of their own, such as 30233. */
export const isBanksOwnAccount = (account: string): boolean => !CLIENT_ACCOUNT.test(account);

const BANK_WORD = /(банка?|bank)$|^([поз]?ао|ооо|а?кб|р?нко|филиал|отделение)$/;
const BEFORE_A_NAME = /^(?:[\d\s,:]|инн(?!\p{L})|ип\s|(?:индивидуальный )?предприниматель\s)+/iu;
const AFTER_A_NAME = /[\d,;(]|\s(?:инн|ип|индивидуальный предприниматель|[рл]\/сч?)(?!\p{L})/iu;

const nameIn = (part: string): string => part.replace(BEFORE_A_NAME, '').split(AFTER_A_NAME)[0]?.trim() ?? '';

function isBank(part: string): boolean {
  const [beforeAccount = ''] = part.split(/\d{20}/);
  return wordsOf(nameIn(part)).length < 2 || wordsOf(beforeAccount).some((word) => BANK_WORD.test(word));
}

/**
 * The name part of a payer's field, or '' if it names only the bank. A person's reads `NAME//ADDRESS//`,
 * `NAME р/с ACCOUNT в BANK` or `BANK//NAME//NUMBER//ADDRESS//`.
 */
export function payerName({ name, account }: Omit<Payer, 'inn'>): string {
  if (ORGANISATION_ACCOUNT.test(account)) return name;
  const [first = '', second = ''] = name.split('//');
  return nameIn(isBank(first) ? second : first);
}

const comparable = (name: string): string[] => wordsOf(inBankSpelling(name));

/** With a patronymic to tell them apart, the family name may stand last. */
const surnameLast = (words: string[]): string[] =>
  words.length > 2 ? [...words.slice(1), ...words.slice(0, 1)] : words;

const areSame = (one: string[], other: string[]): boolean => one.join() === other.join();

/** Why a transfer cannot be taken for the owner's, or null if it is theirs. */
export function doubtAboutPayer(payer: Payer, owner: WalletOwner): 'not-the-owner' | 'payer-unknown' | null {
  if (payer.inn === owner.inn) return null;
  if (PERSON_INN.test(payer.inn) || ORGANISATION_ACCOUNT.test(payer.account)) return 'not-the-owner';

  const named = comparable(payerName(payer));
  const own = comparable(owner.isCompany ? owner.name : nameIn(owner.name));
  if (areSame(named, own) || areSame(named, surnameLast(own)) || areSame(surnameLast(named), own))
    return owner.isCompany ? 'payer-unknown' : null;
  // No name, initials, or a patronymic on one side only: it may or may not be the owner.
  const mayBeOwner = own.every((word, place) => [undefined, word, word[0]].includes(named[place]));
  return mayBeOwner ? 'payer-unknown' : 'not-the-owner';
}

/** A person's transfer may come under the bank's INN, or none, with their full name as the payer's. */
export const isPaidByOwner = (payer: Payer, owner: WalletOwner): boolean => !doubtAboutPayer(payer, owner);
