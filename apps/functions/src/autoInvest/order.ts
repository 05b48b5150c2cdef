import assert from 'node:assert';
import { decideAutoPurchase, isPublished, isRaising, type Strategy, type Wallet } from '@lepta/domain';
import { needRefusal } from '../core/commands/authorise';
import { investmentKeys, type Order } from '../investing/allocation';
import { prospectOf } from '../investing/prospects';
import { reserve } from '../investing/reservations';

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
  ].every(Number.isFinite);

/** It reads the settings afresh, so switching off or changing them takes effect within a run. */
export const autoOrder = (loanId: string, investorId: string): Order<AutoOutcome> => ({
  reads: [['autoInvestSettings', investorId], ['users', investorId], ...investmentKeys(loanId, investorId)],
  async place(work) {
    const loan = await work.need('loans', loanId);
    if (!isPublished(loan) || !isRaising(loan, work.now)) return { loanWasOpen: false };
    const settings = await work.get('autoInvestSettings', investorId);
    const user = await work.need('users', investorId);
    if (!settings?.enabled || needRefusal('legal-texts', user)) return { loanWasOpen: true };
    assert(isSoundStrategy(settings), 'The auto-invest settings lack their ratings or a figure');

    const buyer = { investorType: user.investorType, wallet: await work.need('wallets', investorId) };
    const prospect = await prospectOf(work, loan, user);
    const { amount, skip } = decideAutoPurchase(settings, buyer, prospect, work.now);
    if (!skip) {
      // Writing what was read makes the commit fail if the investor has switched off since.
      work.update('autoInvestSettings', investorId, { enabled: true });
      await reserve(work, prospect, { investorId, amount, source: 'auto' });
    }
    return { loanWasOpen: true, wallet: await work.need('wallets', investorId) };
  },
});
