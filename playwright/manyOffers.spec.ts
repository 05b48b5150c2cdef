import { buyOffer } from '../dev/driver/market';
import { addProprietor } from '../dev/driver/people';
import { press } from './support/actions';
import { arrangeSelling } from './support/selling';
import { expect, test } from './support/test';

test('a seller lists, reprices and withdraws offers together, while some are bought', async ({
  platform,
  phone,
  enterCode,
}) => {
  const { staff, seller, offerId: first, lend, list, investorWith } = await arrangeSelling(platform);
  const second = await list(await lend(2_000), 99);
  await lend(1_000);
  await lend(3_000, await addProprietor(platform, staff));
  const buyer = await investorWith(30_000);
  const page = await phone(seller, { path: '/my-offers' });
  const [sheet, coverage] = [page.getByRole('dialog'), page.getByTestId('coverage')];

  for (const button of ['Sell', 'Select all', 'Set a price', 'Put on sale']) await press(page, button);
  await expect(coverage).toContainText(/2 positions · principal 4\s000\s₽.*Зимина.*Тёплый хлеб/s);
  await enterCode(page);
  await press(page, 'Done');
  await expect(page.getByTestId('offer-card').filter({ hasText: 'Зимина' })).toBeVisible();

  for (const button of ['Select several', 'Select all', 'Change price']) await press(page, button);
  await sheet.getByLabel('Price, % of par').fill('92,5');
  await expect(page.getByTestId('new-price')).toContainText('14 800 ₽');
  await press(sheet, 'Change price');
  await expect(sheet).toContainText(/4 offers · principal 16\s000\s₽.*We sent a code/s);
  await buyOffer(platform, buyer, first);
  await expect(coverage).toContainText('3 offers · principal 6 000 ₽');
  await enterCode(page);
  await expect(sheet).toContainText('3 offers repriced1 had already been bought at its old price');
  await press(page, 'Done');
  await expect(page.getByTestId('offer-card').first()).toContainText('92.5%');

  for (const button of ['Select several', 'Select all', 'Withdraw offers']) await press(page, button);
  await buyOffer(platform, buyer, second);
  await expect(coverage).toContainText('2 offers · principal 4 000 ₽');
  await press(sheet, 'Withdraw offers');
  await expect(sheet).toContainText('2 offers withdrawn1 had already been bought');
  await press(page, 'Done');
  await expect(page.getByText('You have nothing on sale')).toBeVisible();
});

test('a search finds a proprietor beyond the first pages, and a choice stops at the limit', async ({
  platform,
  phone,
}) => {
  const { staff, seller, offerId: first, lend, list } = await arrangeSelling(platform);
  const offerId = await list(await lend(3_000, await addProprietor(platform, staff)), 100);
  expect(JSON.stringify(await platform.store.need('marketOffers', offerId))).not.toMatch(/зим/i);
  const newer = { ...(await platform.store.need('marketOffers', first)), createdAt: platform.now + 1 };
  const copies = Array.from({ length: 210 }, (_, index) => `copy${index}`);
  await platform.store.guarded((work) =>
    copies.forEach((id) => work.create('marketOffers', { ...newer, id })),
  );

  const page = await phone(seller, { path: '/my-offers' });
  const [search, chosen] = [page.getByLabel('Search by borrower'), page.getByTestId('chosen-offers')];
  await search.fill(' вера ЗИМ');
  await expect(page.getByTestId('offer-card').filter({ visible: true })).toHaveText([/Зимина/]);
  for (const button of ['Select several', 'Select all found']) await press(page, button);
  await expect(chosen).toHaveText('1 offer3 000 ₽');
  await search.fill('ромашка');
  await expect(page.getByText('No such offers')).toBeVisible();
  await search.clear();
  await press(page, 'Select the first 199');
  await expect(chosen).toContainText('200 offers');
  await platform.store.guarded((work) =>
    copies.forEach((id) => work.update('marketOffers', id, { status: 'withdrawn' })),
  );
});
