import { rubles, sum, type Position } from '@lepta/domain';
import type { Write } from '@lepta/functions';
import type { Mirror } from './mirror';
import { offerSoldIn } from './tradeRules';

/** Ends of offers, bought automatically and worth less than the minimum together, leave the ticket unused. */
const areRemnants = (positions: Position[]) =>
  positions.every(({ automatic, sale, partSales }) => automatic && !sale && !partSales?.length) &&
  sum(positions.map(({ principalBought }) => principalBought)) < rubles(100);

/** What a position that auto-invest has just bought on the market breaks of its owner's settings. */
export function* automaticPurchaseBreaches(mirror: Mirror, bought: Position, writes: Write[]) {
  const { investorId, loanId } = bought;
  const settings = mirror.get('autoInvestSettings', investorId);
  const wallet = mirror.get('wallets', investorId);
  const earlier = mirror
    .all('positions')
    .filter((each) => each.investorId === investorId && each.loanId === loanId && each.id !== bought.id);
  const broken = {
    'while switched off': !settings.enabled || !settings.market,
    'over their price': offerSoldIn(mirror, bought, writes).pricePercent > settings.market?.maxPrice,
    'over their ticket': Math.max(bought.purchasePrice, bought.principalBought) > settings.amountPerLoan,
    'outside their filters':
      !settings.ratings.includes(bought.rating) || bought.monthsLeft > settings.maxTermMonths,
    'out of their reserve': wallet.available < settings.reserve,
    'of a blocked borrower': wallet.blockedBusinessIds?.includes(bought.businessId),
    'of a late or restructured loan':
      bought.restructured || mirror.get('businesses', bought.businessId).loans[loanId].late > 0,
    'of a loan that they have held': !areRemnants(earlier),
  };
  for (const [how, isSo] of Object.entries(broken))
    if (isSo) yield `${investorId} was sold a position ${how}`;
}
