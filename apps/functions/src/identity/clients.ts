import type { Handler } from '../core/commands/handlers';
import { withdrawOffersOf } from '../market/withdraw';
import { stopWithdrawing } from '../transfers/stopWithdrawing';

/** The cause stays in the audit trail, out of the client's sight. */
const setFrozen =
  (frozen: boolean): Handler<'freezeClient'> =>
  async (work, { userId }) => {
    const { role } = await work.need('users', userId);
    work.update('users', userId, { frozen });
    if (frozen && role === 'investor') {
      withdrawOffersOf(work, userId);
      await stopWithdrawing(work, userId, 'frozen');
    }
    return null;
  };

export const freezeClient = setFrozen(true);
export const unfreezeClient = setFrozen(false);
