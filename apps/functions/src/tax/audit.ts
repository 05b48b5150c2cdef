import { availableOf, sum, taxOf, yearOf, type TaxPeriod, type TaxYear, type Wallet } from '@lepta/domain';
import { sumsByKey, type AuditChecks, type Compare, type Records } from '../core/ledger/differences';
import { accountsOf } from './carry';
import { unregisteredTax } from './closeWallet';
import { baseOf } from './income';

const byYear = (wallets: Wallet[], figure: keyof TaxYear): Record<string, number> =>
  sumsByKey(
    wallets.flatMap(({ taxYears = {} }) =>
      Object.entries(taxYears).map(([year, figures]) => [year, figures[figure] ?? 0] as const),
    ),
  );

/** A person's years span their accounts, so they are checked with the latest. */
async function auditYears(records: Records, compare: Compare, wallet: Wallet): Promise<void> {
  const ofAccounts = async <Item>(read: (userId: string) => Promise<Item[]>): Promise<Item[]> =>
    (await Promise.all(accountsOf(wallet).map(read))).flat();
  const wallets = await ofAccounts(async (id) => [await records.get('wallets', id)].filter((each) => !!each));
  const positions = await ofAccounts((investorId) => records.list('positions', { investorId }));
  const credits = positions.flatMap(({ received }) => received).filter(({ tax }) => tax !== undefined);
  const check = (figure: keyof TaxYear, amounts: [year: number, amount: number][]): void =>
    compare(
      'tax',
      `wallets/${wallet.id}.taxYears.${figure}`,
      byYear(wallets, figure),
      sumsByKey(amounts.map(([year, amount]) => [String(year), amount])),
    );
  check(
    'base',
    credits.map(({ date, interest, charge = 0 }) => [yearOf(date), interest + charge]),
  );
  if (!wallets.some(({ taxYears }) => taxYears)) return;

  const withheld = await ofAccounts(async (id) => [
    await records.total('transactions', { to: taxOf(id), from: availableOf(id) }),
    -(await records.total('transactions', { from: taxOf(id), to: availableOf(id) })),
  ]);
  const stored = sum(Object.values(byYear(wallets, 'withheld')));
  compare('tax', `wallets/${wallet.id}.taxYears.withheld`, stored, sum(withheld));
  const { tax = 0 } = wallet;
  compare('tax', `wallets/${wallet.id}.tax`, tax, Math.max(tax, unregisteredTax(wallet)));

  const register = await ofAccounts((userId) => records.list('taxRecords', { userId }));
  check(
    'closedBase',
    register.map((each) => [each.year, each.base]),
  );
  check(
    'closedTax',
    register.map((each) => [each.year, each.tax]),
  );
  for (const { id, base, tax, payers } of register) {
    const ofPayers = { base: baseOf(payers), tax: sum(payers.map((each) => each.tax)) };
    compare('tax', `taxRecords/${id}`, { base, tax }, ofPayers);
  }
}

async function auditPeriod(records: Records, compare: Compare, period: TaxPeriod): Promise<void> {
  const { id, investors, base, tax, shortfall, refunded } = period;
  const register = await records.list('taxRecords', { periodId: id });
  compare(
    'tax',
    `taxPeriods/${id}`,
    { investors, base, tax, shortfall, refunded },
    {
      investors: register.length,
      base: sum(register.map((each) => each.base)),
      tax: sum(register.map((each) => each.tax)),
      shortfall: sum(register.map((each) => each.shortfall)),
      refunded: sum(register.map((each) => Math.max(0, -each.tax))),
    },
  );
}

export const auditTax: AuditChecks = {
  async investor(records, compare, id) {
    const wallet = await records.get('wallets', id);
    if (!wallet) return;
    for (const position of await records.list('positions', { investorId: id }))
      compare('tax', `positions/${position.id}.heldByCompany`, position.heldByCompany, wallet.heldByCompany);
    if (!wallet.replaced) await auditYears(records, compare, wallet);
  },

  async house(records, compare) {
    const periods = [
      ...(await records.list('taxPeriods', { status: 'closed' })),
      ...(await records.list('taxPeriods', { status: 'closing' })),
      ...(await records.list('taxPeriods', { status: 'running' })),
    ].sort((a, b) => (a.id < b.id ? -1 : 1));
    for (const { id, payable, tax, refunded, advance = 0, offset } of periods)
      compare('tax', `taxPeriods/${id}.payable`, payable, tax + refunded + advance - offset);
    const unsent = sum(periods.map(({ payable, sent }) => payable - sent));
    compare('tax', 'houseAccounts/taxDue', (await records.get('houseAccounts', 'taxDue'))?.balance, unsent);
    // Older records are met when their owners' turns come.
    const latest = periods.at(-1);
    if (latest) await auditPeriod(records, compare, latest);
  },
};
