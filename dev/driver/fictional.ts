import assert from 'node:assert';
import { randomInt } from 'node:crypto';
import {
  accountFitsBik,
  corrAccountFitsBik,
  innControlDigit,
  ogrnControlDigit,
  ogrnipControlDigit,
  type BankDetails,
  type HolderKind,
  type ListedBank,
} from '@lepta/domain';

// Numbers that pass their control digits, under a tax office (7700) and BIKs that register nobody.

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

export function ogrnip(serial = nextSerial()): string {
  const head = `3217700${digits(serial, 7)}`;
  return head + ogrnipControlDigit(head);
}

function keyed(head: string, tail: string, fits: (account: string) => boolean): string {
  const account = Array.from({ length: 10 }, (_, key) => `${head}810${key}${tail}`).find(fits);
  assert(account);
  return account;
}

export const fictionalBank = (id: string, bankName: string, city: string): ListedBank => ({
  id,
  bankName,
  corrAccount: keyed('30101', id.slice(-3).padStart(11, '0'), (each) => corrAccountFitsBik(each, id)),
  city,
  closed: false,
});

export const FICTIONAL_BANKS = {
  usual: fictionalBank('049999123', 'АО «Демобанк»', 'г. Заозёрск'),
  other: fictionalBank('049999456', 'ПАО «Банк Примерный»', 'г. Верхнереченск'),
  closed: { ...fictionalBank('049999789', 'ООО КБ «Былой»', 'г. Заозёрск'), closed: true },
};

const LEDGER_CODES: Record<HolderKind, string> = { person: '40817', proprietor: '40802', company: '40702' };

export const bankDetails = (
  holder: HolderKind = 'person',
  serial = nextSerial(),
  { id: bik, bankName, corrAccount }: ListedBank = FICTIONAL_BANKS.usual,
): BankDetails => ({
  bik,
  account: keyed(LEDGER_CODES[holder], digits(serial, 11), (each) => accountFitsBik(each, bik)),
  bankName,
  corrAccount,
});
