import { sum, type Day, type TaxRecord, type Transaction } from '@lepta/domain';
import { differences, Tally } from '../../apps/functions/src/core/ledger/differences';
import type { Mirror } from './mirror';

// Worked out from the ledger's rows, with a scale and periods written apart from the product's own.

/** Each step adds so many percent on all that lies above so many rubles. */
const STEPS = { 0: 13, 2_400_000: 2, 5_000_000: 3, 20_000_000: 2, 50_000_000: 2 };

function taxOn(base: number, resident: boolean) {
  const steps = Object.entries(resident ? STEPS : { 0: 30 });
  const exact = sum(steps.map(([above, percent]) => Math.max(0, base - 100 * Number(above)) * percent));
  return 100 * Math.floor((exact + 5_000) / 10_000);
}

const periodOf = (day: Day) => day.slice(0, 8) + (day.slice(8) < '23' ? '01' : '23');
/** What was credited before an upgrade is in nobody's base. */
const isIncome = (mirror: Mirror, { type, day }: Transaction) =>
  (type === 'interest' || type === 'lateCharge') &&
  day >= (mirror.get('sweepMarks', 'taxBegan')?.round ?? '');
const total = (rows: { amount: number }[]) => sum(rows.map(({ amount }) => amount));

/** A person is their INN, whichever account they use. A company is nobody. */
const personOf = (mirror: Mirror, userId: string) =>
  mirror.get('users', userId)?.kind === 'person' ? mirror.get('profiles', userId)?.inn : undefined;

/** What must hold of a person as their period closes. */
export function* taxBreaches(mirror: Mirror, record: TaxRecord, alone: boolean) {
  const { id, userId, inn, year, periodId, resident, yearBase, yearTax, shortfall } = record;
  const accounts = mirror.all('users').flatMap((user) => (personOf(mirror, user.id) === inn ? user.id : []));
  const rows = mirror.all('transactions').filter((row) => accounts.includes(row.userId));
  const incomeIn = (each: number) =>
    rows.filter((row) => isIncome(mirror, row) && row.day.startsWith(`${each}`));
  const base = total(incomeIn(year).filter(({ day }) => periodOf(day) <= periodId));
  yield* differences(
    `tax record ${id}`,
    { yearBase, due: yearTax + shortfall },
    { yearBase: base, due: taxOn(base, resident) },
  );
  // The run may not repeat, so the breach carries its evidence.
  if (yearBase !== base)
    yield JSON.stringify({
      credits: incomeIn(year).map((row) => [row.userId, row.day, row.type, row.amount, row.tax]),
      records: mirror.all('taxRecords').flatMap((each) => (each.inn === inn ? [[each.id, each.base]] : [])),
    });
  if (!alone) return;

  const { available, residentFrom = {} } = mirror.get('wallets', userId);
  const residentIn = (each: number) =>
    Object.entries(residentFrom).findLast(([from]) => Number(from) <= each)?.[1] ?? true;
  const years = [...new Set(rows.map(({ day }) => Number(day.slice(0, 4))))];
  const reported = mirror
    .all('taxRecords')
    .filter((each) => each.inn === inn && each.periodId.endsWith('12-23'));
  const due =
    sum(years.map((each) => taxOn(total(incomeIn(each)), residentIn(each)))) -
    sum(reported.map((each) => each.shortfall));
  const withheld = sum(
    rows.map(({ type, amount }) => ({ tax: amount, taxTopUp: amount, taxRefund: -amount })[type] ?? 0),
  );
  if (resident !== residentIn(year)) yield `${id} has the wrong residency`;
  if (withheld > due || (withheld < due && available > 0))
    yield `${withheld} was withheld from ${userId} by ${periodId}, of ${due} due`;
}

/** Once the jobs have ended, the register has all that people earned, and the Treasury's money is all there. */
export function taxRegister(mirror: Mirror, today: Day) {
  const [registered, earned] = [new Tally(), new Tally()];
  const records = mirror.all('taxRecords');
  for (const { inn, periodId, base } of records) registered.add(`${inn} ${periodId}`, base);
  for (const row of mirror.all('transactions')) {
    const inn = row.userId && personOf(mirror, row.userId);
    if (inn && isIncome(mirror, row) && periodOf(row.day) < periodOf(today))
      earned.add(`${inn} ${periodOf(row.day)}`, row.amount);
    if (!inn && row.type === 'tax') registered.add(`company ${row.userId}`, row.amount);
  }

  const sent = mirror
    .all('payouts')
    .filter((each) => each.kind === 'tax' && each.status !== 'failed')
    .map(({ amount, paidAgain = 0, sentBack = 0 }) => amount + paidAgain - sentBack);
  const lentByOperator = mirror
    .all('taxPeriods')
    .map(({ refunded, advance = 0, offset }) => refunded + advance - offset);
  return [
    ...differences('tax register', Object.fromEntries(registered), Object.fromEntries(earned)),
    ...differences(
      'the Treasury’s money',
      (mirror.get('houseAccounts', 'taxDue')?.balance ?? 0) + sum(sent),
      sum([...records.map(({ tax }) => tax), ...lentByOperator]),
    ),
  ];
}
