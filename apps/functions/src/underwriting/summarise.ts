import {
  BORROWER_STATEMENT_LIMITS,
  earlierDay,
  firstDayAskedFor,
  isBanksOwnAccount,
  laterDay,
  payerName,
  plainNumber,
  refuse,
  sum,
  type Day,
  type Kopecks,
  type StatementFile,
} from '@lepta/domain';
import { readStatements, type Statement, type StatementPayment } from '../bank/statement';
import type { AccountDigest, Digest, Flow, FlowKind } from '../cashFlow/digest';
import { groupBy } from '../core/groupBy';
import { Tally } from '../core/ledger/differences';
import { derivedId } from '../core/store/ids';
import { classify, type Insiders } from './classify';

/** Any other has paid under a fiftieth of the file's inflow. */
const CUSTOMERS_KEPT = 50;
const MARK_LENGTH = 10;
const INN = /^(?!0+$)(\d{10}|\d{12})$/;
/** The sixth to eighth digits name the currency. */
const FOREIGN_CURRENCY = /^\d{5}(?!810|643|000)\d{15}$/;

interface Line {
  payment: StatementPayment;
  kind: FlowKind;
  customer: string;
}

type Account = Omit<AccountDigest, 'id' | 'flows'> & { number: string; lines: Line[] };

export type Summary = Pick<StatementFile, 'accounts' | 'from' | 'to' | 'payments'> & { digest: Digest };

const signed = ({ direction, amountKopecks }: StatementPayment): Kopecks =>
  direction === 'in' ? amountKopecks : -amountKopecks;

const largestFirst = (tally: Tally): string[] => [...tally].sort(([, a], [, b]) => b - a).map(([key]) => key);

/** The INN that most of an account's payments give for it. A bank's own orders may give the bank's. */
function holderOf({ payments }: Statement, expected: string): string | undefined {
  const inns = new Tally();
  for (const { direction, payer, payee } of payments) inns.add((direction === 'in' ? payee : payer).inn, 1);
  const commonest = largestFirst(inns).find((inn) => INN.test(inn));
  return commonest && inns.get(commonest) === inns.get(expected) ? expected : commonest;
}

function requireHolder(statements: readonly Statement[], inn: string): void {
  const holders = statements.flatMap((statement) => holderOf(statement, inn) ?? []);
  const other = holders.find((holder) => holder !== inn);
  if (other) refuse({ reason: 'statement-of-another-business', inn: other });
  if (holders.length === 0) refuse({ reason: 'statement-names-nobody' });
}

/** Card takings and cash come from the bank's own accounts, and are many customers' money. */
function customerOf({ direction, payer }: StatementPayment, kind: FlowKind): string {
  if (direction === 'out' || kind !== 'operating' || isBanksOwnAccount(payer.account)) return '';
  return INN.test(payer.inn) ? payer.inn : payerName(payer).toUpperCase();
}

function withinPeriod([number, statement]: [string, Statement], insiders: Insiders, today: Day): Account[] {
  const dates = statement.payments.map(({ date }) => date);
  const from = laterDay(dates.reduce(earlierDay, statement.from), firstDayAskedFor(today));
  const to = earlierDay(dates.reduce(laterDay, statement.to), today);
  if (from > to) return [];
  const opening = statement.opening + sum(statement.payments.filter(({ date }) => date < from).map(signed));
  const lines = statement.payments
    .filter(({ date }) => date >= from && date <= to)
    .map((payment) => {
      const kind = classify(payment, insiders);
      return { payment, kind, customer: customerOf(payment, kind) };
    });
  return [{ number, from, to, opening, lines }];
}

function largestCustomers(lines: readonly Line[]): Map<string, string> {
  const totals = new Tally();
  const payers = new Map<string, StatementPayment['payer']>();
  for (const { payment, customer } of lines.filter((line) => line.customer)) {
    totals.add(customer, payment.amountKopecks);
    payers.set(customer, payment.payer);
  }
  const kept = new Set(largestFirst(totals).slice(0, CUSTOMERS_KEPT));
  return new Map(
    [...payers]
      .filter(([customer]) => kept.has(customer))
      .map(([customer, payer]) => [customer, payerName(payer) || payer.name]),
  );
}

function markOf(payment: StatementPayment): string {
  const { number, payer, payee } = payment;
  return derivedId(plainNumber(number), signed(payment), payer.account, payee.account).slice(0, MARK_LENGTH);
}

function flowsByDay(lines: readonly Line[], customers: Map<string, string>): Record<Day, Flow[]> {
  const days = [...groupBy(lines, ({ payment }) => payment.date)].sort(([a], [b]) => a.localeCompare(b));
  return Object.fromEntries(
    days.map(([day, itsLines], index) => {
      const mayBePart = index === 0 || index === days.length - 1;
      const flows = new Map<string | number, Flow>();
      for (const [place, { payment, kind, ...line }] of itsLines.entries()) {
        const customer = customers.has(line.customer) ? line.customer : undefined;
        const key = mayBePart ? place : `${payment.direction} ${kind} ${customer}`;
        const amount = (flows.get(key)?.amount ?? 0) + signed(payment);
        flows.set(key, { kind, amount, customer, mark: mayBePart ? markOf(payment) : undefined });
      }
      return [day, [...flows.values()]];
    }),
  );
}

/** Reads a borrower's statement into what is kept of it, or refuses it with the cause. */
export function summarise(bytes: Uint8Array, insiders: Insiders, today: Day): Summary {
  const all = [...readStatements(bytes, BORROWER_STATEMENT_LIMITS.accounts)];
  const inRubles = all.filter(([number]) => !FOREIGN_CURRENCY.test(number));
  if (inRubles.length === 0) refuse({ reason: 'statement-not-in-rubles' });
  requireHolder(
    inRubles.map(([, statement]) => statement),
    insiders.inn,
  );
  const accounts = inRubles.flatMap((account) => withinPeriod(account, insiders, today));
  if (accounts.length === 0) refuse({ reason: 'statement-outside-period', from: firstDayAskedFor(today) });

  const allLines = accounts.flatMap(({ lines }) => lines);
  const customers = largestCustomers(allLines);
  return {
    accounts: accounts.map(({ number }) => number.slice(-4)),
    from: accounts.map(({ from }) => from).reduce(earlierDay),
    to: accounts.map(({ to }) => to).reduce(laterDay),
    payments: allLines.length,
    digest: {
      accounts: accounts.map(({ number, lines, ...period }) => ({
        ...period,
        id: derivedId(number),
        flows: flowsByDay(lines, customers),
      })),
      customers: Object.fromEntries(customers),
    },
  };
}
