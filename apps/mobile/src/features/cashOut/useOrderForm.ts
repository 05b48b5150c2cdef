import { CASH_OUT, OFFER_PRICE, percentInput, rublesInput, type CashOutOrder } from '@lepta/domain';
import { useZodForm } from '@lepta/ui';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

export const FLOOR_RANGE = { min: OFFER_PRICE.min, max: CASH_OUT.startPercent };

const floorPercent = percentInput(FLOOR_RANGE.min, FLOOR_RANGE.max);

const orderForm = z
  .discriminatedUnion('scope', [
    z.object({ scope: z.literal('sum'), amount: rublesInput, floorPercent }),
    z.object({ scope: z.literal('everything'), amount: z.string().transform(() => null), floorPercent }),
  ])
  .transform(({ scope, ...order }): CashOutOrder => order);

export type OrderForm = UseFormReturn<z.input<typeof orderForm>, unknown, CashOutOrder>;

export const useOrderForm = (amount = ''): OrderForm =>
  useZodForm(orderForm, { scope: 'sum', amount, floorPercent: String(CASH_OUT.suggestedFloor) });
