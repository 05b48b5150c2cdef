import { afterEach, expect, jest, test } from '@jest/globals';
import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { linking } from '../../apps/mobile/src/navigation/linking';
import { launch } from './launch';
import { sample } from './sample';

const { ids, documents } = sample;

afterEach(() => void (sample.documents = documents));

/** Who opens which link, and something that shows only once the screen has its data. */
const VISITS: [string, string, RegExp][] = [
  ['newcomer', 'role', /Выберите роль/],
  ['unchecked', 'identity', /ОГРН/],
  ['investor', 'legal/risks', /Уведомление о рисках/],
  ['investor', 'statistics', /Итоги по рейтингам/],
  ['investor', 'home', /19\s4\d\d/],
  // Without plural rules this would read «5 месяца».
  ['investor', `loans/${ids.open}`, /5 месяцев/],
  ['investor', 'invest', /Свободно 19\s4\d\d/],
  ['investor', `baskets/${ids.basket}`, /Вернулось в кошелёк/],
  ['investor', 'loans', /Пример/],
  ['investor', 'market', /98%/],
  ['investor', 'portfolio', /26,\d%/],
  ['investor', 'returns', /Из чего сложился результат/],
  ['investor', `positions/${ids.position}`, /Пример/],
  ['investor', `borrowers/${sample.users.borrower}`, /1 из 1 по всем займам/],
  ['investor', 'profile', /Включён/],
  ['investor', 'documents', /Правила/],
  ['investor', 'notifications', /Выплаты по займам/],
  ['investor', 'new-sign-in', /Три дня без вывода/],
  ['investor', 'security', /Скрыть суммы/],
  ['investor', 'close-account', /После закрытия/],
  ['investor', 'deposit', /БИК/],
  ['investor', 'withdraw', /19\s4\d\d/],
  ['investor', 'standing-withdrawal', /Накоплено к выводу/],
  ['investor', 'cash-out', /В кошельке 19\s4\d\d/],
  ['leaver', `cash-outs/${ids.cashOut}`, /до 99%/],
  ['investor', 'bank-account', /остановит регулярный вывод/],
  ['investor', 'history', /\+20\s000/],
  ['investor', 'auto-invest', /AAA/],
  ['investor', 'blocked-borrowers', /Стоп-лист пуст/],
  ['investor', 'yearly-limit', /594\s000/],
  ['investor', `sell/${ids.position}`, /Пример/],
  ['investor', 'tax', /Резидент РФ · ставка 13%/],
  ['investor', 'my-offers', /98%/],
  ['investor', 'qualification', /валифицированн/],
  ['borrower', 'my-loan', /Этапы/],
  ['borrower', 'schedule', /2028/],
  ['borrower', 'profile', /ОГРН/],
  ['borrower', 'application', /Срок/],
  ['borrower', `terms/${ids.offered}`, /24%/],
  ['borrower', `payout-account/${ids.funded}`, /БИК/],
  ['borrower', `payment/${ids.issued}/2`, /БИК/],
  ['borrower', `early-repayment/${ids.issued}`, /Экономия на процентах/],
  ['borrower', `restructuring/${ids.issued}`, /Сейчас осталось 11/],
  ['borrower', `repayments/${ids.issued}`, /1\sапреля/],
  ['borrower', `earlier-schedules/${ids.issued}`, /График не менялся/],
];

test.each(VISITS)('the %s opens lepta://%s', async (user, path, content) => {
  await launch(user, path);
  await screen.findAllByText(content);
  await waitFor(() => expect(screen.queryByTestId('state-error')).toBeNull());
});

/** The sums that are not the investor's own: limits in law, and what loans and other sellers ask. */
const PUBLIC_SUMS = {
  loans: ['70 000 ₽', '500 000 ₽'],
  [`loans/${ids.open}`]: ['70 000 ₽', '500 000 ₽', '430 000 ₽', '100 ₽', '48 млн ₽', '5,2 млн ₽', '3 млн ₽'],
  [`borrowers/${sample.users.borrower}`]: ['9,3 тыс. ₽', '500 000 ₽', '1 000 ₽', '10 000 ₽'],
  market: ['4 629,12 ₽', '5 000 ₽'],
  [`cash-outs/${ids.cashOut}`]: ['10 000 ₽', '1 000 ₽'],
  'yearly-limit': ['600 000 ₽'],
  tax: ['2,4 млн ₽', '5 млн ₽', '20 млн ₽', '50 млн ₽'],
  qualification: ['600 000 ₽'],
};

const STATISTICS = ['stats-card', 'cohort-shares'];

/** All that is written or spoken, but for the platform's statistics. */
const textsOf = (node): string[] =>
  typeof node === 'string'
    ? [node]
    : [
        ...Object.values(node.props).filter((each) => typeof each === 'string'),
        ...(node.children ?? []).filter((each) => !STATISTICS.includes(each.props?.testID)).flatMap(textsOf),
      ];

test.each(VISITS.filter(([user]) => ['investor', 'leaver'].includes(user)))(
  'with balances hidden, the %s sees only public sums at lepta://%s',
  async (user, path, content) => {
    sample.documents = {
      ...documents,
      preferences: [{ id: sample.users[user], hideBalances: true }],
      loans: documents.loans.map((each) => (each.id === ids.open ? { ...each, raised: 70_000_00 } : each)),
      positions: documents.positions.map((each) => ({ ...each, offer: null })),
    };
    await launch(user, path);
    await screen.findAllByText(new RegExp(`${content.source}|••••\\s₽`));
    await act(() => jest.advanceTimersByTimeAsync(1000));
    const text = [screen.toJSON()].flat().flatMap(textsOf).join('|').replace(/\s/g, ' ');
    const sums = text.match(/\d[\d ,]*(тыс\. |млн )?₽/g) ?? [];
    expect(new Set(sums)).toEqual(new Set(PUBLIC_SUMS[path]));
  },
);

test('with balances hidden, a saved sum shows only once its field is entered', async () => {
  sample.documents = {
    ...documents,
    preferences: [{ id: sample.users.investor, hideBalances: true }],
    wallets: documents.wallets.map((wallet) => ({ ...wallet, declaredByYear: { 2027: 500_00 } })),
  };
  await launch('investor', 'yearly-limit');
  fireEvent(await screen.findByDisplayValue('••••'), 'focus');
  expect(screen.getByDisplayValue('500')).toBeOnTheScreen();
});

test('every screen is visited here, or by the test of the entry', () => {
  const { Tabs, ...stack } = linking.config!.screens;
  const visited = VISITS.map(([, path]) => findFocusedRoute(getStateFromPath(path, linking.config)!)!.name);
  expect(new Set([...visited, 'Welcome', 'SignIn', 'Code'])).toEqual(
    new Set(Object.keys({ ...stack, ...Tabs.screens })),
  );
});
