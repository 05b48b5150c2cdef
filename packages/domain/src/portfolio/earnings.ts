import { monthOf, type Day, type Month } from '../calendar';
import { proportion } from '../money';
import type { Earnings, Position, Receipt } from './model';
import { salesOf } from './position';

const NO_EARNINGS: Earnings = { interest: 0, lateCharges: 0, trading: 0, fees: 0, losses: 0 };

/** Receipts and sales, in the order in which they happened. */
function paymentsOf({ received, partSales = [], sale }: Position): Receipt[] {
  const payments = sale ? [...received, sale] : [...received];
  for (const [earlier, part] of partSales.entries()) payments.splice(part.receipts + earlier, 0, part);
  return payments;
}

/**
 * Each payment first returns the part of the position's cost that it stands for, and the rest is earned:
 * accrued interest that was bought offsets the next interest, and a premium or discount is realised as
 * principal returns. A part that is sold takes its share of both. The cost still unreturned at a default is
 * lost, until it is recovered.
 */
export function earningsOf(position: Position): Record<Month, Earnings> {
  const { purchasePrice, principalBought, interestBought, received, status, defaultedAt } = position;
  const months: Record<Month, Earnings> = {};
  const at = (date: Day): Earnings => (months[monthOf(date)] ??= { ...NO_EARNINGS });
  const payments = paymentsOf(position);
  const sales = salesOf(position);
  const closing = status === 'sold' || status === 'repaid' ? payments.at(-1) : null;
  const left = {
    principal: principalBought,
    interest: interestBought,
    premium: purchasePrice - principalBought - interestBought,
  };

  for (const payment of payments) {
    const { date, principal } = payment;
    const offset =
      'price' in payment
        ? left.interest && proportion(left.interest, principal, left.principal)
        : Math.min(left.interest, payment.interest);
    const interest = payment === closing ? left.interest : offset;
    const premium = left.premium && proportion(left.premium, principal, left.principal);
    left.principal -= principal;
    left.interest -= interest;
    left.premium -= premium;
    at(date).interest += payment.interest - interest;
    at(date).trading -= premium;
    if (defaultedAt && date >= defaultedAt) {
      at(defaultedAt).losses += principal + interest + premium;
      at(date).losses -= principal + interest + premium;
    }
  }
  for (const { date, charge = 0 } of received) at(date).lateCharges += charge;
  for (const sale of sales) {
    at(sale.date).trading += sale.price - sale.principal;
    at(sale.date).fees += sale.fee;
  }
  if (defaultedAt) at(defaultedAt).losses += left.principal + left.interest + left.premium;
  return months;
}
