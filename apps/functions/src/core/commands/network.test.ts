import { expect, test } from 'vitest';
import { networkOf } from './network';

test.each([
  ['2001:db8:0:1::1', '2001:0DB8:0000:0001:ffff:1:2:3', true],
  ['2001:db8::1', '2001:db8::1:0:0:1', true],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
  ['::ffff:192.0.2.1', '192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
  ['', 'no address', true],
])('%s and %s share their limits: %s', (one, other, shared) => {
  expect(networkOf(one) === networkOf(other)).toBe(shared);
});
