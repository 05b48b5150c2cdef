import { EXPORT_PAGES_AN_HOUR, HOUR, rubles, sum } from '@lepta/domain';
import { extractText } from 'unpdf';
import { expect } from 'vitest';
import { rateLimit, takeTurn } from '../../apps/functions/src/core/commands/rateLimit';
import { receiptOf } from '../../dev/driver/baskets';
import { deposit } from '../../dev/driver/money';
import { addInvestor, addStaff } from '../../dev/driver/people';
import { credentialsOf } from '../../dev/driver/platform';
import { payDue } from '../../dev/driver/servicing';
import { arrangeBaskets } from '../support/baskets';
import { readPaper } from '../support/papers';
import { refusalOf, test } from '../support/platform';
import { arrangeIssuedLoan, availableTo, passTo } from '../support/servicing';

const EVERYTHING = { kind: 'all', period: null };
const paper = { kind: 'statement', from: '2027-01-01', to: '2027-12-31' };

test("the history's pages hold each of the caller's rows once, wherever a page ends", async ({
  platform,
}) => {
  const staff = await addStaff(platform);
  const investor = await addInvestor(platform, staff);
  const loan = await arrangeIssuedLoan(platform, staff, [[investor, rubles(10_000)], rubles(20_000)]);
  await passTo(platform, '2027-04-01');
  await payDue(platform, staff, loan.id);

  async function read(filter, after = null) {
    const { rows, next } = await platform.call(investor, 'readHistory', { ...EVERYTHING, ...filter, after });
    return next ? [...rows, ...(await read(filter, next))] : rows;
  }
  const typesIn = async (filter) => (await read(filter)).map(({ type }) => type).sort();

  const rows = await read({});
  expect(rows[0].createdAt).toBe(rows[1].createdAt);
  expect(await read({ limit: 1 })).toEqual(rows);
  expect(sum(rows.map(({ amount }) => amount))).toBe(await availableTo(platform, investor));
  expect(await typesIn({ kind: 'receipts' })).toEqual(['interest', 'principal', 'tax']);
  expect(await typesIn({ period: { from: '2027-03-01', to: '2027-03-01' } })).toEqual(['deposit', 'invest']);
});

test('the history and the statement list what a basket bought', async ({ platform }) => {
  const { staff, investor, openLoan, openOffer, plan } = await arrangeBaskets(platform);
  await openLoan({ name: 'ООО «Опора»', rate: 30 });
  await openOffer(1000, { rate: 20 });
  const stopped = await openLoan({ name: 'ООО «Отказ»' });
  const pending = await platform.begin(investor, 'buyBasket', await plan(9000));
  await platform.call(staff, 'stopFundraising', { loanId: stopped.id, reason: 'Отзыв заявки' });
  await receiptOf(platform, await pending.confirm());

  const { rows } = await platform.call(investor, 'readHistory', EVERYTHING);
  expect(rows.find(({ type }) => type === 'hold').purchases).toMatchObject([
    { day: platform.today, type: 'invest', companyName: 'ООО «Опора»', cost: rubles(4000) },
    { day: platform.today, type: 'buy', cost: rubles(1000) },
  ]);
  const trades = await platform.call(investor, 'readHistory', { ...EVERYTHING, kind: 'trades' });
  expect(trades.rows).toMatchObject([{ day: platform.today, type: 'buy', amount: -rubles(1000) }]);
  const text = await readPaper(platform, investor, paper);
  expect(text).toMatch(/Остаток на конец\s95 000/);
  expect(text).toMatch(/Что куплено.*Инвестиция: ООО «Опора» 4 000.*Покупка на рынке: .* 1 000/s);
  expect(text).not.toContain('Отказ');
});

test('pages have an hourly ceiling', async ({ platform }) => {
  const investor = await addInvestor(platform, await addStaff(platform));
  const ceiling = rateLimit('history-pages', investor.id, Math.floor(platform.now / HOUR), Infinity);
  await platform.store.guarded((work) => takeTurn(work, [ceiling], EXPORT_PAGES_AN_HOUR - 1));
  const ask = () => refusalOf(platform.call(investor, 'readHistory', EVERYTHING));
  expect(await ask()).toBeNull();
  expect(await ask()).toEqual({ reason: 'too-many-exports' });
  platform.now += HOUR;
  expect(await ask()).toBeNull();
});

test.for([
  [125_000, null],
  [250_001, { reason: 'statement-too-long' }],
])('a statement of %i operations ends in %o', async ([count, refusal], { platform }) => {
  const investor = await addInvestor(platform, await addStaff(platform));
  const aggregate = async (_query, summed) => (summed ? 0 : count);
  const backend = platform.instance({ connection: { ...platform.services.connection, aggregate } });
  expect(await refusalOf(backend.call('renderPaper', credentialsOf(investor), { paper }))).toEqual(refusal);
});

async function pagesOf(platform, investor, paper) {
  const { base64 } = await platform.call(investor, 'renderPaper', { paper, language: 'ru' });
  return (await extractText(Uint8Array.from(Buffer.from(base64, 'base64')))).text;
}

test('a table has its headings on every page, and each row once', async ({ platform }) => {
  const staff = await addStaff(platform);
  const investor = await addInvestor(platform, staff);
  for (let count = 1; count <= 30; count++) await deposit(platform, staff, investor, rubles(count));

  const pages = await pagesOf(platform, investor, paper);
  expect(pages).toHaveLength(2);
  for (const page of pages) expect(page).toContain('Дата Операция Сумма Остаток');
  expect(pages.join().match(/Пополнение/g)).toHaveLength(30);
});

test('a table with no rows leaves no heading behind', async ({ platform }) => {
  const investor = await addInvestor(platform, await addStaff(platform));
  for (const [each, heading] of [
    [paper, 'Операции'],
    [{ kind: 'year', year: 2027 }, 'По месяцам'],
  ] as const) {
    const [page] = await pagesOf(platform, investor, each);
    expect(page).toContain('Клиент');
    expect(page).not.toContain(heading);
  }
});
