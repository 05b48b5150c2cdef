import { ACCOUNT_KINDS, type Kopecks, type Period } from '@lepta/domain';
import { bankDetails } from '../../dev/driver/fictional';
import type { Platform } from '../../dev/driver/platform';

export const bankCharge = (amount: Kopecks) => ({
  payee: { ...bankDetails(), name: 'Банк', inn: '' },
  amount,
  purpose: 'Комиссия банка',
  number: '900',
});

/** Each kind of account's turnover, from every row of the ledger. */
export async function turnoverByRows({ store }: Platform, period: Period) {
  const accounts = Object.fromEntries(
    Object.keys(ACCOUNT_KINDS).map((kind) => [kind, { opening: 0, in: 0, out: 0, closing: 0 }]),
  );
  for (const { day, from, to, amount } of await store.list(store.collection('transactions'))) {
    if (day > period.to) continue;
    for (const [account, way, sign] of [
      [from, 'out', -1],
      [to, 'in', 1],
    ] as const) {
      const figures = accounts[account.split(':')[0]];
      figures.closing += sign * amount;
      if (day < period.from) figures.opening += sign * amount;
      else figures[way] += amount;
    }
  }
  return accounts;
}
