import { refuse } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { codeFor } from '../core/messaging/codeMessages';
import { preparePurchase } from './purchase';
import { draftTrade } from './trade';

export const buyOffer: Handler<'buyOffer'> = {
  changesSummary: true,
  async decide(work, order, buyer) {
    const purchase = await preparePurchase(work, { ...order, buyer });
    if ('refusal' in purchase) refuse(purchase.refusal);
    return {
      quote: purchase.quote,
      purpose: codeFor.purchase({ amount: purchase.quote.total }),
      apply: async () => ({ positionId: await draftTrade(work, purchase) }),
    };
  },
};
