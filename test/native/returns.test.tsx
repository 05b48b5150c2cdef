import { afterEach, expect, test } from '@jest/globals';
import { addDays, archived, startOfMoscowDay } from '@lepta/domain';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { launch } from './launch';
import { sample } from './sample';

const { ids, documents, users } = sample;

afterEach(() => void (sample.documents = documents));

const { payBy } = documents.loans.find(({ id }) => id === ids.issued).servicing;
const on = (day: string) => ({ clock: () => startOfMoscowDay(day) });

test.each([
  [0, /прогноз$/],
  [1, /если вернут$/],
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

test('in January this year is in rubles, from its opening value, while all time is a rate', async () => {
  await launch('investor', 'returns', {}, on('2028-01-20'));
  expect(await screen.findByTestId('return-figure')).toHaveTextContent(/%годовых/);
  await userEvent.press(screen.getByRole('radio', { name: 'Этот год' }));
  expect(screen.getByTestId('return-figure')).toHaveTextContent(/₽с 1\sянв\.\s2028/);
  expect(screen.getByText('На начало периода')).toBeOnTheScreen();
  fireEvent(screen.getByRole('img', { name: /^Стоимость счёта\. декабрь 2027/ }), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  expect(await screen.findByText(/^янв\.\s2028/)).toBeOnTheScreen();
});

test('the return adds what is archived to what has happened since', async () => {
  const lent = { putIn: { '2026-02-02': 5000_00 }, traded: { '2026-02-03': -5000_00 } };
  const { summary, archive } = archived({ id: users.investor, ...lent }, 1);
  const since = {
    received: { '2027-02-02': 5500_00 },
    putIn: { '2027-02-02': -5500_00 },
    valued: { '2027-02': { milliInterest: 500_00_000 } },
  };
  sample.documents = {
    ...documents,
    wallets: [],
    summaries: [{ ...summary, ...since }],
    summaryArchives: [archive],
  };
  await launch('investor', 'returns');
  await waitFor(() => expect(screen.getByTestId('return-figure')).toHaveTextContent(/\D10%/));
});

test('an account that was emptied last year has no return this year, and leads to all time', async () => {
  const putIn = { '2026-02-02': 5000_00, '2026-08-03': -5000_00 };
  const lent = { traded: { '2026-02-03': -5000_00 }, received: { '2026-08-02': 5000_00 } };
  sample.documents = { ...documents, wallets: [], summaries: [{ id: users.investor, putIn, ...lent }] };
  await launch('investor', 'returns');
  await userEvent.press(await screen.findByRole('radio', { name: 'Этот год' }));
  expect(screen.getByText('В этот период на счёте не было денег')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Показать за всё время' }));
  expect(screen.getByTestId('return-figure')).toHaveTextContent(/\D0%/);
});
