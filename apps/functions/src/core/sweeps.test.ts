import { expect, test, vi } from 'vitest';
import { runSchedule } from './sweeps';

const at = Date.parse('2027-03-01T09:01:00+03:00');
const servicesWith = (error = vi.fn()) => ({ clock: () => at, log: { error } });

test('a tick runs the sweeps of its schedule and Moscow hour', async () => {
  const ran = [];
  const sweep = (name, schedule, hours) => [name, { schedule, hours, run: async () => ran.push(name) }];
  const sweeps = Object.fromEntries([
    sweep('hourly', 'everyHour'),
    sweep('at nine', 'everyHour', [9, 21]),
    sweep('at six', 'everyHour', [6]),
    sweep('often', 'everyMinute'),
  ]);
  await runSchedule(servicesWith(), sweeps, { schedule: 'everyHour', at });
  expect(ran).toEqual(['hourly', 'at nine']);
});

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
