import { formatFigure, rubles, signedAmount, sum, TAX_SETTINGS_ID, spendable } from '@lepta/domain';
import { expect } from 'vitest';
import { buyOffer, listPosition } from '../../dev/driver/market';
import { deposit, saveAccount, settlePayout } from '../../dev/driver/money';
import { addBorrower, addInvestor, addStaff, setUpOperator } from '../../dev/driver/people';
import type { Platform } from '../../dev/driver/platform';
import { payDue } from '../../dev/driver/servicing';
import { readPaper } from '../support/papers';
import { refusalOf, test } from '../support/platform';
import { arrangeIssuedLoan, passTo, positionIdOf } from '../support/servicing';

const figure = (amount: number) => formatFigure(amount, 'ru').replaceAll('\u00a0', ' ');
const certificateOf = (platform: Platform, client, year = 2027) =>
  readPaper(platform, client, { kind: 'tax', year });

async function totalInLedger({ store }: Platform, ...clients) {
  const rows = (await store.list(store.collection('transactions'))).filter(({ userId }) =>
    clients.some(({ id }) => id === userId),
  );
  const income = sum(rows.filter(({ tax }) => tax !== undefined).map(signedAmount));
  const tax = -sum(rows.filter(({ type }) => type.startsWith('tax')).map(signedAmount));
  return `Итого ${figure(income)} ${figure(tax)}`;
}

/** An investor who lent 10,000 ₽ to each borrower on 1 March. */
async function arrange(platform: Platform, names = ['ООО «Луч»']) {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff, { tariff: { sellerFeePercent: 1 } });
  const investor = await addInvestor(platform, staff);
  const loans = [];
  for (const name of names) {
    const borrower = await addBorrower(platform, staff, { company: { name } });
    const loan = await arrangeIssuedLoan(platform, staff, [[investor, rubles(10_000)]], { borrower });
    loans.push({ ...loan, inn: borrower.inn });
  }
  async function payOn(day: string) {
    await passTo(platform, day);
    for (const { id } of loans) await payDue(platform, staff, id);
  }
  async function addBuyer(options = {}) {
    const buyer = await addInvestor(platform, staff, options);
    await deposit(platform, staff, buyer, rubles(20_000));
    return buyer;
  }
  async function withdrawAll() {
    await saveAccount(platform, investor);
    const amount = spendable(await platform.store.need('wallets', investor.id));
    const { payoutId } = await platform.confirm(investor, 'withdraw', { amount });
    await settlePayout(platform, staff, payoutId);
  }
  return { staff, investor, loans, payOn, addBuyer, withdrawAll };
}

test('a certificate has the ledger’s totals mid-period, and the register’s lines after it', async ({
  platform,
}) => {
  const { investor, loans, payOn } = await arrange(platform, ['ООО «Луч»', 'ООО «Юг»']);
  await payOn('2027-04-01');
  const interim = await certificateOf(platform, investor);
  expect(interim).toContain(`ООО «Луч» ${loans[0].inn} 203,84 26,50`);
  expect(interim).toContain('Итого 407,68 53,00');

  await payOn('2027-05-01');
  await platform.call(investor, 'declareTaxResidency', { taxResident: false });
  const owing = await certificateOf(platform, investor);
  expect(owing).toContain(await totalInLedger(platform, investor));
  expect(owing).toMatch(/Нерезидент.*30%.*Осталось удержать/s);

  await passTo(platform, '2027-05-23');
  const text = await certificateOf(platform, investor);
  const records = await platform.store.list(platform.store.collection('taxRecords'));
  const lines = records.flatMap(({ payers }) => payers).filter(({ inn }) => inn === loans[1].inn);
  expect(lines).toHaveLength(2);
  expect(text).toContain(
    `ООО «Юг» ${loans[1].inn} ${figure(sum(lines.map(({ interest }) => interest)))} ${figure(sum(lines.map(({ tax }) => tax)))}`,
  );
  expect(text).toContain(await totalInLedger(platform, investor));
  expect(text).not.toContain('Осталось удержать');
});

test('it lists sales with their cost, and income from before withholding began', async ({ platform }) => {
  const { investor, loans, payOn, addBuyer } = await arrange(platform);
  await platform.store.guarded((work) =>
    work.set('taxSettings', { id: TAX_SETTINGS_ID, startsOn: '2027-04-15', endsOn: null, treasury: null }),
  );
  await payOn('2027-04-01');
  const [trader, buyer] = [await addBuyer(), await addBuyer()];
  const offerId = await listPosition(platform, investor, positionIdOf(loans[0], investor), 95);
  const boughtId = await buyOffer(platform, trader, offerId, rubles(4000));
  await buyOffer(platform, buyer, await listPosition(platform, trader, boughtId, 100), rubles(1000));

  const text = await certificateOf(platform, investor);
  expect(text).toMatch(new RegExp(`когда налог не удерживался.*ООО «Луч» ${loans[0].inn} 203,84\n`, 's'));
  expect(text).toContain('Налог удержан 0 ₽');
  expect(text).toContain('01.04.2027 ООО «Луч» 3 800,00 4 000,00 38,00 −238,00');
  expect(await certificateOf(platform, trader)).toContain('ООО «Луч» 1 000,00 950,00 10,00 40,00');
  expect(await certificateOf(platform, investor, 2026)).not.toContain('Луч');
});

test('it covers an account that was closed, and gives the year’s shortfall', async ({ platform }) => {
  const { staff, investor, loans, payOn, addBuyer, withdrawAll } = await arrange(platform);
  await payOn('2027-04-01');
  const company = await addBuyer({ company: {} });
  await buyOffer(
    platform,
    company,
    await listPosition(platform, investor, positionIdOf(loans[0], investor), 100),
  );
  await withdrawAll();
  await platform.call(investor, 'closeAccount', {});
  const again = await addInvestor(platform, staff, { inn: investor.inn });

  const interim = await certificateOf(platform, again);
  expect(interim).toContain(await totalInLedger(platform, investor, again));
  expect(interim).toMatch(/203,84 26,00.*01\.04\.2027 ООО «Луч» 9 258,24 9 258,24/s);

  await platform.call(again, 'declareTaxResidency', { taxResident: false });
  await passTo(platform, '2028-01-02');
  const final = await certificateOf(platform, again);
  expect(final).toContain('Налог исчислен 61 ₽\nНалог удержан 26 ₽\nНе удержан, к уплате вами 35 ₽');
  expect(final).not.toContain('Предварительные');

  expect(await refusalOf(certificateOf(platform, company))).toEqual({ reason: 'forbidden' });
  expect(await readPaper(platform, company, { kind: 'year', year: 2027 })).not.toMatch(/налог|НДФЛ/i);
});
