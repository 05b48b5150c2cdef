import { expect } from 'vitest';
import { runSchedule } from '../../apps/functions/src/core/sweeps';
import { test } from '../support/platform';

test('a sweep keeps to its schedule and Moscow hours, and makes up one that it missed', async ({
  platform,
}) => {
  const ran = [];
  for (const time of ['01T08', '01T09', '01T10', '01T11', '01T21', '02T00', '02T09']) {
    const run = async () => (time === '01T09' ? Promise.reject(new Error('Outage')) : ran.push(time));
    const sweeps = {
      twice: { schedule: 'everyHour', hours: [9, 21], run },
      often: { schedule: 'everyMinute', run },
    };
    const at = Date.parse(`2027-03-${time}:01:00+03:00`);
    await runSchedule(platform.services, sweeps, { schedule: 'everyHour', at }).catch(() =>
      ran.push('failed'),
    );
  }
  expect(ran).toEqual(['failed', '01T10', '01T21', '02T09']);
});
