import assert from 'node:assert';
import { randomInt } from 'node:crypto';
import {
  accountFitsBik,
  corrAccountFitsBik,
  innControlDigit,
  ogrnControlDigit,
  type BankDetails,
} from '@lepta/domain';

// Numbers that pass their control digits, under a tax office (7700) and a BIK that register nobody.
const BIK = '049999123';

// A random start keeps apart the processes that share one database.
let lastSerial = randomInt(1_000_000);
export const nextSerial = (): number => ++lastSerial;

const digits = (serial: number, length: number): string =>
  String(serial).padStart(length, '0').slice(-length);
const withInnDigit = (head: string): string => head + innControlDigit(head);

export const fictionalPhone = (serial = nextSerial()): string => `+79000${digits(serial, 6)}`;

export const fictionalPassport = (serial = nextSerial()): string => `4500${digits(serial, 6)}`;

export const personInn = (serial = nextSerial()): string =>
  withInnDigit(withInnDigit(`7700${digits(serial, 6)}`));

export const companyInn = (serial = nextSerial()): string => withInnDigit(`7700${digits(serial, 5)}`);

export function ogrn(serial = nextSerial()): string {
  const head = `1207700${digits(serial, 5)}`;
  return head + ogrnControlDigit(head);
}

function keyed(head: string, tail: string, fits: (account: string, bik: string) => boolean): string {
  const account = Array.from({ length: 10 }, (_, key) => `${head}810${key}${tail}`).find((each) =>
    fits(each, BIK),
  );
  assert(account);
  return account;
}

const LEDGER_CODES = { person: '40817', company: '40702' };

export const bankDetails = (owner: 'person' | 'company' = 'person', serial = nextSerial()): BankDetails => ({
  bik: BIK,
  account: keyed(LEDGER_CODES[owner], digits(serial, 11), accountFitsBik),
  bankName: 'АО «Демобанк»',
  corrAccount: keyed('30101', BIK.slice(-3).padStart(11, '0'), corrAccountFitsBik),
});
