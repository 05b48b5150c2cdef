import { expect, test, vi } from 'vitest';
import { runSchedule } from './sweeps';

const at = Date.parse('2027-03-01T09:01:00+03:00');
const servicesWith = (error = vi.fn()) => ({ clock: () => at, log: { error } });

test('a sweep that fails or hangs stops no other, and the tick fails once all have ended', async () => {
  const error = vi.fn();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const ended = vi.fn();
  const sweeps = {
    broken: { schedule: 'everyMinute', run: () => Promise.reject(new Error('No index')) },
    waiting: { schedule: 'everyMinute', run: () => held.then(ended) },
    last: { schedule: 'everyMinute', run: async () => void setTimeout(release) },
  };
  await expect(runSchedule(servicesWith(error), sweeps, { schedule: 'everyMinute', at })).rejects.toThrow(
    'Sweeps failed: broken',
  );
  expect(ended).toHaveBeenCalled();
  expect(error).toHaveBeenCalledExactlyOnceWith('Sweep failed', {
    sweep: 'broken',
    cause: 'Error: No index',
  });
});
