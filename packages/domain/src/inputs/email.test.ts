import { expect, test } from 'vitest';
import { formatEmail, readEmail } from './email';

test.each([
  ['ivan@почта.рф', 'ivan@xn--80a1acny.xn--p1ai'],
  ["o'hara+1@mail.example.com", "o'hara+1@mail.example.com"],
  ['ivan@mail.ёлки-24.рф', `ivan@${new URL('http://mail.ёлки-24.рф').hostname}`],
])('%s is stored as %s, from either form', (written, stored) => {
  expect([written, written.toUpperCase(), stored].map(readEmail)).toEqual([stored, stored, stored]);
  expect(formatEmail(stored)).toBe(written);
});

test.each([
  'иван@почта.рф',
  'ivan@m\u0430il.ru',
  'ivan@почта',
  'ivan@-почта.рф',
  'ivan@почта..рф',
  'ivan@почта.рф@example.com',
  'ivan..petrov@example.com',
  'ivan@example.c',
  `ivan@${'я.'.repeat(100)}рф`,
])('%s is no address', (typed) => {
  expect(readEmail(typed)).toBeNull();
});

test.each(['ivan@xn--9.ru', 'ivan@xn--a.ru', 'ivan@xn--mil-6cd.ru'])(
  '%s is shown as it is stored',
  (stored) => {
    expect(formatEmail(stored)).toBe(stored);
  },
);
