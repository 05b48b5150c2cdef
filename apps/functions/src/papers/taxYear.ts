import {
  addDays,
  refuse,
  salesWithCost,
  sum,
  yearOf,
  type Kopecks,
  type Period,
  type Sale,
  type TaxPayerLine,
  type TaxYear,
  type Wallet,
} from '@lepta/domain';
import type { Store } from '../core/store/store';
import { accountsOf } from '../tax/carry';
import { baseOf, byPayer, registeredPayers, shareYearsTax } from '../tax/income';
import { IncomeReader } from '../tax/incomeReader';
import { readParty } from './parties';

/** The register's lines, and the credits that it has yet to take in. */
export async function taxedIncome(
  store: Store,
  wallet: Wallet,
  inn: string,
  { from, to }: Period,
): Promise<TaxPayerLine[]> {
  const year = yearOf(from);
  const { taxClosedThrough = '' } = wallet;
  const openFrom = taxClosedThrough < from ? from : addDays(taxClosedThrough, 1);
  const [registered, open, wallets] = await Promise.all([
    registeredPayers(store, inn, year),
    openFrom <= to ? new IncomeReader(store).ofAccounts(accountsOf(wallet), openFrom, to) : [],
    Promise.all(accountsOf(wallet).map((id) => store.need('wallets', id))),
  ]);
  const total = (figure: keyof TaxYear): Kopecks =>
    sum(wallets.map(({ taxYears }) => taxYears?.[year]?.[figure] ?? 0));
  const income = byPayer([...open.values()].flat());
  const [closedBase, closedTax] = [baseOf(registered), sum(registered.map(({ tax }) => tax))];
  // A credit, or the period's closing, came between the reads.
  if (closedBase + baseOf(income) !== total('base')) refuse({ reason: 'busy' });
  const figures = { year, yearTax: total('withheld'), closedBase, closedTax };
  return byPayer([...registered, ...(await shareYearsTax(wallet, figures, income, () => registered))]);
}

export interface OwnReturn {
  /** Credited while withholding was off. */
  untaxed: TaxPayerLine[];
  /** Oldest first. */
  sales: (Sale & { cost: Kopecks; companyName: string })[];
}

/** A year's income from which nothing was withheld. */
export async function incomeToDeclare(store: Store, wallet: Wallet, year: number): Promise<OwnReturn> {
  const parties = store.scratch();
  const untaxed: OwnReturn['untaxed'] = [];
  const sales: OwnReturn['sales'] = [];
  for (const id of accountsOf(wallet))
    for await (const position of store.scan(store.collection('positions').where('investorId', '==', id))) {
      const { businessId, companyName, received } = position;
      for (const sale of salesWithCost(position))
        if (yearOf(sale.date) === year) sales.push({ ...sale, companyName });
      for (const { date, interest, charge: lateCharges = 0, tax } of received) {
        if (yearOf(date) !== year || tax !== undefined || interest + lateCharges === 0) continue;
        const { name, inn } = await readParty(parties, businessId);
        untaxed.push({ borrowerId: businessId, name, inn, interest, lateCharges, tax: 0 });
      }
    }
  return { untaxed: byPayer(untaxed), sales: sales.sort((a, b) => a.date.localeCompare(b.date)) };
}
