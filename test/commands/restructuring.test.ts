import { rubles } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { listPosition } from '../../dev/driver/market';
import { deposit } from '../../dev/driver/money';
import { addInvestor } from '../../dev/driver/people';
import { offerRestructuring, payDue } from '../../dev/driver/servicing';
import { test } from '../support/liveLoan';
import { outcomesOf, refusalOf, times } from '../support/platform';
import { passTo } from '../support/servicing';

const term = { months: 12, holidayMonths: 2, reason: 'Спад выручки' };

describe('a restructuring', () => {
  test('ends the arrears, and its carried interest is traded and paid', async ({ platform, desk, loan }) => {
    const { id: loanId, people } = loan;
    await passTo(platform, '2027-04-11');
    await platform.call(people.borrower, 'askRestructuring', { loanId, ...term });
    await offerRestructuring(platform, people, { loanId, ...term });
    const { quote, confirm } = await platform.begin(people.borrower, 'acceptRestructuring', { loanId });
    expect(quote).toMatchObject({
      carried: rubles(960),
      nextPayment: rubles(1_440),
      lateCharge: 43_94,
      monthsLeft: 12,
    });
    await Promise.all([confirm(), confirm()]);
    await platform.backend.finishJobs();
    expect(await loan.position()).toMatchObject({ group: 'active', restructured: true, scheduleVersion: 2 });
    expect(await loan.told('loan-restructured', desk.investor)).toHaveLength(1);

    const buyer = await addInvestor(platform, desk.staff);
    await deposit(platform, desk.staff, buyer, rubles(10_000));
    const offerId = await listPosition(platform, desk.investor, loan.positionId, 100);
    await platform.confirm(buyer, 'buyOffer', { offerId });
    await passTo(platform, '2027-05-01');
    await payDue(platform, desk.staff, loanId);
    expect([(await loan.result()).interest, (await loan.result(buyer.id)).interest]).toEqual([
      rubles(192),
      rubles(96),
    ]);
  });

  test('cannot be accepted before its approval, once declined, or after 14 days', async ({
    platform,
    loan,
  }) => {
    const { id: loanId, people } = loan;
    const accept = async () =>
      (await refusalOf(platform.confirm(people.borrower, 'acceptRestructuring', { loanId })))?.reason;
    const proposal = await platform.call(people.staff, 'proposeRestructuring', { loanId, ...term });
    expect(await accept()).toBe('no-restructuring');
    await platform.call(people.colleague, 'approveProposal', proposal);
    await platform.call(people.staff, 'declineRestructuring', { loanId, reason: 'Ошибка в сроке' });
    expect(await accept()).toBe('no-restructuring');
    await offerRestructuring(platform, people, { loanId, ...term });
    await platform.passDays(15);
    expect(await accept()).toBe('no-restructuring');
  });

  test('that a payoff has overtaken is declined with no word to the borrower', async ({ platform, loan }) => {
    const { id: loanId, people } = loan;
    const ask = () => platform.call(people.borrower, 'askRestructuring', { loanId, ...term });
    const decline = () => platform.call(people.staff, 'declineRestructuring', { loanId, reason: 'Не нужна' });
    await ask();
    await decline();
    await ask();
    await loan.pay((await loan.state()).payoff);
    await decline();
    expect(await loan.told('restructuring-declined')).toHaveLength(1);
  });

  test('is never interest only to its end', async ({ platform, loan }) => {
    const proposal = platform.call(loan.people.staff, 'proposeRestructuring', {
      loanId: loan.id,
      ...term,
      months: 2,
    });
    expect(await refusalOf(proposal)).toMatchObject({ reason: 'invalid-input', field: 'holidayMonths' });
  });
});

describe('a waiver', () => {
  async function proposed(platform, loan, amount = 40_00) {
    await passTo(platform, '2027-04-11');
    return platform.call(loan.people.colleague, 'waiveLateCharge', {
      loanId: loan.id,
      amount,
      reason: 'Сбой банка',
    });
  }

  test('takes a second member with the same role, and is applied once', async ({ platform, desk, loan }) => {
    expect(await refusalOf(proposed(platform, loan, 43_95))).toEqual({
      reason: 'exceeds-late-charge',
      owed: 43_94,
    });
    const proposal = await proposed(platform, loan);
    expect(await refusalOf(proposed(platform, loan))).toEqual({ reason: 'already-proposed' });
    const approve = (who) => platform.call(who, 'approveProposal', proposal);
    expect(await refusalOf(approve(loan.people.colleague))).toEqual({ reason: 'own-proposal' });
    expect(await refusalOf(approve(desk.colleague))).toEqual({ reason: 'forbidden' });
    expect((await loan.state()).lateCharge).toBe(43_94);

    await platform.passDays(1);
    expect(await outcomesOf(times(3, () => approve(desk.staff)))).toEqual({ done: 1, 'already-decided': 2 });
    expect((await loan.state()).lateCharge).toBe(8_33);
  });

  test.for([
    ['a payment comes', ({ loan }) => loan.pay(rubles(1))],
    [
      'its author loses the role',
      ({ platform, loan: { people } }) =>
        platform.call(people.staff, 'setStaffRoles', { staffId: people.colleague.id, roles: [] }),
    ],
  ])('lapses if %s meanwhile', async ([, change], { platform, desk, loan }) => {
    const proposal = await proposed(platform, loan);
    await change({ platform, loan });
    expect(await platform.call(desk.staff, 'approveProposal', proposal)).toMatchObject({ status: 'lapsed' });
    expect((await loan.state()).lateCharge).toBe(43_94);
  });
});
