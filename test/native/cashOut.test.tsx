import { afterEach, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { launch } from './launch';
import { sample } from './sample';

const { ids, users, documents, now } = sample;

afterEach(() => void (sample.documents = documents));

test('after a change of sign-in, the cash-out says until when money is held', async () => {
  const held = documents.users.map((each) => ({ ...each, identifierChangedAt: now }));
  sample.documents = { ...documents, users: held };
  await launch('investor', 'cash-out');
  expect(await screen.findByText(/вывод, сделки и смена счёта закрыты до/)).toBeOnTheScreen();
});

test('with balances hidden, Home’s card shows neither what was sent nor the sum', async () => {
  sample.documents = { ...documents, preferences: [{ id: users.leaver, hideBalances: true }] };
  await launch('leaver', 'home');
  expect(await screen.findByText(/^Отправлено ••••\s₽ из ••••\s₽$/)).toBeOnTheScreen();
});

test('a transfer that came back no longer counts as sent', async () => {
  const cashOuts = documents.cashOuts.map((each) => ({
    ...each,
    status: 'ended',
    endedBecause: 'payout-failed',
    transfers: each.transfers.map((transfer) => ({ ...transfer, returned: true })),
  }));
  sample.documents = { ...documents, cashOuts };
  await launch('leaver', `cash-outs/${ids.cashOut}`);
  await screen.findByText('Вернулся в кошелёк');
  expect(screen.getByTestId('cash-out-sent')).toHaveTextContent(/банк0\s₽/);
  expect(screen.queryByText('Остановить вывод')).toBeNull();
});
