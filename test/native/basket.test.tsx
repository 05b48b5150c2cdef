import { afterEach, expect, jest, test } from '@jest/globals';
import { MAX_LEGS, MINUTE, rubles } from '@lepta/domain';
import { act, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { callCommand } from '../../packages/client/src/callables';
import { press, type } from './actions';
import { launch } from './launch';
import { sample } from './sample';

jest.mock('../../packages/client/src/callables');

const { documents, users } = sample;

afterEach(() => void (sample.documents = documents));

function change(collection: 'wallets' | 'users', changes: object) {
  const changed = documents[collection].map((each) =>
    each.id === users.investor ? { ...each, ...changes } : each,
  );
  sample.documents = { ...sample.documents, [collection]: changed };
}

const legs = Array.from({ length: MAX_LEGS }, (_, index) => ({
  loanId: `loan-${index}`,
  offer: null,
  principal: rubles(100),
  cost: rubles(100),
  businessId: `business-${index}`,
  companyName: `ООО «Номер ${index}»`,
  rating: 'B',
  rate: 24,
  termMonths: 12,
  blemish: index === 0 ? 'late' : null,
  isPart: false,
}));

test.each([
  ['wallets', { available: rubles(99) }, 'Пока нечего вложить'],
  ['wallets', { declaredByYear: { 2027: rubles(600_000) } }, 'Годовой лимит исчерпан'],
  ['wallets', { basketId: 'filling', held: rubles(100) }, 'Дождитесь конца покупок'],
  ['wallets', { cashOutId: 'running' }, 'Идёт вывод с продажей'],
  ['users', { kycStatus: 'pending' }, 'Доступно после проверки личности'],
] as const)('with %s at %j no plan is offered: «%s»', async (collection, changes, reason) => {
  change(collection, changes);
  await launch('investor', 'invest');
  await screen.findByText(reason);
  expect(screen.queryByText('Показать план')).toBeNull();
});

test('a plan lists its 200 legs, keeps hidden balances hidden, and goes stale', async () => {
  const total = rubles(20_000);
  jest.mocked(callCommand).mockResolvedValue({
    legs,
    total,
    costByMacro: { A: 0, B: total, C: 0, D: 0 },
    largestBorrower: { ...legs[0], share: 0.5 },
    expectedRate: 24,
    unplaced: [{ cause: 'per-loan-maximum', maximum: rubles(12_345), amount: rubles(5_000) }],
  } as never);
  change('wallets', { available: rubles(77_000) });
  sample.documents.preferences = [{ id: users.investor, hideBalances: true }];
  let now = sample.now;
  await launch('investor', 'invest', {}, { clock: () => now });
  await type(await screen.findByLabelText('Сумма'), '25 000');
  await press('Показать план');

  await screen.findByRole('button', { name: 'Вложить 20 000 ₽' });
  // Only the rows near the screen are drawn.
  expect((await screen.findAllByTestId('plan-leg'))[0]).toHaveTextContent(/Номер 0/);
  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(MAX_LEGS);
  expect(screen.getAllByText('Была просрочка')).toHaveLength(1);
  await press(/Не вложим 5\s000/);
  expect(screen.getByText(/В один заём можно вложить до ••••/)).toBeOnTheScreen();

  now += 20 * MINUTE;
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText(/займы и цены могли измениться/)).toBeOnTheScreen();
  await press('Обновить план');
  await screen.findByRole('button', { name: 'Вложить 20 000 ₽' });
});

test('while a basket fills, Home counts its money and leads to its progress', async () => {
  const outcome = { status: 'bought', cost: rubles(100), principal: rubles(100), rate: 24, positionId: null };
  change('wallets', { reserved: rubles(100), held: rubles(200), basketId: 'filling' });
  sample.documents.baskets = [
    {
      id: 'filling',
      status: 'filling',
      legs: legs.slice(0, 3).map((leg, index) => ({ ...leg, outcome: index === 0 ? outcome : null })),
      total: rubles(300),
      spent: rubles(100),
      returned: 0,
      createdAt: sample.now,
    },
  ];
  await launch('investor', 'home');
  expect(await screen.findByTestId('wallet-reserved')).toHaveTextContent(/300\s₽/);
  expect(screen.queryByTestId('idle-cash')).toBeNull();

  await press(/Вкладываем вашу сумму/);
  expect(await screen.findByTestId('receipt-bought')).toHaveTextContent(/1 из 3/);
  expect(screen.getByTestId('receipt-held')).toHaveTextContent(/200\s₽/);
  expect(await screen.findAllByText('В очереди')).toHaveLength(2);
});

test.each(['portfolio', 'withdraw'])('held money is counted at lepta://%s', async (path) => {
  change('wallets', { reserved: 0, held: rubles(200), basketId: 'filling' });
  await launch('investor', path);
  expect(await screen.findByText(/Ещё 200\s₽ в резерве/)).toBeOnTheScreen();
});
