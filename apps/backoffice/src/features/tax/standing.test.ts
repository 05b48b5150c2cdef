import { expect, test } from 'vitest';
import { standingOf } from './standing';

const period = { status: 'closed', deadline: '2027-03-29', payable: 500, sent: 0, paid: 0, paidOn: null };

test.each([
  ['due', {}, '2027-03-29'],
  ['overdue', {}, '2027-03-30'],
  ['sent', { sent: 500 }, '2027-03-29'],
  ['overdue', { sent: 500 }, '2027-03-30'],
  ['paid', { sent: 500, paid: 500, paidOn: '2027-03-29' }, '2027-04-30'],
  ['paidLate', { sent: 500, paid: 500, paidOn: '2027-03-30' }, '2027-04-30'],
  ['due', { sent: 400, paid: 400, paidOn: '2027-03-24' }, '2027-03-25'],
  ['nothing', { payable: 0 }, '2027-04-30'],
  ['closing', { status: 'closing' }, '2027-04-30'],
  ['running', { status: 'running', sent: 500, paid: 500, paidOn: '2027-03-20' }, '2027-03-21'],
])('a period is %s with %o on %s', (standing, figures, today) => {
  expect(standingOf({ ...period, ...figures }, today)).toBe(standing);
});

test('a period that lacks a wallet’s tax does not stand as paid', () => {
  const paid = { ...period, to: '2027-03-22', sent: 500, paid: 500, paidOn: '2027-03-24' };
  expect(standingOf(paid, '2027-04-30', '2027-03-01')).toBe('incomplete');
  expect(standingOf(paid, '2027-04-30', '2027-03-23')).toBe('paid');
});
