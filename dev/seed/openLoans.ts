import { addDays, RATINGS, rubles, type Day } from '@lepta/domain';
import { fillLoan, invest, switchOnAutoInvest } from '../driver/investing';
import { publishLoan } from '../driver/loans';
import { OPEN } from './businesses';
import { borrowerOf, type Cast } from './cast';
import { beginDay } from './history';

/** The crowd turns choosy, so that a new loan gets a start from auto-invest and leaves room for people. */
async function narrowStrategies({ platform, crowd }: Cast): Promise<void> {
  for (const [index, member] of crowd.entries()) {
    const best = index % RATINGS.length;
    await switchOnAutoInvest(platform, member, {
      amountPerLoan: rubles(1_000 + (index % 7) * 500),
      ratings: RATINGS.slice(best, best + 3),
    });
  }
  await platform.backend.finishJobs();
}

/** Publishes a loan on each of the last days. */
export async function openLoans(cast: Cast, today: Day): Promise<void> {
  const { platform, admin, credit, investor, crowd } = cast;
  await narrowStrategies(cast);

  for (const [index, business] of OPEN.entries()) {
    beginDay(cast, addDays(today, index - OPEN.length));
    const { id, amount } = await publishLoan(
      platform,
      credit,
      await borrowerOf(cast, business),
      business.loan,
    );
    await platform.backend.finishJobs();
    if (business.reserved) await invest(platform, investor, id, business.reserved);
    if (business.raised)
      await fillLoan(platform, admin, id, {
        investors: crowd,
        leave: (amount * (100 - business.raised)) / 100,
      });
  }
}
