import { PAPER_SECONDS, SECOND } from '@lepta/domain';
import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';
import { expect, test, vi } from 'vitest';
import { callCommand } from './callables';

test('a paper is awaited for as long as the server may take, and other calls are not', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const answerLate = (resolve) =>
    setTimeout(() => resolve(Response.json({ result: 'late' })), PAPER_SECONDS * SECOND);
  vi.stubGlobal('fetch', () => new Promise(answerLate));
  const functions = getFunctions(initializeApp({ projectId: 'demo-wait' }));

  const outcomes = Promise.allSettled([
    callCommand(functions, 'renderPaper', { paper: { kind: 'year', year: 2026 } }),
    callCommand(functions, 'reviewClosing', {}),
  ]);
  await vi.advanceTimersByTimeAsync(PAPER_SECONDS * SECOND);
  expect(await outcomes).toMatchObject([{ value: 'late' }, { status: 'rejected' }]);
});
