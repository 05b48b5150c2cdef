import assert from 'node:assert';
import {
  addDays,
  endsTaxYear,
  isTaxResident,
  sum,
  taxOf,
  taxOnBase,
  taxOwedFor,
  taxPeriodOf,
  taxRecordId,
  taxYearsOf,
  type Kopecks,
  type TaxPayerLine,
  type TaxSpan,
  type Wallet,
} from '@lepta/domain';
import { postUnlessZero } from '../core/ledger/post';
import type { Work } from '../core/store/work';
import { ownerOf } from '../transfers/owners';
import { accountsOf, carryTax } from './carry';
import { baseOf, registeredPayers, shareYearsTax } from './income';
import type { IncomeReader } from './incomeReader';
import { balanceWithOperator, settleTax } from './settle';

/** What has been withheld and is not in the register yet. It is below zero after a refund of registered tax. */
export const unregisteredTax = ({ taxYears = {} }: Wallet): Kopecks =>
  sum(Object.values(taxYears).map(({ withheld = 0, closedTax = 0 }) => withheld - closedTax));

const unregisteredBase = ({ taxYears = {} }: Wallet): Kopecks =>
  sum(Object.values(taxYears).map(({ base = 0, closedBase = 0 }) => base - closedBase));

const openYearsOf = (wallet: Wallet): number[] =>
  taxYearsOf(wallet).filter((year) => {
    const { base = 0, withheld = 0, closedBase = 0, closedTax = 0 } = wallet.taxYears?.[year] ?? {};
    return base !== closedBase || withheld !== closedTax || taxOwedFor(wallet, year) !== 0;
  });

/** Leaves a tax account with `closing` and later periods' tax. What a refund did not need goes back to the operator. */
async function keepWithheld(work: Work, userId: string, closing: Kopecks): Promise<void> {
  const stays = Math.max(0, unregisteredTax(await work.need('wallets', userId)));
  await balanceWithOperator(work, userId, closing + stays);
}

/** Drafts a settled wallet's record of a period, if there is anything to say. Returns what the Treasury gains. */
async function register(
  work: Work,
  userId: string,
  period: TaxSpan,
  income: TaxPayerLine[],
): Promise<Kopecks> {
  const { id: periodId, year } = period;
  const wallet = await work.need('wallets', userId);
  const figures = wallet.taxYears?.[year] ?? {};
  const { withheld = 0, closedBase = 0, closedTax = 0, unwithheld = 0 } = figures;
  const base = baseOf(income);
  const yearBase = closedBase + base;
  assert(yearBase <= (figures.base ?? 0), 'The wallet’s tax base is less than its credits');
  const due = taxOnBase(wallet, year, yearBase) - unwithheld;
  // Whatever else has been withheld is on credits that came after the period.
  const yearTax = Math.min(due, withheld);
  const [tax, shortfall] = [yearTax - closedTax, due - yearTax];
  if (base === 0 && tax === 0 && shortfall === 0) return 0;

  const { name, inn } = await ownerOf(work, userId);
  const payers = await shareYearsTax(wallet, { year, yearTax, closedBase, closedTax }, income, () =>
    registeredPayers(work, inn, year),
  );
  work.create('taxRecords', {
    id: taxRecordId(periodId, userId),
    ...{ periodId, year, userId, name, inn },
    resident: isTaxResident(wallet, year),
    ...{ base, tax, payers, yearBase, yearTax, shortfall },
    createdAt: work.now,
  });
  const closed = { closedBase: base, closedTax: tax, unwithheld: endsTaxYear(period) ? shortfall : 0 };
  work.add('wallets', userId, { taxYears: { [year]: closed } });
  const payable = Math.max(0, tax);
  work.add('taxPeriods', periodId, { investors: 1, base, tax, shortfall, payable, refunded: payable - tax });
  return payable;
}

/**
 * Settles a wallet, registers its periods up to this one, and moves their tax to the house. `inPeriod` is its
 * income in this one, if that has been read.
 */
export async function closeWallet(
  work: Work,
  userId: string,
  period: TaxSpan,
  reader: IncomeReader,
  inPeriod: TaxPayerLine[] | null,
): Promise<void> {
  const { formerIds = [], taxClosedThrough } = await work.need('wallets', userId);
  if (taxClosedThrough && taxClosedThrough >= period.to) return;
  for (const formerId of formerIds) await carryTax(work, formerId, userId);
  const years = openYearsOf(await work.need('wallets', userId)).filter((year) => year <= period.year);
  if (years.length === 0) return keepWithheld(work, userId, 0);
  await settleTax(work, userId);

  const from = taxClosedThrough ? addDays(taxClosedThrough, 1) : `${years[0]}-01-01`;
  const settled = await work.need('wallets', userId);
  const open = unregisteredBase(settled);
  const income =
    inPeriod && formerIds.length === 0 && (from === period.from || baseOf(inPeriod) === open)
      ? new Map([[period.id, inPeriod]])
      : await reader.ofAccounts(accountsOf(settled), from, period.to);
  // Only a wallet that was set aside has earlier periods to make up.
  const yearEnds = years.filter((year) => year < period.year).map((year) => taxPeriodOf(`${year}-12-31`).id);
  let amount = 0;
  for (const id of [...new Set([...income.keys(), ...yearEnds, period.id])].sort())
    amount += await register(work, userId, taxPeriodOf(id), income.get(id) ?? []);

  await keepWithheld(work, userId, amount);
  postUnlessZero(work, { type: 'taxTransfer', amount, from: taxOf(userId), to: 'taxDue' });
  work.update('wallets', userId, { taxClosedThrough: period.to });
}
