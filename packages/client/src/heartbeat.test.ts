import { MINUTE, Refused, SECOND } from '@lepta/domain';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Unanswered } from './failure';
import { watchPulse } from './heartbeat';

const pass = vi.advanceTimersByTimeAsync;
const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
const answer = async () => {};
const hang = () => new Promise(() => {});
const fail = () => Promise.reject(new Unanswered('unreachable'));

function watch(server) {
  vi.useFakeTimers();
  const probe = vi.fn(server);
  const pulses = [];
  const stop = watchPulse(probe, (pulse) => pulse === pulses.at(-1) || pulses.push(pulse));
  onTestFinished(() => {
    stop();
    vi.useRealTimers();
  });
  return { probe, pulses };
}

test.for([
  ['silent', hang],
  ['lost', fail],
])('a server is %s within 15 s, at start and later', async ([pulse, server]) => {
  const { probe, pulses } = watch(server);
  for (const next of [answer, server]) {
    await pass(15 * SECOND);
    probe.mockImplementation(next);
  }
  await pass(15 * SECOND);
  expect(pulses).toEqual([pulse, 'answering', pulse]);
});

test('a refusal is an answer, and so is a slow one', async () => {
  const { pulses } = watch(() =>
    wait(10 * SECOND).then(() => Promise.reject(new Refused({ reason: 'forbidden' }))),
  );
  await pass(MINUTE);
  expect(pulses).toEqual(['answering']);
});

test('a request that times out after a later one was answered counts for nothing', async () => {
  const { probe, pulses } = watch(() => wait(15 * SECOND).then(fail));
  probe.mockImplementation(answer);
  await pass(MINUTE);
  expect(pulses).toEqual(['answering']);
});

test.for([
  ['in the background', (on) => focusManager.setFocused(on)],
  ['without a network', (on) => onlineManager.setOnline(on)],
])('nothing is asked %s, and a return asks at once', async ([, turn]) => {
  const { probe, pulses } = watch(hang);
  turn(false);
  await pass(10 * MINUTE);
  expect(probe).toHaveBeenCalledTimes(1);
  expect(pulses).toEqual([]);
  turn(true);
  expect(probe).toHaveBeenCalledTimes(2);
});
