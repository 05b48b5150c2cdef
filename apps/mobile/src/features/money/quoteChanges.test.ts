import { expect, test } from 'vitest';
import { quoteChanges } from './quoteChanges';

const account = { bik: '1', account: '2', bankName: 'First', corrAccount: '3' };
const terms = { amount: 100, rate: 20, fee: 3, payout: 97, account };

test.for([
  ['withdraw', { ...account, amount: 100 }, { bik: '4', account: '5' }, ['account']],
  ['withdraw', { ...account, amount: 100 }, {}, []],
  ['cancelReservation', { amount: 100, companyName: 'A' }, { amount: 200 }, ['amount']],
  ['acceptTerms', terms, { rate: 22, account: { ...account } }, ['rate']],
  ['acceptTerms', terms, { fee: 4, payout: 96 }, ['fee', 'toReceive']],
  ['buyOffer', { price: 95, interest: 1, total: 96 }, { interest: 2, total: 97 }, ['interest', 'toPay']],
  ['acceptRestructuring', { months: 6, nextPayment: 9 }, { months: 9, nextPayment: 6 }, ['term', 'schedule']],
])('%s names what changed in its quote', ([name, quote, changes, parts]) => {
  expect(quoteChanges(name, quote, { ...quote, ...changes })).toEqual(parts);
});
