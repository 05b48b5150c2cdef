import { archived, rubles } from '@lepta/domain';
import { deposit, saveAccount } from '../dev/driver/money';
import { addInvestor, addStaff, setUpOperator } from '../dev/driver/people';
import type { Platform } from '../dev/driver/platform';
import { arrangeIssuedLoan } from '../test/support/servicing';
import { openTab, press } from './support/actions';
import { rewriteReads } from './support/states';
import { expect, test } from './support/test';

async function arrangeLender(platform: Platform) {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff);
  const investor = await addInvestor(platform, staff);
  await arrangeIssuedLoan(platform, staff, [[investor, rubles(5_000)]]);
  await deposit(platform, staff, investor, rubles(700));
  return { staff, investor };
}

test('both apps say when a card’s read has failed, and bring the card back', async ({
  platform,
  phone,
  backoffice,
}) => {
  const { staff, investor } = await arrangeLender(platform);
  await saveAccount(platform, investor);
  await platform.confirm(investor, 'startCashOut', { amount: null, floorPercent: 95 });
  await platform.backend.finishJobs();
  const desk = await backoffice(staff, { path: `/clients/${investor.id}` });
  const app = await phone(investor);
  // The rules refuse the first read, and the second names a document that cannot exist.
  await rewriteReads(desk, '"collectionId":"cashOuts', '$&-unknown');
  await rewriteReads(app, /\/cashOuts\/[\w-]+/, '/cashOuts/__invalid__');

  for (const [page, card] of [
    [desk, desk.getByTestId('cash-out')],
    [app, app.getByTestId('running-cash-out')],
  ] as const) {
    await page.reload();
    await expect(page.getByTestId('failed-reads')).toContainText('Some data did not load');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await press(page, 'Load again');
    await expect(page.getByTestId('failed-reads')).toBeHidden();
    await expect(card).toBeVisible();
  }
});

test('without the summary’s archive, Home says so and keeps the balance, until staff rebuild it', async ({
  platform,
  phone,
}) => {
  const { staff, investor } = await arrangeLender(platform);
  const { store } = platform;
  const { summary, archive } = archived(await store.need('summaries', investor.id), platform.now);
  const app = await phone(investor);
  const income = app.getByTestId('income-this-month');
  const notice = app.getByTestId('state-error').filter({ visible: true });
  await expect(income).toBeVisible();

  await store.collection('summaries').doc(investor.id).set(summary);
  await expect(notice).toContainText(/summary is damaged.*Write to support/);
  await expect(income).toBeHidden();

  const earlier = { ...archive, archivedAt: archive.archivedAt - 1 };
  await store.collection('summaryArchives').doc(investor.id).set(earlier);
  await app.reload();
  await expect(notice).toBeVisible();
  await expect(app.getByTestId('wallet-available')).toContainText('700 ₽');
  await expect(app.getByTestId('portfolio-value')).toContainText('5 000 ₽');
  await expect(app.getByRole('button', { name: 'Withdraw', exact: true })).toBeEnabled();
  await openTab(app, 'Portfolio');
  await expect(notice.last()).toContainText('summary is damaged');

  await platform.call(staff, 'rebuildSummary', { userId: investor.id });
  await expect(notice).toHaveCount(0);
  await openTab(app, 'Home');
  await expect(income).toBeVisible();
});
