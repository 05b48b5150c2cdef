import type { AddressInfo } from 'node:net';
import { daysBetween, rubles } from '@lepta/domain';
import { createTransport } from 'nodemailer';
import { expect, onTestFinished } from 'vitest';
import { enterPayment } from '../../dev/driver/money';
import { addBorrower, addStaff } from '../../dev/driver/people';
import { LOOPBACK } from '../../dev/stack/addresses';
import { Inbox } from '../../dev/stack/inbox';
import { livePlatform } from '../../dev/stack/livePlatform';
import { startMailServer } from '../../dev/stack/mailServer';
import { arrangeIssuedLoan } from '../support/servicing';
import { openConsole, test } from './console';

test('mail is found under its address however that is typed', async ({ platform }) => {
  const ask = await openConsole(platform);
  const mail = await startMailServer(0, new Inbox(platform.services.connection.firestore));
  onTestFinished(() => mail.close());
  const to = 'ivan+2@xn--80a1acny.xn--p1ai';
  const { port } = mail.server.address() as AddressInfo;
  await createTransport({ host: LOOPBACK, port }).sendMail({
    from: 'a@lepta.test',
    to,
    text: 'Code 123456.',
  });

  for (const typed of ['ivan+2@почта.рф', 'Ivan%2B2@Почта.РФ', to])
    expect(await (await ask(`inbox?to=${typed}`)).json()).toEqual([
      { to, text: 'Code 123456.', code: '123456' },
    ]);
  expect((await ask('inbox?to=ivan')).status).toBe(400);
});

test('a move of the clock shows the reminder that falls due, and nothing sent before', async ({
  platform,
}) => {
  const staff = await addStaff(platform);
  const borrower = await addBorrower(platform, staff);
  const loan = await arrangeIssuedLoan(platform, staff, [rubles(100_000)], { borrower });
  // The lender's money came from the operator, whose admins would be told of the gap.
  await enterPayment(platform, staff, { to: 'operator', amount: rubles(100_000) });
  await platform.sweep();
  const ask = await openConsole(platform);

  await ask('clock', { days: daysBetween(platform.today, loan.nextDueDate) - 1 });
  expect(await (await ask('inbox')).json()).toEqual([
    { to: borrower.identifier, text: expect.stringMatching(/^Лепта: .*₽/), code: null },
  ]);
});

test('the codes of actors that the console plays stay out of the inbox', async ({ platform }) => {
  const ask = await openConsole(platform);
  await (await livePlatform(platform.services.connection)).signIn('anna@lepta.test');
  expect(await (await ask('inbox')).json()).toEqual([]);
});
