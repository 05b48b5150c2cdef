import assert from 'node:assert';
import {
  availableOf,
  isFarFromPar,
  isIssued,
  loanQueue,
  offeredClaim,
  offerFigures,
  proceedsOf,
  rubles,
  saleLoss,
  standingOf,
  tradePosition,
  yearOf,
  type Position,
} from '@lepta/domain';
import { post } from '../core/ledger/post';
import { notifyAfresh } from '../core/messaging/notify';
import { derivedId, newId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import { ASSIGNMENT_CLAUSES } from '../papers/contractClauses';
import { signContract } from '../papers/contractSigning';
import { addPosition, changePosition } from '../portfolio/positions';
import { freeExcessTax } from '../tax/settle';
import type { PreparedPurchase } from './purchase';

/** An automatic buyer did not choose the seller, and takes one ticket of a loan. A smaller gain says nothing. */
const SUSPECT_AUTOMATIC_GAIN = rubles(1_000);

async function signAssignment(work: Work, bought: Position, schedules: number): Promise<void> {
  await signContract(work, {
    id: bought.id,
    signerId: bought.investorId,
    clauses: ASSIGNMENT_CLAUSES,
    purchase: { standing: standingOf(bought), schedules },
  });
}

async function pay(work: Work, purchase: PreparedPurchase, boughtId: string): Promise<void> {
  const { offer, position, buyerId, from, sale } = purchase;
  const { sellerId } = offer;
  const amount = purchase.quote.total;
  const about = { loanId: offer.loanId, companyName: position.companyName, positionId: position.id };
  if (from === availableOf(buyerId)) await freeExcessTax(work, buyerId, amount);
  post(work, { ...about, positionId: boughtId, type: 'buy', amount, from, to: 'market' });
  post(work, { ...about, type: 'sell', amount, from: 'market', to: availableOf(sellerId) });
  if (sale.fee > 0) {
    // Only a debit needs the wallet read, so without a fee one seller's offers never wait for each other.
    await work.need('wallets', sellerId);
    post(work, { ...about, type: 'fee', amount: sale.fee, from: availableOf(sellerId), to: 'operator' });
  }
  work.add('wallets', buyerId, { investedByYear: { [yearOf(work.today)]: amount } });
}

function flagOffPar(work: Work, { offer, buyerId, quote }: PreparedPurchase, automatic: boolean): void {
  if (!isFarFromPar(offer.pricePercent)) return;
  work.update('wallets', offer.sellerId, { tradedOffParAt: work.now });
  if (!automatic || quote.principal - quote.price >= SUSPECT_AUTOMATIC_GAIN)
    work.update('wallets', buyerId, { tradedOffParAt: work.now });
}

/** The offer closes or shrinks. However many buy of it, its seller has one notice, with the proceeds so far. */
function recordSale(work: Work, { offer, schedule, sale }: PreparedPurchase, kept: Position): void {
  const { id: positionId, loanId, companyName, hi } = kept;
  const left = offer.principalOutstanding - sale.principal;
  const proceeds = (offer.proceeds ?? 0) + proceedsOf(sale);
  work.update(
    'marketOffers',
    offer.id,
    left === 0
      ? { proceeds, status: 'sold', closedAt: work.now }
      : {
          proceeds,
          soldInParts: (offer.soldInParts ?? 0) + sale.principal,
          hi,
          ...offerFigures(offeredClaim(kept, schedule), schedule, offer.pricePercent, work.today),
        },
  );
  if (left === 0) work.update('positions', positionId, { offer: null });
  notifyAfresh(
    work,
    offer.sellerId,
    { kind: 'offer-sold', loanId, companyName, positionId, amount: proceeds, ...(left > 0 && { left }) },
    derivedId('offer-sold', offer.id),
  );
}

/** Drafts both sides of a trade, and returns the id of the buyer's position. */
export async function draftTrade(
  work: Work,
  purchase: PreparedPurchase,
  marks: Pick<Position, 'automatic'> = {},
): Promise<string> {
  const { offer, position, schedule, buyerId, sale } = purchase;
  const loan = await work.need('loans', offer.loanId);
  assert(isIssued(loan));
  const { schedules } = loan.servicing;
  assert(work.peek('positions', position.id) === position, 'The position has changed since it was quoted');
  // A payout that began after the checks would miss the buyer's position.
  work.guard('jobQueues', loanQueue(offer.loanId));

  const buyer = { id: newId(), investorId: buyerId, createdAt: work.now };
  const { kept, bought } = tradePosition(position, { schedule, schedules }, sale, buyer);
  const { heldByCompany } = await work.need('wallets', buyerId);
  addPosition(work, { position: { ...bought, ...marks, ...(heldByCompany && { heldByCompany }) }, schedule });
  changePosition(work, { position, schedule }, { position: kept, schedule });
  recordSale(work, purchase, kept);
  if (offer.cashOutId) {
    const sold = {
      principal: sale.principal,
      proceeds: proceedsOf(sale),
      loss: Math.max(0, saleLoss(position, sale)),
    };
    work.add('cashOuts', offer.cashOutId, { sold });
  }
  await pay(work, purchase, bought.id);
  flagOffPar(work, purchase, !!marks.automatic);
  await signAssignment(work, bought, schedules);
  return bought.id;
}
