import { rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { queuePayout } from '../../apps/functions/src/transfers/queuePayout';
import { callSeconded } from '../../dev/driver/approvals';
import { directoryFile, loadDirectory } from '../../dev/driver/directory';
import { bankDetails, FICTIONAL_BANKS } from '../../dev/driver/fictional';
import { enterPayment, settlePayout } from '../../dev/driver/money';
import { paidOut } from '../../dev/driver/statements';
import { FICTIONAL_TREASURY as treasury, setUpTreasury } from '../../dev/driver/taxDesk';
import { test as base } from '../support/bank';
import { readOrderFile } from '../support/orderFile';
import { refusalOf } from '../support/platform';
import { passTo } from '../support/servicing';
import { closePeriod, earnInterest, fundOperator, payNext } from '../support/taxDesk';

const cause = 'Банк отклонил поручение';
const reasonOf = async (call) => (await refusalOf(call))?.reason;

function actionsOn(platform, { staff }, periodId) {
  return {
    period: () => platform.store.need('taxPeriods', periodId),
    pay: async (input = {}, member = staff) =>
      platform.store.need(
        'payouts',
        (await platform.call(member, 'payTax', { periodId, ...input })).payoutId,
      ),
    fail: ({ id }) => callSeconded(platform, staff, 'failPayout', { payoutId: id, cause }),
  };
}

/** The period of 1–22 April has closed with tax to pay by the 28th. */
const test = base.extend({
  tax: async ({ platform, desk }, provide) => {
    await setUpTreasury(platform, desk.staff);
    const loan = await earnInterest(platform, desk.staff, desk.investor);
    const { id, payable } = await closePeriod(platform);
    expect(payable).toBeGreaterThan(0);
    await provide({ ...actionsOn(platform, desk, id), amount: payable, loanId: loan.id });
  },
});

test('a period is paid once, by a budget order that a statement settles', async ({ platform, desk, tax }) => {
  const { staff, colleague } = desk;
  const raced = await Promise.allSettled(
    [staff, colleague].map((each) => tax.pay({ requestId: 'one' }, each)),
  );
  const winner = raced.findIndex(({ status }) => status === 'fulfilled');
  const payout = raced[winner].value;
  expect(raced[1 - winner].reason.refusal).toEqual({ reason: 'no-tax-to-pay' });
  expect(await tax.pay({ requestId: 'one' }, [staff, colleague][winner])).toEqual(payout);

  const banks = [...Object.values(FICTIONAL_BANKS), { ...treasury, id: treasury.bik, city: 'г. Примерный' }];
  await loadDirectory(platform, staff, directoryFile(platform.today, banks));
  const payoutIds = [payout.id, (await desk.withdrawal()).id];
  const batch = await callSeconded(platform, staff, 'createBatch', { payoutIds });
  const [order, other] = readOrderFile((await platform.call(staff, 'exportBatch', batch)).base64).orders;
  expect(order).toMatchObject({
    Сумма: `${tax.amount / 100}.00`,
    ПлательщикИНН: desk.operator.inn,
    ПлательщикКПП: '0',
    ПолучательИНН: treasury.inn,
    ПолучательКПП: treasury.kpp,
    ПолучательСчет: treasury.account,
    ПолучательКорсчет: treasury.corrAccount,
    СтатусСоставителя: '01',
    ПоказательКБК: '18201061201010000510',
    ОКАТО: '0',
    ПоказательОснования: '0',
    ПоказательПериода: '0',
    ПоказательНомера: '0',
    ПоказательДаты: '0',
    Код: '0',
    Очередность: '5',
    НазначениеПлатежа: `ЕНП. ${payout.reference} НДФЛ, удержанный налоговым агентом`,
  });
  expect([other.ПлательщикКПП, other.СтатусСоставителя]).toEqual([desk.operator.kpp, undefined]);

  // A bank's own form for this payment may replace the purpose.
  await desk.import([{ ...paidOut(payout), purpose: 'Единый налоговый платеж' }]);
  expect(await tax.period()).toMatchObject({ sent: tax.amount, paid: tax.amount, paidOn: '2027-04-23' });
  expect(await platform.call(staff, 'reconcile', {})).toMatchObject({ difference: 0 });
  expect(await reasonOf(tax.pay())).toBe('no-tax-to-pay');
});

test('a failed or reversed payout leaves the period to be paid again', async ({ platform, desk, tax }) => {
  await tax.fail(await tax.pay());
  const { id } = await tax.pay();
  await settlePayout(platform, desk.staff, id);
  expect(await tax.period()).toMatchObject({ paid: tax.amount, payoutId: id });
  await callSeconded(platform, desk.staff, 'reversePayment', { paymentId: id, cause });
  expect(await tax.period()).toMatchObject({ sent: 0, paid: 0, paidOn: null, payoutId: null });
  expect(await desk.house('taxDue')).toBe(tax.amount);

  const stale = await tax.pay();
  await callSeconded(platform, desk.staff, 'proposeTreasury', { ...treasury, kpp: '770701001' });
  const batching = platform.call(desk.staff, 'createBatch', { payoutIds: [stale.id] });
  expect(await reasonOf(batching)).toBe('treasury-changed');
});

test('a failed order that is paid after all stops its repeat', async ({ platform, desk, tax }) => {
  const funds = await desk.house('operator');
  const first = await tax.pay();
  await tax.fail(first);
  const repeat = await tax.pay();
  await desk.import([paidOut(first)]);
  expect(await tax.period()).toMatchObject({ sent: tax.amount, paid: tax.amount, payoutId: first.id });
  expect((await platform.store.need('payouts', repeat.id)).status).toBe('failed');
  expect(await desk.house('operator')).toBe(funds);
});

test.for([{}, { purpose: 'Единый налоговый платеж' }])(
  'tax that the bank pays twice is an advance, which later tax repays: %o',
  async (worded, { platform, desk, tax }) => {
    const funds = await desk.house('operator');
    const first = await tax.pay();
    await tax.fail(first);
    await desk.import([paidOut(await tax.pay())]);
    await passTo(platform, '2027-04-30');
    const second = [{ ...paidOut(first), ...worded }];
    await desk.import(second);
    await desk.import(second, tax.amount - (await desk.house('bank')));
    expect(await tax.period()).toMatchObject({
      advance: tax.amount,
      payable: 2 * tax.amount,
      paid: 2 * tax.amount,
      paidOn: '2027-04-23',
    });
    expect(await desk.house('operator')).toBe(funds - tax.amount);

    await payNext(platform, desk.staff, tax.loanId);
    const next = await closePeriod(platform);
    expect(next.tax).toBeGreaterThan(0);
    expect(next).toMatchObject({ offset: next.tax, payable: 0 });
    expect(await desk.house('operator')).toBe(funds - tax.amount + next.tax);
  },
);

async function returning(platform, desk, payout, amount, number = '7') {
  await desk.import([{ payer: treasury, number, purpose: `Возврат ${payout.reference}`, amount }]);
  const [{ id: paymentId, ...waiting }] = await desk.unmatched();
  expect(waiting).toMatchObject({ cause: 'returned-payout', target: { kind: 'tax', id: payout.id } });
  const assign = () =>
    callSeconded(platform, desk.staff, 'assignPayment', { paymentId, to: 'tax', targetId: payout.id });
  await assign();
  return {
    assign,
    reverse: () => callSeconded(platform, desk.staff, 'reversePayment', { paymentId, cause }),
  };
}

test('tax that the Treasury sends back, in part or whole, is owed again', async ({ platform, desk, tax }) => {
  const payout = await tax.pay();
  await desk.import([paidOut(payout)]);
  await returning(platform, desk, payout, 100);
  expect(await tax.period()).toMatchObject({ payable: tax.amount, paid: tax.amount - 100 });
  const tooMuch = enterPayment(platform, desk.staff, { to: 'tax', targetId: payout.id, amount: tax.amount });
  expect(await reasonOf(tooMuch)).toBe('not-a-tax-return');
  const { reverse } = await returning(platform, desk, payout, tax.amount - 100, '8');
  expect(await tax.period()).toMatchObject({ sent: 0, paid: 0, paidOn: null });

  const again = await tax.pay();
  expect(again.amount).toBe(tax.amount);
  expect(await reasonOf(reverse())).toBe('tax-paid-again');
  await tax.fail(again);
  await reverse();
  expect(await tax.period()).toMatchObject({ paid: tax.amount - 100, payoutId: payout.id });
});

test('undoing a return that races with paying it again sends the tax once', async ({
  platform,
  desk,
  tax,
}) => {
  const payout = await tax.pay();
  await desk.import([paidOut(payout)]);
  const { reverse } = await returning(platform, desk, payout, tax.amount);
  const raced = await Promise.allSettled([reverse(), tax.pay()]);
  expect(raced.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await tax.period()).toMatchObject({ payable: tax.amount, sent: tax.amount });
});

test.for([{}, { purpose: 'Единый налоговый платеж' }])(
  'one order paid twice is an advance, which a return lowers: %o',
  async (worded, { platform, desk, tax }) => {
    const funds = await desk.house('operator');
    const advanced = async () => [(await tax.period()).advance, funds - (await desk.house('operator'))];
    const payout = await tax.pay();
    const lines = [0, 1].map(() => ({ ...paidOut(payout), ...worded }));
    await desk.import(lines);
    await desk.import(lines, 2 * tax.amount - (await desk.house('bank')));
    expect(await advanced()).toEqual([tax.amount, tax.amount]);

    const { assign, reverse } = await returning(platform, desk, payout, tax.amount - 100);
    expect(await advanced()).toEqual([100, 100]);
    await reverse();
    expect(await advanced()).toEqual([tax.amount, tax.amount]);
    await assign();
    expect(await tax.period()).toMatchObject({ payable: tax.amount + 100, paid: tax.amount + 100 });

    await payNext(platform, desk.staff, tax.loanId);
    const next = await closePeriod(platform);
    expect(next).toMatchObject({ offset: 100, payable: next.tax - 100 });
    // Later tax has repaid the advance, so the Treasury is owed whatever else it sends back.
    await returning(platform, desk, payout, 100, '8');
    expect(await desk.house('operator')).toBe(funds);
    expect((await tax.pay()).amount).toBe(100);
  },
);

test('treasury is told once as a deadline nears, and once when it has passed', async ({
  platform,
  desk,
  tax,
}) => {
  async function toldBy(day) {
    await passTo(platform, day);
    await platform.sweep('deliverAlerts');
    return platform.inbox.filter(({ to, text }) => to === desk.colleague.identifier && text.includes('НДФЛ'));
  }
  expect(await toldBy('2027-04-25')).toEqual([]);
  expect(await toldBy('2027-04-26')).toMatchObject([
    { text: expect.stringContaining('28.04.2027. Уплатите') },
  ]);
  expect(await toldBy('2027-04-28')).toHaveLength(1);
  await tax.pay();
  expect((await toldBy('2027-04-29'))[1].text).toContain('ещё не исполнена');
  expect(await toldBy('2027-05-20')).toHaveLength(2);
});

test('only a closed period with tax and a payee can be paid', async ({ platform, desk }) => {
  const pay = (periodId, input) => reasonOf(actionsOn(platform, desk, periodId).pay(input));
  await earnInterest(platform, desk.staff, desk.investor);
  expect(await pay('2027-04-01')).toBe('tax-period-not-closed');
  expect(await pay('2027-04-01', { advance: { amount: 100 } })).toBe('advance-not-needed');
  expect(await pay('2027-03-23')).toBe('no-tax-to-pay');
  expect(await pay((await closePeriod(platform)).id)).toBe('no-treasury-details');
});

test('a period that refunds more than it withholds has nothing to pay', async ({ platform, desk }) => {
  const setResident = (taxResident) =>
    callSeconded(platform, desk.staff, 'setTaxResidency', { userId: desk.investor.id, taxResident, cause });
  await setUpTreasury(platform, desk.staff);
  await setResident(false);
  await earnInterest(platform, desk.staff, desk.investor);
  const first = await closePeriod(platform);
  await fundOperator(platform, desk.staff, first.tax);
  await setResident(true);
  const second = await closePeriod(platform);
  expect(second.tax).toBeLessThan(0);
  expect(await reasonOf(actionsOn(platform, desk, second.id).pay())).toBe('no-tax-to-pay');
  expect((await actionsOn(platform, desk, first.id).pay()).amount).toBe(first.tax);
});

test.for([rubles(100), rubles(1000)])(
  'the end of December takes an advance of %i kopecks, which its tax repays',
  async (amount, { platform, desk }) => {
    const tax = actionsOn(platform, desk, '2027-12-23');
    await setUpTreasury(platform, desk.staff);
    platform.now = Date.parse('2027-11-24T12:00:00+03:00');
    await earnInterest(platform, desk.staff, desk.investor);
    await passTo(platform, '2027-12-28');
    await platform.sweep('deliverAlerts');
    expect(platform.inbox.map(({ text }) => text).join()).toContain('не позднее 30.12.2027');
    expect(await refusalOf(tax.pay({ advance: { amount } }))).toEqual({
      reason: 'above-operator-funds',
      funds: 0,
    });
    await fundOperator(platform, desk.staff, amount);
    await desk.import([paidOut(await tax.pay({ advance: { amount } }))]);

    const closed = await closePeriod(platform);
    const repaid = Math.min(amount, closed.tax);
    expect(closed).toMatchObject({ status: 'closed', offset: repaid, paid: amount, paidOn: '2027-12-28' });
    expect(closed.tax).toBeGreaterThan(rubles(100));
    expect([await desk.house('operator'), await desk.house('taxDue')]).toEqual([repaid, closed.tax - repaid]);
    const december = await platform.call(desk.staff, 'periodReport', {
      from: '2027-12-01',
      to: '2027-12-31',
    });
    expect(december.operator).toMatchObject({ taxCovered: -amount, recovered: 0 });
  },
);

test('a payout of fees fails, is paid after all and comes back', async ({ platform, desk }) => {
  const amount = rubles(500);
  const payee = { ...bankDetails('company'), name: desk.operator.legalName, inn: desk.operator.inn };
  await enterPayment(platform, desk.staff, { to: 'operator', amount });
  const payoutId = await platform.store.guarded((work) => queuePayout(work, { kind: 'fees', amount, payee }));
  const payout = await platform.store.need('payouts', payoutId);
  await callSeconded(platform, desk.staff, 'failPayout', { payoutId, cause });
  expect(await desk.house('operator')).toBe(amount);

  await desk.import([paidOut(payout), { payer: payee, amount, number: '7', purpose: payout.reference }]);
  expect(await desk.house('operator')).toBe(0);
  expect((await platform.store.need('bankPayments', payoutId)).status).toBe('settled');
  expect(await desk.unmatched()).toMatchObject([{ cause: 'returned-payout', target: { kind: 'operator' } }]);
});
