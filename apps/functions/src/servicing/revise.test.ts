import { withoutPayment } from '@lepta/domain';
import { expect, test } from 'vitest';
import { eventsBasis } from './revise';

test('reversing a payment from before the opening event changes what a proposal rests on', () => {
  const basisOf = (events) => eventsBasis({ journal: { events } });
  const migrated = [{ kind: 'opening', date: '2027-03-01', reversed: 0 }];
  expect(basisOf(withoutPayment(migrated, 'earlier-row', 100_00))).not.toEqual(basisOf(migrated));
});
