import assert from 'node:assert';
import {
  decideAutoPurchase,
  isInArrears,
  isPublished,
  isRaising,
  principalOwedBy,
  type BusinessMarks,
  type PublishedLoan,
  type Strategy,
  type Wallet,
} from '@lepta/domain';
import { needRefusal } from '../core/commands/authorise';
import { investmentKeys, type Order } from '../investing/allocation';
import { prospectOf } from '../investing/prospects';
import { reserve } from '../investing/reservations';
import { archiveKeys, readWholeSummary } from '../portfolio/archive';

export interface AutoOutcome {
  loanWasOpen: boolean;
  /** As the order left it, if it had to look. */
  wallet?: Wallet;
}

/** A bound that is not a number would compare as if there were none. */
export const isSoundStrategy = (strategy: Strategy): boolean =>
  Array.isArray(strategy.ratings) &&
  [
    strategy.amountPerLoan,
    strategy.minRate,
    strategy.maxMacroShare,
    strategy.maxTermMonths,
    strategy.reserve,
    strategy.maxPerBorrower ?? 0,
  ].every(Number.isFinite);

/** A borrower without such a loan owes no investor anything, so no summary need be read. */
const hasUnpaidLoan = (marks: BusinessMarks | null): boolean =>
  Object.values(marks?.loans ?? {}).some(({ status }) => status !== 'repaid');

/**
 * It reads the settings and the borrower's marks afresh, so a change of either takes effect within a run.
 * `lastMarks` only tells what to read ahead.
 */
export const autoOrder = (
  { id: loanId, businessId }: PublishedLoan,
  lastMarks: BusinessMarks | null,
  investorId: string,
): Order<AutoOutcome> => ({
  reads: [
    ['autoInvestSettings', investorId],
    ['users', investorId],
    ['businessMarks', businessId],
    ...(hasUnpaidLoan(lastMarks) ? [['summaries', investorId] as const] : []),
    ...investmentKeys(loanId, investorId),
  ],
  furtherReads: (work) => archiveKeys(work, [investorId]),
  async place(work) {
    const loan = await work.need('loans', loanId);
    if (!isPublished(loan) || !isRaising(loan, work.now)) return { loanWasOpen: false };
    const settings = await work.get('autoInvestSettings', investorId);
    const user = await work.need('users', investorId);
    if (!settings?.enabled || needRefusal('legal-texts', user)) return { loanWasOpen: true };
    assert(isSoundStrategy(settings), 'The auto-invest settings lack their ratings or a figure');

    const buyer = { investorType: user.investorType, wallet: await work.need('wallets', investorId) };
    const marks = await work.get('businessMarks', businessId);
    const summary = hasUnpaidLoan(marks) ? await readWholeSummary(work, investorId) : null;
    const prospect = {
      ...(await prospectOf(work, loan, user)),
      inArrears: isInArrears(marks, work.today),
      owed: principalOwedBy(summary, businessId),
    };
    const { amount, skip } = decideAutoPurchase(settings, buyer, prospect, work.now);
    if (!skip) {
      // Writing what was read makes the commit fail if the investor has switched off since.
      work.update('autoInvestSettings', investorId, { enabled: true });
      await reserve(work, prospect, { investorId, amount, source: 'auto' });
    }
    return { loanWasOpen: true, wallet: await work.need('wallets', investorId) };
  },
});
