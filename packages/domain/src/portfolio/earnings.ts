import { monthOf, type Day, type Month } from '../calendar';
import { proportion, type Kopecks } from '../money';
import type { Earnings, Position, Receipt, Sale } from './model';
import { salesOf } from './position';

const NO_EARNINGS: Earnings = { interest: 0, lateCharges: 0, trading: 0, fees: 0, losses: 0 };

/** Receipts and sales, in the order in which they happened. */
function paymentsOf({ received, partSales = [], sale }: Position): Receipt[] {
  const payments = sale ? [...received, sale] : [...received];
  for (const [earlier, part] of partSales.entries()) payments.splice(part.receipts + earlier, 0, part);
  return payments;
}

/** The parts of a position's cost: its principal, the accrued interest that was bought, and a premium or discount. */
type Cost = Record<'principal' | 'interest' | 'premium', Kopecks>;

const wholeOf = ({ principal, interest, premium }: Cost): Kopecks => principal + interest + premium;

/**
 * Each payment returns the part of the position's cost that it stands for: accrued interest that was bought
 * offsets the next interest, and a premium or discount is realised as principal returns. A part that is sold
 * takes its share of both.
 */
function costsOf(position: Position): { returned: [Receipt | Sale, Cost][]; left: Cost } {
  const { purchasePrice, principalBought, interestBought, status } = position;
  const payments = paymentsOf(position);
  const closing = status === 'sold' || status === 'repaid' ? payments.at(-1) : null;
  const left = {
    principal: principalBought,
    interest: interestBought,
    premium: purchasePrice - principalBought - interestBought,
  };
  const returned = payments.map((payment): [Receipt, Cost] => {
    const { principal } = payment;
    const offset =
      'price' in payment
        ? left.interest && proportion(left.interest, principal, left.principal)
        : Math.min(left.interest, payment.interest);
    const interest = payment === closing ? left.interest : offset;
    const premium = left.premium && proportion(left.premium, principal, left.principal);
    left.principal -= principal;
    left.interest -= interest;
    left.premium -= premium;
    return [payment, { principal, interest, premium }];
  });
  return { returned, left };
}

/** Every sale of a position, with what the part that it sold had cost. */
export const salesWithCost = (position: Position): (Sale & { cost: Kopecks })[] =>
  costsOf(position).returned.flatMap(([payment, cost]) =>
    'price' in payment ? { ...payment, cost: wholeOf(cost) } : [],
  );

/** What a payment brings beyond its cost is earned. The cost unreturned at a default is lost, until it is recovered. */
export function earningsOf(position: Position): Record<Month, Earnings> {
  const { received, defaultedAt } = position;
  const months: Record<Month, Earnings> = {};
  const at = (date: Day): Earnings => (months[monthOf(date)] ??= { ...NO_EARNINGS });
  const { returned, left } = costsOf(position);

  for (const [{ date, interest }, cost] of returned) {
    at(date).interest += interest - cost.interest;
    at(date).trading -= cost.premium;
    if (defaultedAt && date >= defaultedAt) {
      at(defaultedAt).losses += wholeOf(cost);
      at(date).losses -= wholeOf(cost);
    }
  }
  for (const { date, charge = 0 } of received) at(date).lateCharges += charge;
  for (const sale of salesOf(position)) {
    at(sale.date).trading += sale.price - sale.principal;
    at(sale.date).fees += sale.fee;
  }
  if (defaultedAt) at(defaultedAt).losses += wholeOf(left);
  return months;
}
