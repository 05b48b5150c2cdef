import { ANY_LOAN, HOUR, legId, rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { PLANS_AN_HOUR } from '../../apps/functions/src/baskets/commands';
import { perHour, takeTurn } from '../../apps/functions/src/core/commands/rateLimit';
import { buyBasket } from '../../dev/driver/baskets';
import { invest } from '../../dev/driver/investing';
import { listPosition } from '../../dev/driver/market';
import { addBorrower, addProprietor } from '../../dev/driver/people';
import { payDue } from '../../dev/driver/servicing';
import { arrangeBaskets, endingsOf } from '../support/baskets';
import { arrangeLoan } from '../support/loans';
import { refusalOf, test, times } from '../support/platform';
import { arrangeIssuedLoan, passTo, positionIdOf } from '../support/servicing';

const costsOf = ({ legs }) => Object.fromEntries(legs.map((leg) => [legId(leg), leg.cost]));

test('a plan counts what is held and the remainder rule, and is bought to the kopeck', async ({
  platform,
}) => {
  const { investor, openLoan, openOffer, plan } = await arrangeBaskets(platform);
  const [reserved, nearlyFull] = [await openLoan(), await openLoan({ amount: rubles(10_050) })];
  const [large, small] = [await openOffer(50_000, { price: 98 }), await openOffer(150)];
  await invest(platform, investor, reserved.id, rubles(4000));
  await platform.confirm(investor, 'buyOffer', { offerId: large, principal: rubles(3000) });
  await platform.passDays(10);

  const made = await plan(90_000);
  expect(costsOf(made)).toEqual({
    [reserved.id]: rubles(6000),
    [nearlyFull.id]: rubles(9950),
    [large]: rubles(6860) + 4603,
    [small]: rubles(150) + 99,
  });
  expect(made.legs[0]).toMatchObject({ offer: { id: large }, principal: rubles(7000), isPart: true });
  expect(made.unplaced).toEqual([
    { cause: 'per-loan-maximum', maximum: rubles(10_000), amount: rubles(90_000) - made.total },
  ]);
  expect(endingsOf(await buyBasket(platform, investor, made.legs))).toEqual(costsOf(made));
});

test('own loans and offers, and borrowers in arrears, are in no plan and no basket', async ({ platform }) => {
  const { staff, investor, openOffer, plan } = await arrangeBaskets(platform);
  const late = await addBorrower(platform, staff);
  await openOffer(5000, { borrower: late });
  await passTo(platform, '2027-03-30');
  const ofLate = await arrangeLoan(platform, staff, late);
  const { inn } = await platform.store.need('profiles', investor.id);
  const own = await arrangeLoan(platform, staff, await addBorrower(platform, staff, { inn }));
  const ownOffer = await platform.store.need('marketOffers', await openOffer(5000, { holder: investor }));
  const sound = await arrangeLoan(platform, staff, await addProprietor(platform, staff));
  await passTo(platform, '2027-04-05');

  const { legs } = await plan(50_000);
  expect(legs).toMatchObject([{ loanId: sound.id, companyName: expect.stringContaining('Зимина') }]);

  const size = { principal: rubles(1000), cost: rubles(1000) };
  const receipt = await buyBasket(platform, investor, [
    ...[ofLate, own].map(({ id }) => ({ loanId: id, offer: null, ...size })),
    { loanId: ownOffer.loanId, offer: { id: ownOffer.id, pricePercent: 100 }, ...size },
  ]);
  expect(endingsOf(receipt)).toEqual({
    [ofLate.id]: 'borrower-in-arrears',
    [own.id]: 'own-loan',
    [ownOffer.id]: 'own-offer',
  });
});

test('an offer of a loan that was paid late is marked, and a strategy leaves it out', async ({
  platform,
}) => {
  const { staff, seller, openOffer, plan } = await arrangeBaskets(platform);
  const terms = { rating: 'BBB', rate: 24 };
  const loan = await arrangeIssuedLoan(platform, staff, [[seller, rubles(5000)]], terms);
  await passTo(platform, '2027-04-05');
  await payDue(platform, staff, loan.id);
  const late = await listPosition(platform, seller, positionIdOf(loan, seller), 95);
  const clean = await openOffer(1000, terms);

  expect((await plan(3000)).legs).toMatchObject([
    { offer: { id: late }, blemish: 'late' },
    { offer: { id: clean }, blemish: null },
  ]);
  expect(await plan(3000, { choice: 'balanced' })).toMatchObject({
    legs: [{ offer: { id: clean } }],
    unplaced: [
      { cause: 'macro-cap', amount: rubles(700) },
      { cause: 'blemished', amount: rubles(2000) },
    ],
  });
});

test('a crowded platform costs bounded reads, and hides nothing that the filter wants', async ({
  platform,
  metered,
}) => {
  const { openLoan, openOffer, plan } = await arrangeBaskets(platform);
  const { store } = platform;
  const loan = await openLoan({ rating: 'A' });
  const offer = await store.need('marketOffers', await openOffer(5000, { rating: 'A' }));
  const crowd = times(400, (index) => ({ id: `crowd${index}`, rating: 'C', macroRating: 'C' }));
  await store.guarded((work) => {
    for (const each of crowd) {
      work.create('loans', { ...loan, ...each, rate: 35 });
      work.create('marketOffers', { ...offer, ...each, yieldToMaturity: 40 });
    }
  });

  const { reads } = await metered.measure(async () => {
    const { legs } = await plan(4000, { choice: { ...ANY_LOAN, ratings: ['A'], maxRate: 30 } });
    expect(legs.map(legId)).toEqual([offer.id, loan.id]);
  });
  expect(reads).toBeLessThan(930);

  const { firestore } = platform.services.connection;
  const batch = firestore.batch();
  for (const { id } of crowd)
    batch.delete(firestore.doc(`loans/${id}`)).delete(firestore.doc(`marketOffers/${id}`));
  await batch.commit();
});

test('plans are limited by the hour, and need the minimum investment', async ({ platform }) => {
  const { investor, plan } = await arrangeBaskets(platform);
  expect(await refusalOf(plan(99))).toEqual({ reason: 'below-minimum', minimum: rubles(100) });
  await platform.store.guarded((work) =>
    takeTurn(work, [perHour(work, 'basket-plans', investor.id, PLANS_AN_HOUR)], PLANS_AN_HOUR - 1),
  );
  expect(await plan(1000)).toMatchObject({
    legs: [],
    unplaced: [{ cause: 'no-supply', amount: rubles(1000) }],
  });
  expect(await refusalOf(plan(1000))).toMatchObject({ reason: 'too-many-plans' });
  platform.now += HOUR;
  expect(await refusalOf(plan(1000))).toBeNull();
});
