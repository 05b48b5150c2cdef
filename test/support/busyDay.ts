import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { HOUR, rubles, startOfMoscowDay, sum, totalOf } from '@lepta/domain';
import type { Backend } from '@lepta/functions';
import pMap from 'p-map';
import { inChunks } from '../../apps/functions/src/core/jobs/chunks';
import { bankDetails } from '../../dev/driver/fictional';
import { listPosition } from '../../dev/driver/market';
import { addBorrower, addStaff, setUpOperator } from '../../dev/driver/people';
import { credentialsOf, type Actor, type Platform } from '../../dev/driver/platform';
import { readLoanState } from '../../dev/driver/servicing';
import { paidIn, statementFile, uploadStatement } from '../../dev/driver/statements';
import { arrangeInvestors } from './investors';
import { arrangeLoan } from './loans';
import { arrangeIssuedLoan, positionIdOf, type Stake } from './servicing';

const TICKET = rubles(1_000);

/** What the holders can spend their money on meanwhile. */
export interface Trading {
  investors: Actor[];
  offerIds: string[];
  openLoanId: string;
}

export const ACTIONS = ['buyOffer', 'invest', 'withdraw'] as const;

/** The action of this number, with both of its calls. The kinds take turns, and so do the investors. */
export function trade(platform: Platform, { investors, offerIds, openLoanId }: Trading, number: number) {
  const investor = investors[number % investors.length]!;
  const offerId = offerIds[Math.floor(number / ACTIONS.length) % offerIds.length]!;
  const actions = {
    buyOffer: () => platform.confirm(investor, 'buyOffer', { offerId, principal: TICKET }),
    invest: () => platform.confirm(investor, 'invest', { loanId: openLoanId, amount: TICKET }),
    withdraw: () => platform.confirm(investor, 'withdraw', { amount: TICKET }),
  };
  return actions[ACTIONS[number % ACTIONS.length]!]();
}

async function arrangeHolders(platform: Platform, count: number) {
  const holders = await arrangeInvestors(platform, count, { balance: rubles(100_000) });
  for (const chunk of inChunks(holders, 500)) {
    await platform.store.guarded((work) => {
      for (const { id } of chunk) {
        const { bik: bankBik, account: bankAccount, bankName, corrAccount: bankCorrAccount } = bankDetails();
        work.update('profiles', id, { bankBik, bankAccount, bankName, bankCorrAccount });
      }
    });
  }
  return holders;
}

/** Offers of a loan that has no installment today, since a loan is not traded while it pays out. */
async function arrangeTrading(platform: Platform, staff: Actor, holders: Actor[]): Promise<Trading> {
  const sellers = holders.slice(0, Math.ceil(holders.length / 50));
  const stakes = sellers.map((seller): Stake => [seller, rubles(100_000)]);
  const traded = await arrangeIssuedLoan(platform, staff, stakes);
  const offerIds = await pMap(
    sellers,
    (seller) => listPosition(platform, seller, positionIdOf(traded, seller), 100),
    { concurrency: 1 },
  );
  const open = await arrangeLoan(platform, staff, await addBorrower(platform, staff), {
    amount: rubles(5_000_000),
  });
  await platform.backend.finishJobs();
  return { investors: holders.slice(sellers.length), offerIds, openLoanId: open.id };
}

/** Loans that share their holders, on the day of their first installment, with a statement that pays them all. */
export async function arrangeBusyDay(
  platform: Platform,
  size: { loans: number; holders: number; holdersOfALoan: number },
) {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff);
  const holders = await arrangeHolders(platform, size.holders);

  const loans = [];
  for (let number = 0; number < size.loans; number++) {
    // Each loan has another run of the holders, whose ids are random.
    const stakes = Array.from({ length: size.holdersOfALoan }, (_, place): Stake => [
      holders[(number * 137 + place) % holders.length]!,
      rubles(500) + (((number + place) * 7919) % 150_000),
    ]);
    const borrower = await addBorrower(platform, staff);
    const { id } = await arrangeIssuedLoan(platform, staff, stakes, { borrower });
    const [installment] = (await readLoanState(platform, id)).unpaid;
    assert(installment);
    const { reference } = await platform.store.need('loanFiles', id);
    loans.push({ payment: paidIn(borrower, totalOf(installment), reference), dueDate: installment.dueDate });
  }

  platform.now = startOfMoscowDay(loans[0]!.dueDate) + 12 * HOUR;
  const trading = await arrangeTrading(platform, staff, holders);
  const payments = loans.map(({ payment }) => payment);
  const { id: importId } = await uploadStatement(platform, staff, await statementFile(platform, payments));
  return {
    trading,
    repaid: sum(payments.map(({ amount }) => amount)),
    confirm: (server: Backend) =>
      server.call('confirmStatement', credentialsOf(staff), { importId, requestId: randomUUID() }),
  };
}
