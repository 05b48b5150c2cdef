import { expect, it } from 'vitest';
import type { Buyer } from '../investing/limits';
import { rubles } from '../money';
import { emptyWallet, type Wallet } from '../wallet/model';
import { largerTicket, suggestedTicket } from './ticket';

const TODAY = '2027-03-01';

const having = (available: number, wallet: Partial<Wallet> = {}): Buyer => ({
  investorType: 'unqualified',
  wallet: { ...emptyWallet('anna'), available: rubles(available), ...wallet },
});

it.each([
  [0, 1_000],
  [150, 100],
  [50_000, 1_000],
  [123_456, 2_400],
  [600_000, 10_000],
])('for %i ₽ suggests %i ₽', (available, ticket) => {
  expect(suggestedTicket(having(available), 0, TODAY)).toBe(rubles(ticket));
});

it('leaves out the reserve and what the yearly limit forbids', () => {
  expect(suggestedTicket(having(600_000), rubles(500_000), TODAY)).toBe(rubles(2_000));
  const nearLimit = having(600_000, { investedByYear: { 2027: rubles(575_000) } });
  expect(suggestedTicket(nearLimit, 0, TODAY)).toBe(rubles(500));
});

it('follows a large portfolio’s per-loan maximum', () => {
  const { wallet } = having(5_000_000, { principalByMacro: { A: rubles(3_456_789), B: 0, C: 0, D: 0 } });
  expect(suggestedTicket({ investorType: 'qualified', wallet }, 0, TODAY)).toBe(rubles(34_500));
});

it('offers a larger ticket only where there is money for it, and within the cap per borrower', () => {
  const offered = (ticket: number, available: number, maxPerBorrower?: number) =>
    largerTicket({ amountPerLoan: rubles(ticket), reserve: 0, maxPerBorrower }, having(available), TODAY);
  expect(offered(1_000, 600_000)).toBe(rubles(10_000));
  expect(offered(1_000, 600_000, rubles(4_000))).toBe(rubles(4_000));
  expect(offered(5_000, 600_000)).toBeNull();
  expect(offered(100, 0)).toBeNull();
});
