import { rubles } from '@lepta/domain';
import type { Page, Route } from '@playwright/test';
import { deposit, saveAccount } from '../dev/driver/money';
import { addInvestor, addStaff, setUpOperator } from '../dev/driver/people';
import { doubleTap, press } from './support/actions';
import { expect, test } from './support/test';

const STEPS = 4;

const titleOf = (page: Page) => page.getByRole('dialog').getByRole('heading').first();
const topOf = async (page: Page) => (await titleOf(page).boundingBox())!.y;
const expectTopAt = (page: Page, top: number) => expect.poll(() => topOf(page)).toBeCloseTo(top, 0);

/** Where the sheet's title stands once it has come in. */
async function restingTop(page: Page) {
  await expect(page.getByTestId('sheet-panel')).toHaveCSS('opacity', '1');
  return topOf(page);
}

/** A finger on the sheet's title. It keeps its own time, so that its speed does not depend on the machine's. */
async function touchTitle(page: Page) {
  const browser = await page.context().newCDPSession(page);
  const point = { x: 60, y: (await topOf(page)) + 10 };
  let time = Date.now();
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: (typeof point)[]) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: time / 1000 });

  await send('touchStart', [point]);
  return {
    async move(down: number, { ms = 2000 } = {}) {
      for (let step = 0; step < STEPS; step++) {
        point.y += down / STEPS;
        time += ms / STEPS;
        await send('touchMove', [point]);
      }
    },
    async lift({ afterMs = 10 } = {}) {
      time += afterMs;
      await send('touchEnd', []);
    },
  };
}

async function drag(page: Page, down: number, pace?: { ms: number }) {
  const finger = await touchTitle(page);
  await finger.move(down, pace);
  await finger.lift();
}

for (const reducedMotion of ['no-preference', 'reduce'] as const)
  test(`a sheet follows the finger and is swiped away (motion: ${reducedMotion})`, async ({
    platform,
    phone,
  }) => {
    const investor = await addInvestor(platform, await addStaff(platform));
    const page = await phone(investor, { path: '/loans', reducedMotion });
    const sheet = page.getByRole('dialog');
    const scrim = page.getByTestId('sheet-scrim');
    const rate = sheet.getByRole('textbox').first();
    await press(page, 'Rate');
    const top = await restingTop(page);

    async function reopen() {
      await expect(sheet).toHaveCount(0);
      await press(page, 'Rate');
      expect(await restingTop(page)).toBe(top);
      await expect(scrim).toHaveCSS('opacity', '1');
    }

    await test.step('a short drag springs back and keeps what was typed', async () => {
      await rate.fill('21');
      const finger = await touchTitle(page);
      await finger.move(80, { ms: 40 });
      await expectTopAt(page, top + 80);
      await expect(scrim).toHaveCSS('opacity', /^0\.[5-9]/);
      await finger.lift({ afterMs: 500 });
      await expectTopAt(page, top);
      await expect(rate).toHaveValue('21');
    });

    await test.step('a long drag can be taken back, though not past the top', async () => {
      const finger = await touchTitle(page);
      await finger.move(280);
      await expectTopAt(page, top + 280);
      await finger.move(-360);
      await expectTopAt(page, top);
      await finger.lift();
      await expect(rate).toHaveValue('21');
    });

    await test.step('a long drag closes it', async () => {
      await drag(page, 280);
      await reopen();
    });

    await test.step('a flick closes it', async () => {
      await drag(page, 80, { ms: 40 });
      await reopen();
    });

    await test.step('the button in the header and Escape close it', async () => {
      await sheet.getByRole('button', { name: 'Close' }).tap();
      await reopen();
      await page.keyboard.press('Escape');
      await reopen();
    });

    await test.step('on a short screen the content scrolls above a button that dips when pressed', async () => {
      await page.setViewportSize({ width: 320, height: 480 });
      const lastChoice = sheet.getByText('up to 24 mo');
      await expect(lastChoice).not.toBeInViewport();
      await lastChoice.scrollIntoViewIfNeeded();
      const apply = sheet.getByRole('button', { name: 'Show loans' });
      for (const part of [titleOf(page), lastChoice, apply]) await expect(part).toBeInViewport();

      await apply.hover();
      await page.mouse.down();
      await expect(apply).toHaveCSS('transform', 'matrix(0.96, 0, 0, 0.96, 0, 0)');
      await page.mouse.up();
      await expect(sheet).toHaveCount(0);
    });
  });

test('a money sheet sends one code, and keeps it and its answer through stray gestures', async ({
  platform,
  phone,
  enterCode,
}) => {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff);
  const investor = await addInvestor(platform, staff);
  await deposit(platform, staff, investor, rubles(5000));
  await saveAccount(platform, investor);
  const page = await phone(investor, { path: '/withdraw', reducedMotion: 'no-preference' });
  await page.getByRole('textbox', { name: 'Amount' }).fill('1000');
  const quotes = [];
  page.on('request', (request) => request.url().endsWith('/withdraw') && quotes.push(request));
  await doubleTap(page, 'Withdraw');
  await restingTop(page);
  expect(quotes).toHaveLength(1);

  await page.touchscreen.tap(100, 20);
  await press(page, 'Cancel this action');
  await press(page, 'Withdraw');
  await restingTop(page);
  await drag(page, 280);
  await expect(page.getByRole('button', { name: 'Cancel this action' })).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Escape');
  await titleOf(page).click({ trial: true });

  const held = new Promise<Route>((hold) => void page.route('**/withdraw', hold));
  await enterCode(page);
  const confirmation = await held;
  const top = await topOf(page);
  const finger = await touchTitle(page);
  await finger.move(280);
  await expectTopAt(page, top + 280);
  await finger.lift();
  await expectTopAt(page, top);

  await confirmation.continue();
  await expect(page.getByTestId('money-done')).toBeInViewport();
});
