import { afterEach, expect, test } from '@jest/globals';
import { addDays, startOfMoscowDay } from '@lepta/domain';
import { screen, userEvent } from '@testing-library/react-native';
import { launch } from './launch';
import { sample } from './sample';

const { ids, documents, users } = sample;

afterEach(() => void (sample.documents = documents));

const { payBy } = documents.loans.find(({ id }) => id === ids.issued).servicing;
const on = (day: string) => ({ clock: () => startOfMoscowDay(day) });

test.each([
  [0, /прогноз до налога/],
  [1, /только если долг вернут/],
])('%i days after an unpaid pay-by day, a position’s rate reads %s', async (days, caption) => {
  await launch('investor', `positions/${ids.position}`, {}, on(addDays(payBy, days)));
  expect(await screen.findByText('Остаток долга')).toBeOnTheScreen();
  expect(screen.getByTestId('effective-rate')).toHaveTextContent(caption);
});

test('a late position is listed with no rate, before the server has marked it overdue', async () => {
  sample.documents = {
    ...documents,
    positions: documents.positions.map((each) => ({ ...each, offer: null })),
  };
  await launch('investor', 'portfolio', {}, on(addDays(payBy, 1)));
  await userEvent.press(await screen.findByTestId('group-active'));
  const row = await screen.findByTestId('holding-row');
  expect(row).toHaveTextContent(/Платёж задержан/);
  expect(row).not.toHaveTextContent(/%/);
});

test('an account that was emptied last year has no return this year, and leads to all time', async () => {
  const putIn = { '2026-02-02': 5000_00, '2026-08-03': -5000_00 };
  sample.documents = { ...documents, wallets: [], summaries: [{ id: users.investor, putIn }] };
  await launch('investor', 'returns');
  await userEvent.press(await screen.findByRole('radio', { name: 'Этот год' }));
  expect(screen.getByText('В этот период на счёте не было денег')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Показать за всё время' }));
  expect(screen.getByTestId('return-figure')).toHaveTextContent(/\D0%/);
});
