import { Refused } from '@lepta/domain';
import { expect, test, vi } from 'vitest';
import { answer } from './answer';

const request = ({
  forwarded = undefined as string | undefined,
  bytes = 100,
  data = { amount: 1 } as unknown,
  auth = undefined as unknown,
} = {}) =>
  ({
    data,
    auth,
    rawRequest: {
      get: () => forwarded,
      socket: { remoteAddress: '127.0.0.1' },
      rawBody: Buffer.alloc(bytes),
    },
  }) as never;

test('passes on the uid, the epoch, the session’s age, and the address that the front end saw', async () => {
  const call = vi.fn().mockResolvedValue('reply');
  const auth = { uid: 'anna', token: { epoch: 3, auth_time: 1_000 } };
  vi.spyOn(Date, 'now').mockReturnValueOnce(1_060_000);
  expect(await answer({ call }, 'verifyCode', request({ auth, forwarded: '192.0.2.1, 203.0.113.7' }))).toBe(
    'reply',
  );
  expect(call).toHaveBeenCalledWith(
    'verifyCode',
    { uid: 'anna', epoch: 3, sessionAge: 60_000, address: '203.0.113.7' },
    { amount: 1 },
  );
});

test('a refusal keeps its figures in the details', async () => {
  const details = { reason: 'wrong-code', attemptsLeft: 2 } as const;
  const call = vi.fn().mockRejectedValue(new Refused(details));
  await expect(answer({ call }, 'verifyCode', request())).rejects.toMatchObject({
    code: 'failed-precondition',
    details,
  });
});

test('an oversized body is refused before the command runs', async () => {
  const call = vi.fn();
  await expect(answer({ call }, 'verifyCode', request({ bytes: 100_000 }))).rejects.toMatchObject({
    code: 'invalid-argument',
    details: { reason: 'invalid-input', problem: 'too_big' },
  });
  expect(call).not.toHaveBeenCalled();
});

test.each([
  ['client', 'withdrawOffer'],
  ['client', 'ping'],
  ['staff', 'approveKyc'],
])('%s takes %s', async (callable, command) => {
  const call = vi.fn();
  await answer({ call }, callable, request({ data: { command } }));
  expect(call.mock.calls[0][0]).toBe(command);
});

test.each([
  ['client', { command: 'approveKyc' }],
  ['client', { command: 'renderPaper' }],
  ['staff', { command: 'withdrawOffer' }],
  ['staff', { command: 'constructor' }],
  ['staff', {}],
  ['client', null],
])('%s refuses %o', async (callable, data) => {
  await expect(answer({ call: vi.fn() }, callable, request({ data }))).rejects.toMatchObject({
    details: { reason: 'invalid-input', field: 'command' },
  });
});

test('a callable of its own runs no other command', async () => {
  const call = vi.fn();
  await answer({ call }, 'withdraw', request({ data: { command: 'closeAccount' } }));
  expect(call.mock.calls[0][0]).toBe('withdraw');
});
