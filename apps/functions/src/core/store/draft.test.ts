import { expect, test } from 'vitest';
import { Draft } from './draft';

test('additions that cancel out write a zero where the document had no such field', () => {
  const draft = new Draft('wallets/anna', 'anna');
  draft.observe({ data: () => ({ id: 'anna' }) } as never);
  draft.add({ tax: 5 });
  draft.add({ tax: -5 });
  expect(draft.toWrite()).toMatchObject({ kind: 'update', data: { tax: 0 } });
});
