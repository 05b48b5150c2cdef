import { confirmedAccount, gatheredUnder, refuse, timetableFor } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { codeFor } from '../core/messaging/codeMessages';
import { settleTax } from '../tax/settle';
import { stopStanding } from '../transfers/stopWithdrawing';
import { withdrawalAccount } from '../wallet/prepareWithdrawal';

export const placeStandingWithdrawal: Handler<'placeStandingWithdrawal'> = {
  async decide(work, { sends, every }, { id }) {
    // Read in the unit of work, so that a freeze at this moment either refuses the order or stops it.
    const payable = await withdrawalAccount(work, await work.need('users', id));
    if (payable.refusal) refuse(payable.refusal);
    const { account } = payable;
    const current = await work.get('standingWithdrawals', id);
    const timetable = timetableFor(every, current, work.today);
    return {
      quote: { sends, every, account, nextOn: timetable.nextOn },
      purpose: codeFor.standingWithdrawal({ sends, every, account: account.account }),
      async apply() {
        await settleTax(work, id);
        const gathered = gatheredUnder(sends, await work.need('wallets', id));
        work.update('wallets', id, { standing: sends, gathered });
        work.set('standingWithdrawals', {
          id,
          userId: id,
          status: 'running',
          stoppedBecause: null,
          sends,
          ...timetable,
          account: confirmedAccount(account),
          turns: current?.turns ?? [],
          confirmedAt: work.now,
        });
        return null;
      },
    };
  },
};

export const stopStandingWithdrawal: Handler<'stopStandingWithdrawal'> = async (work, _input, { id }) => {
  await stopStanding(work, id, 'owner');
  return null;
};
