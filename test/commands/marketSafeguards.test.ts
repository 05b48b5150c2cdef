import { DAY, rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { bankDetails } from '../../dev/driver/fictional';
import { buyOffer, listPosition } from '../../dev/driver/market';
import { deposit, saveAccount } from '../../dev/driver/money';
import { addStaff } from '../../dev/driver/people';
import { listed } from '../support/market';
import { refusalOf, test } from '../support/platform';

test('a trade more than ten points from par flags both sides’ withdrawals for 30 days', async ({
  platform,
}) => {
  const { seller, offerId, addBuyer } = await listed(platform, 110);
  const buyer = await addBuyer();
  const flagged = () =>
    Promise.all(
      [seller, buyer].map(async (client) => {
        const { payoutId } = await platform.confirm(client, 'withdraw', { amount: rubles(100) });
        return (await platform.store.need('payouts', payoutId)).tradedOffPar;
      }),
    );
  for (const client of [seller, buyer]) await saveAccount(platform, client);
  const positionId = await buyOffer(platform, buyer, offerId);
  expect(await flagged()).toEqual([false, false]);
  await buyOffer(platform, seller, await listPosition(platform, buyer, positionId, 89.9));
  expect(await flagged()).toEqual([true, true]);
  platform.now += 30 * DAY;
  expect(await flagged()).toEqual([false, false]);
});

test('a compliance officer cannot trade a client’s money away through a new sign-in', async ({
  platform,
}) => {
  const { staff, seller, positionId, offerId, offer, refusal, addBuyer } = await listed(platform);
  const amount = rubles(500);
  await deposit(platform, staff, seller, 2 * amount);
  await saveAccount(platform, seller);
  const { payoutId } = await platform.confirm(seller, 'withdraw', { amount });
  const payOut = () => platform.call(staff, 'createBatch', { payoutIds: [payoutId] });
  const [officer, accomplice] = [await addStaff(platform, ['compliance']), await addBuyer()];
  const identifier = 'mailbox@example.com';

  const proposal = await platform.call(officer, 'changeIdentifier', {
    userId: seller.id,
    identifier,
    cause: 'Потерян телефон',
  });
  expect(await refusalOf(platform.call(officer, 'approveProposal', proposal))).toEqual({
    reason: 'own-proposal',
  });
  expect((await platform.signIn(identifier)).id).not.toBe(seller.id);

  // Even a colleague who is talked into approving gives them nothing for three days.
  await platform.call(staff, 'approveProposal', proposal);
  const until = (await platform.store.need('users', seller.id)).identifierChangedAt + 3 * DAY;
  const intruder = await platform.signIn(identifier);
  for (const [name, input] of Object.entries({
    withdraw: { amount },
    saveBankAccount: bankDetails(),
    listOffer: { positionIds: [positionId], pricePercent: 50 },
    buyOffer: { offerId },
  }))
    expect(await refusalOf(platform.begin(intruder, name, input)), name).toEqual({
      reason: 'money-held',
      until,
    });
  expect(await refusal(accomplice)).toBe('offer-unavailable');
  expect(await refusalOf(payOut())).toEqual({ reason: 'payee-held', payee: seller.name, until });

  await platform.sweep('deliverNotices');
  expect(await offer()).toMatchObject({ status: 'withdrawn', withdrawnBecause: 'new-sign-in' });
  const told = platform.inbox.filter(({ text }) => text.includes('закрыты до 04.03.2027 12:00'));
  expect(told.map(({ to }) => to).sort()).toEqual([seller.identifier, identifier].sort());

  platform.now = until;
  expect(await refusalOf(platform.confirm(intruder, 'withdraw', { amount }))).toBeNull();
  expect(await refusalOf(payOut())).toBeNull();
});
