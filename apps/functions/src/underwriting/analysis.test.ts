import { dottedDate, missingMonths, rubles, wholeMonths } from '@lepta/domain';
import { describe, expect, test } from 'vitest';
import { analyse } from '../cashFlow/analyse';
import { summarise } from './summarise';

const TODAY = '2027-01-20';
const party = (name, inn, head, tail = inn) => ({
  name,
  inn,
  account: `${head}810${tail.padStart(12, '0')}`,
});
const MAIN = party('ИП Орлова', '770000000082', '40802', '1');
const SECOND = party('ИП Орлова', MAIN.inn, '40802', '2');
const [ALPHA, BETA, GAMMA, DELTA, LEPTA] = ['Альфа', 'Бета', 'Гамма', 'Дельта', 'Лепта'].map((name, index) =>
  party(name, `770000001${index}`, '40702'),
);
const TREASURY = party('Казначейство', '7700000020', '03100');
const CARDS = party('Банк', '7700000021', '30233');

/** In rubles, negative for money out. */
const payment = (day, amount, other = ALPHA, purpose = 'Оплата', number = 1) => ({
  day,
  amount,
  other,
  purpose,
  number,
});

const period = (own, from, to, opening) =>
  `СекцияРасчСчет\nДатаНачала=${dottedDate(from)}\nДатаКонца=${dottedDate(to)}\nРасчСчет=${own.account}\nНачальныйОстаток=${opening}\nКонецРасчСчет`;

function order(own, { day, amount, other, purpose, number }) {
  const side = (key, { name, inn, account }) => `${key}1=${name}\n${key}ИНН=${inn}\n${key}Счет=${account}`;
  const [payer, payee] = amount > 0 ? [other, own] : [own, other];
  return `СекцияДокумент=Платежное поручение\nНомер=${number}\nДата=${dottedDate(day)}\nСумма=${Math.abs(amount)}
${side('Плательщик', payer)}\n${side('Получатель', payee)}\nНазначениеПлатежа=${purpose}\nКонецДокумента`;
}

const file = (...lines) => Buffer.from(['1CClientBankExchange', ...lines, 'КонецФайла'].join('\n'));
const statement = (from, to, opening, payments, own = MAIN) =>
  file(period(own, from, to, opening), ...payments.map((each) => order(own, each)));

const read = (bytes) =>
  summarise(bytes, { inn: MAIN.inn, representativeInn: MAIN.inn, operatorInn: LEPTA.inn }, TODAY);

/** Checks too that the order of the files makes no difference. */
function analysisOf(...files) {
  const digests = files.map((bytes) => read(bytes).digest);
  const analysis = analyse(digests, TODAY);
  expect(analyse(digests.toReversed(), TODAY)).toEqual(analysis);
  return analysis;
}

const june = (analysis) => analysis.months.find(({ month }) => month === '2026-06');
const coverageOf = ({ months }) => months.map(({ coverage }) => coverage[0]).join('');

test('operating money leaves out own transfers, loans and refunds', () => {
  const analysis = analysisOf(
    statement('2026-06-01', '2026-06-30', 50_000, [
      payment('2026-06-02', 400, ALPHA),
      payment('2026-06-03', 200, BETA),
      payment('2026-06-03', 100, GAMMA),
      payment('2026-06-03', 50, DELTA),
      payment('2026-06-03', 250, CARDS),
      payment('2026-06-04', 5000, SECOND),
      payment('2026-06-04', 7000, LEPTA),
      payment('2026-06-04', 900, DELTA, 'Возврат аванса'),
      payment('2026-06-10', -300, DELTA),
      payment('2026-06-10', -60, TREASURY),
      payment('2026-06-10', -4000, SECOND),
      payment('2026-06-11', -70, CARDS, 'Погашение кредита'),
      payment('2026-06-11', -80, LEPTA),
    ]),
  );
  expect(june(analysis)).toEqual({
    month: '2026-06',
    coverage: 'whole',
    inflow: rubles(1000),
    outflow: rubles(360),
    taxes: rubles(60),
    loanPayments: rubles(150),
    leptaPayments: rubles(80),
  });
  expect(analysis.leftOut).toEqual({ ownTransfers: rubles(5000), loans: rubles(7000), refunds: rubles(900) });
  expect(analysis.customers.map(({ name, share }) => [name, share])).toEqual([
    ['Альфа', 0.4],
    ['Бета', 0.2],
    ['Гамма', 0.1],
  ]);
  expect(missingMonths(analysis)).toHaveLength(11);
});

describe('overlapping files', () => {
  const DAY = '2026-06-15';
  const PAYMENTS = [
    payment('2026-06-02', 9000),
    payment('2026-06-09', -8000, DELTA),
    payment(DAY, 300, BETA),
    payment(DAY, 20_000, ALPHA),
    payment(DAY, -70, DELTA),
    payment(DAY, -19_000, GAMMA),
    payment('2026-06-22', 30_000, BETA),
    payment('2026-06-29', 5),
  ];

  function cut(start, end, payments = PAYMENTS) {
    const opening = payments.slice(0, start).reduce((total, { amount }) => total + amount, 100);
    const from = start === 0 ? '2026-06-01' : payments[start - 1].day;
    const to = end === payments.length ? '2026-06-30' : payments[end - 1].day;
    return statement(from, to, opening, payments.slice(start, end));
  }

  test('count once wherever they are cut, in the middle of a day too', () => {
    const whole = analysisOf(cut(0, 8));
    expect(june(whole).inflow).toBe(rubles(59_305));
    for (let end = 1; end <= 8; end++)
      for (let start = 0; start <= Math.min(end, 7); start++)
        expect(analysisOf(cut(0, end), cut(start, 8)), `${start}, ${end}`).toEqual(whole);
    expect(analysisOf(cut(5, 8), cut(0, 3), cut(4, 5), cut(3, 4))).toEqual(whole);
  });

  test('keep both of two like payments, within a file or on each side of a cut', () => {
    const twins = [payment(DAY, 300), payment(DAY, 300)];
    const [first, second, both] = [cut(0, 1, twins), cut(1, 2, twins), cut(0, 2, twins)];
    for (const files of [[both], [first, second], [first, both], [first, second, both]])
      expect(june(analysisOf(...files)).inflow).toBe(rubles(600));
  });
});

describe('a month', () => {
  const sale = [payment('2026-06-15', 100)];

  test('is whole from its first working day to its last, and this month never is', () => {
    expect(coverageOf(analysisOf(statement('2026-05-04', '2026-10-30', 1, sale)))).toBe('mmmmwwwwwwmm');
    expect(coverageOf(analysisOf(statement('2026-05-20', '2027-01-31', 0, sale)))).toBe('mmmmpwwwwwwwp');
  });

  test('is whole only for every account, unless one was not open', () => {
    const main = statement('2026-05-01', '2026-07-31', 1, sale);
    const second = (opening, payments) => statement('2026-06-01', '2026-06-30', opening, payments, SECOND);
    expect(coverageOf(analysisOf(main, second(1, sale)))).toBe('mmmmpwpmmmmm');
    expect(coverageOf(analysisOf(main, second(0, [...sale, payment('2026-06-16', -100)])))).toBe(
      'mmmmwwwmmmmm',
    );
  });

  test('is covered as the header says, up to the day that the file was made', () => {
    const header = 'ДатаСоздания=15.08.2026\nДатаНачала=01.05.2026\nДатаКонца=31.12.2026';
    const daily = file(header, period(MAIN, '2026-06-15', '2026-06-15', 1), order(MAIN, sale[0]));
    expect(coverageOf(analysisOf(daily))).toBe('mmmmwwwpmmmm');
  });

  test('over a year old is left out, and its money stays in the balance', () => {
    const payments = [payment('2025-03-03', 6000), payment('2026-01-15', 6000)];
    const { digest, from } = read(statement('2025-01-01', '2026-03-31', 0, payments));
    expect(from).toBe('2026-01-01');
    expect(wholeMonths(analyse([digest], TODAY)).map(({ inflow }) => inflow)).toEqual([rubles(6000), 0, 0]);
    expect(analyse([digest], TODAY).lowBalance).toMatchObject({ days: 14, of: 90 });
    expect(analyse([digest], '2027-03-01').lowBalance).toMatchObject({ days: 0, of: 31 });
  });
});

test('days with almost no money are counted over all accounts, in one file or in two', () => {
  const moved = payment('2026-06-11', -49_000, SECOND);
  const spent = payment('2026-06-26', -45_000);
  const dates = ['2026-06-01', '2026-06-30'];
  const together = analysisOf(
    file(
      period(MAIN, ...dates, 50_000),
      period(SECOND, ...dates, 0),
      order(MAIN, moved),
      order(SECOND, spent),
    ),
  );
  expect(together).toMatchObject({ accounts: 2, lowBalance: { days: 5, of: 30, under: rubles(10_000) } });
  expect(
    analysisOf(
      statement(...dates, 50_000, [moved]),
      statement(...dates, 0, [payment(moved.day, 49_000, MAIN), spent], SECOND),
    ),
  ).toEqual(together);
});

test('what is kept has no account number, supplier or purpose', () => {
  const payments = [payment('2026-06-02', 100, ALPHA, 'За пряники'), payment('2026-06-03', -50, DELTA)];
  const kept = JSON.stringify(read(statement('2026-06-01', '2026-06-30', 0, payments)));
  for (const secret of [MAIN.account, ALPHA.account, DELTA.name, DELTA.inn, 'пряники'])
    expect(kept).not.toContain(secret);
});

const ofJune = (own, payments = [payment('2026-06-15', 100)]) =>
  statement('2026-06-01', '2026-06-30', 0, payments, own);
const manyAccounts = Array.from({ length: 11 }, (_, index) =>
  period(party('', '', '40802', `${index}`), TODAY, TODAY, 0),
);

test.each([
  ['not-a-statement', Buffer.from('%PDF-1.7\n')],
  ['not-a-statement', Buffer.from('PK\x03\x04[Content_Types].xml')],
  ['not-a-statement', Buffer.from('Дата;Сумма\n15.06.2026;100')],
  ['not-a-statement', Buffer.alloc(0)],
  ['not-a-statement', file(order(MAIN, payment(TODAY, -1)))],
  ['statement-of-another-business', ofJune(BETA, [payment('2026-06-15', 100, MAIN)])],
  ['statement-names-nobody', ofJune(MAIN, [])],
  ['statement-not-in-rubles', ofJune({ ...MAIN, account: '40802840000000000001' })],
  ['statement-outside-period', statement('2025-01-01', '2025-12-31', 0, [payment('2025-06-16', 1)])],
  ['statement-file-too-large', file(...manyAccounts)],
])('refuses with %s (%#)', (reason, bytes) => {
  expect(() => read(bytes)).toThrow(reason);
});
