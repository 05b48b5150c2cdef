import { earlierDay, laterDay, sliceAtVersion, type Position, type Transaction } from '@lepta/domain';
import pMap from 'p-map';
import type { Work } from '../../core/store/work';

const READS_AT_ONCE = 16;

type Purchase = Pick<Position, 'loanId' | 'lo' | 'purchasedAt' | 'purchasePrice' | 'createdAt'>;

async function salesBeside(work: Work, purchases: readonly Purchase[]): Promise<Transaction[]> {
  function salesOf(loanId: string): Promise<Transaction[]> {
    const days = purchases.filter((each) => each.loanId === loanId).map(({ purchasedAt }) => purchasedAt);
    return work.list(
      work
        .collection('transactions')
        .where('loanId', '==', loanId)
        .where('type', '==', 'sell')
        .where('day', '>=', days.reduce(earlierDay))
        .where('day', '<=', days.reduce(laterDay)),
    );
  }
  const loanIds = new Set(purchases.map(({ loanId }) => loanId));
  return (await pMap(loanIds, salesOf, { concurrency: READS_AT_ONCE })).flat();
}

/**
 * The position that each purchase was cut from. One commit may hold several sales of a loan at one price, and
 * their slices tell them apart.
 */
export async function positionsSold(
  work: Work,
  purchases: readonly Purchase[],
): Promise<(Position | undefined)[]> {
  const sales = await salesBeside(work, purchases);
  const candidatesFor = (bought: Purchase): string[] =>
    sales
      .filter(
        ({ loanId, createdAt, amount }) =>
          createdAt === bought.createdAt && amount === bought.purchasePrice && loanId === bought.loanId,
      )
      .flatMap(({ positionId }) => positionId ?? []);
  await work.load(purchases.flatMap(candidatesFor).map((id) => ['positions', id]));
  return purchases.map((bought) =>
    candidatesFor(bought)
      .flatMap((id) => work.peek('positions', id) ?? [])
      .find((sold) => sold.lo <= bought.lo && bought.lo < sliceAtVersion(sold, 1).hi),
  );
}
