import { addDays, emptyWallet, macroOf, RATINGS, rubles, totalOf, type Day } from '@lepta/domain';
import type { Store } from '@lepta/functions';
import { addPosition } from '../../apps/functions/src/portfolio/positions';
import { inChunks } from '../../apps/functions/src/core/jobs/chunks';
import { derivedId } from '../../apps/functions/src/core/store/ids';
import { following, issuedLoan, paying, positionIn } from '../../packages/domain/src/servicing/fixtures';

/** As many as auto-invest holds by default. */
const LOANS_A_BORROWER = 2;

/** A position in a loan of its own, issued within the last two years and paid on time ever since. */
export function seasonedPosition(investorId: string, index: number, today: Day) {
  let loan = issuedLoan({
    issuedAt: addDays(today, -((index * 37) % 730)),
    termMonths: 12 + (index % 3) * 6,
    rate: 18 + (index % 15),
  });
  const rating = RATINGS[index % RATINGS.length]!;
  const id = `${investorId}_${index}`;
  let position = {
    ...positionIn(loan, rubles(1_000 + (index % 900))),
    id,
    investorId,
    loanId: id,
    businessId: derivedId('business', Math.floor(index / LOANS_A_BORROWER)),
    rating,
    macroRating: macroOf(rating),
    createdAt: index,
  };
  const { schedule } = loan.state;
  for (const installment of schedule.installments.filter(({ dueDate }) => dueDate <= today)) {
    loan = paying(loan, totalOf(installment), installment.dueDate);
    position = following(position, loan);
  }
  return { position, schedule };
}

/** Stores a large portfolio with its wallet and summary, but none of its loans, so it cannot be audited. */
export async function arrangePortfolio(store: Store, investorId: string, size: number) {
  await store.guarded((work) => work.create('wallets', emptyWallet(investorId)));
  for (const chunk of inChunks([...Array(size).keys()], 250)) {
    await store.guarded(async (work) => {
      // Read, it is written whole: as increments, this many days would pass the limit of one commit.
      await work.get('summaries', investorId);
      for (const index of chunk) addPosition(work, seasonedPosition(investorId, index, work.today));
    });
  }
}
