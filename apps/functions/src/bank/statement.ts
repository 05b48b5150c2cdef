import {
  bankText,
  dateInput,
  earlierDay,
  laterDay,
  refuse,
  rublesOrZeroInput,
  signedRublesInput,
  sum,
  type BankDetails,
  type Day,
  type Kopecks,
  type Payee,
  type StatementWarning,
} from '@lepta/domain';
import { PURPOSE_LINES, readExchangeFile, type ExchangeFile, type Field, type Section } from './exchangeFile';

const DIRECTIONS = ['in', 'out'] as const;
const DATE_KEYS = { in: 'ДатаПоступило', out: 'ДатаСписано' } as const;

type Direction = (typeof DIRECTIONS)[number];
type Party = Pick<Payee, 'name' | 'inn' | 'account' | 'bik'>;

export interface StatementPayment {
  direction: Direction;
  number: string;
  /** The day that the bank moved the money. */
  date: Day;
  amountKopecks: Kopecks;
  payer: Party;
  payee: Party;
  purpose: string;
}

export interface Statement {
  from: Day;
  to: Day;
  opening: Kopecks;
  closing: Kopecks;
  payments: StatementPayment[];
  /** The payers' banks by BIK, for sending money back. */
  banks: Map<string, Pick<BankDetails, 'bankName' | 'corrAccount'>>;
  warnings: StatementWarning[];
}

const LONGEST_NAME = 300;
const LONGEST_PURPOSE = 420;
const LEADING_INN = /^(?:ИНН ?)?\d{10,12}[ ,]+/;

const accountIn = (section: Section, key: Field = 'РасчСчет'): string =>
  section.text(key).replace(/[ .]/g, '');

const partyIn = (document: Section, side: 'Плательщик' | 'Получатель'): Party => ({
  name: document.text(`${side}1`, LONGEST_NAME) || document.text(side, LONGEST_NAME).replace(LEADING_INN, ''),
  inn: document.text(`${side}ИНН`),
  account: accountIn(document, `${side}Счет`) || accountIn(document, `${side}РасчСчет`),
  bik: document.text(`${side}БИК`),
});

const purposeIn = (document: Section): string =>
  document.text('НазначениеПлатежа', LONGEST_PURPOSE) ||
  bankText(
    PURPOSE_LINES.map((line) => document.text(`НазначениеПлатежа${line}`, LONGEST_PURPOSE)).join(' '),
    LONGEST_PURPOSE,
  );

/** Banks differ in which dates they fill, so a date tells the direction only where the accounts do not. */
function directionsOf(
  document: Section,
  sides: Record<Direction, Party>,
  ownAccount: string,
  accounts: Set<string>,
): Direction[] {
  if (DIRECTIONS.some((direction) => accounts.has(sides[direction].account)))
    return DIRECTIONS.filter((direction) => sides[direction].account === ownAccount);
  const dated = DIRECTIONS.filter((direction) => document.text(DATE_KEYS[direction]));
  return dated.length === 1 && accounts.size === 1
    ? dated
    : refuse({ reason: 'statement-foreign-payment', line: document.line });
}

function paymentsIn(document: Section, ownAccount: string, accounts: Set<string>): StatementPayment[] {
  const amountKopecks = document.read('Сумма', rublesOrZeroInput);
  if (amountKopecks === 0) return [];
  const payer = partyIn(document, 'Плательщик');
  const payee = partyIn(document, 'Получатель');
  return directionsOf(document, { in: payee, out: payer }, ownAccount, accounts).map((direction) => ({
    direction,
    number: document.text('Номер'),
    date: document.readIfGiven(DATE_KEYS[direction], dateInput) ?? document.read('Дата', dateInput),
    amountKopecks,
    payer,
    payee,
    purpose: purposeIn(document),
  }));
}

/** An account's periods, oldest first. Some banks give one for each day, and some repeat them. */
function periodsOf(periods: Section[], account: string): Section[] {
  const own = periods.filter((period) => accountIn(period) === account);
  const byStart = new Map(own.map((period) => [period.read('ДатаНачала', dateInput), period]));
  return [...byStart].sort(([a], [b]) => a.localeCompare(b)).map(([, period]) => period);
}

const accountsOf = ({ periods }: ExchangeFile): Set<string> =>
  new Set(periods.map((period) => accountIn(period)));

function statementIn(file: ExchangeFile, ownAccount: string): Statement {
  const { documents, stopsAt } = file;
  function refuseIfCutOff(): void {
    if (stopsAt) refuse({ reason: 'statement-cut-off', line: stopsAt });
  }
  const accounts = accountsOf(file);
  const periods = periodsOf(file.periods, ownAccount);
  const [first, last, [account]] = [periods[0], periods.at(-1), accounts];
  if (!first || !last)
    refuse(account ? { reason: 'statement-of-another-account', account } : { reason: 'not-a-statement' });

  const payments = documents.flatMap((document) => paymentsIn(document, ownAccount, accounts));
  const moved = (way: Direction): Kopecks =>
    sum(payments.map(({ direction, amountKopecks }) => (direction === way ? amountKopecks : 0)));
  const opening = first.read('НачальныйОстаток', signedRublesInput);
  const closing = opening + moved('in') - moved('out');

  /** False if the bank left the figure out, as it may for a day that is not over. */
  function confirms(field: Field, stating: Section[], counted: Kopecks): boolean {
    if (stating.some((period) => !period.text(field))) return false;
    const stated = sum(stating.map((period) => period.read(field, signedRublesInput)));
    if (stated === counted) return true;
    refuseIfCutOff();
    refuse({ reason: 'statement-totals-disagree', field, stated, counted });
  }
  const received = confirms('ВсегоПоступило', periods, moved('in'));
  const paid = confirms('ВсегоСписано', periods, moved('out'));
  if (!confirms('КонечныйОстаток', [last], closing) && !(received && paid)) refuseIfCutOff();

  const banks: Statement['banks'] = new Map();
  for (const document of documents) {
    const bik = document.text('ПлательщикБИК');
    if (bik && !banks.get(bik)?.corrAccount)
      banks.set(bik, {
        bankName: document.text('ПлательщикБанк1', 160),
        corrAccount: accountIn(document, 'ПлательщикКорсчет'),
      });
  }
  return {
    from: first.read('ДатаНачала', dateInput),
    to: last.readIfGiven('ДатаКонца', dateInput) ?? last.read('ДатаНачала', dateInput),
    opening,
    closing,
    payments,
    banks,
    warnings: stopsAt ? ['no-end-marker'] : [],
  };
}

/** Reads a bank's 1CClientBankExchange statement of one account, or refuses it with the cause. */
export const readStatement = (bytes: Uint8Array, ownAccount: string): Statement =>
  statementIn(readExchangeFile(bytes), ownAccount);

/**
 * Some banks give a period only for each day with payments, so the header says what the file covers. It cannot
 * cover a day after it was made, whatever period was asked for.
 */
function periodCovered(header: Section, { from, to }: Statement): Pick<Statement, 'from' | 'to'> {
  const dayIn = (field: Field): Day | undefined => dateInput.safeParse(header.text(field)).data;
  const end = laterDay(to, dayIn('ДатаКонца') ?? to);
  return {
    from: earlierDay(from, dayIn('ДатаНачала') ?? from),
    to: earlierDay(end, dayIn('ДатаСоздания') ?? end),
  };
}

/** Reads the statement of every account in a file, by account number. */
export function readStatements(bytes: Uint8Array, mostAccounts: number): Map<string, Statement> {
  const file = readExchangeFile(bytes);
  const accounts = [...accountsOf(file)].filter(Boolean);
  if (accounts.length === 0) refuse({ reason: 'not-a-statement' });
  if (accounts.length > mostAccounts) refuse({ reason: 'statement-file-too-large' });
  return new Map(
    accounts.map((account) => {
      const statement = statementIn(file, account);
      return [account, { ...statement, ...periodCovered(file.header, statement) }];
    }),
  );
}
