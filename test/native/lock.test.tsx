import { beforeEach, expect, jest, test } from '@jest/globals';
import { MINUTE } from '@lepta/domain';
import { act, screen } from '@testing-library/react-native';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { become, press } from './actions';
import { launch } from './launch';
import { sample } from './sample';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {},
  File: class {
    create() {}
    write() {}
  },
}));

const android = Platform.OS === 'android';
const PAPER = { fileName: 'rules.pdf', base64: '' };
const confirm = jest.fn(async () => true);
const call = jest.spyOn(jest.requireActual('../../packages/client/src/callables'), 'callCommand');
const cover = () => screen.queryByTestId('lock-cover');
let now: number;

beforeEach(() => {
  jest.clearAllMocks();
  now = sample.now;
});

async function start(lockOnReturn = true) {
  const biometrics = { isSetUp: async () => true, confirm };
  await launch('investor', 'legal/rules', { lockOnReturn }, { biometrics, clock: () => now });
  await screen.findByRole('button', { name: /PDF/ });
}

function askForPaper(answer: Promise<unknown>) {
  call.mockImplementation((_, name) => (name === 'renderPaper' ? answer : new Promise(() => {})));
  return press(/PDF/);
}

test('the lock asks at start and on each return, and not again by itself after a refusal', async () => {
  await start();
  expect(confirm).toHaveBeenCalledTimes(1);

  confirm.mockResolvedValueOnce(false);
  for (const state of ['background', 'active', 'inactive', 'active'] as const) await become(state);
  expect(confirm).toHaveBeenCalledTimes(2);

  await press('Разблокировать');
  expect(cover()).toBeNull();
});

test('an inactive app is covered, and asks for proof only if it went on to the background', async () => {
  await start();
  await become('inactive');
  expect(cover()).toBeOnTheScreen();
  await become('active');
  expect(cover()).toBeNull();
  expect(confirm).toHaveBeenCalledTimes(1);

  for (const state of ['inactive', 'background', 'inactive', 'active'] as const) await become(state);
  expect(confirm).toHaveBeenCalledTimes(2);
});

test('Android keeps the app out of Recents for as long as the lock is on', async () => {
  await start(false);
  expect(preventScreenCaptureAsync).not.toHaveBeenCalled();
  screen.unmount();

  await start();
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(android ? 1 : 0);
  screen.unmount();
  expect(allowScreenCaptureAsync).toHaveBeenCalledTimes(android ? 1 : 0);
});

test.each([
  [1, !android],
  [3, true],
])('after %i min in the background behind the share sheet, it asks: %s', async (minutes, asks) => {
  let closeSheet;
  jest.mocked(shareAsync).mockReturnValueOnce(new Promise((resolve) => (closeSheet = resolve)));
  await start();
  await askForPaper(Promise.resolve(PAPER));
  expect(shareAsync).toHaveBeenCalledTimes(1);
  confirm.mockClear();

  await become('background');
  now += minutes * MINUTE;
  // Android delivers the result before it resumes the app.
  await act(async () => closeSheet());
  await become('active');
  expect(confirm).toHaveBeenCalledTimes(asks ? 1 : 0);
  expect(cover()).toBeNull();

  await become('background');
  await become('active');
  expect(confirm).toHaveBeenCalledTimes(asks ? 2 : 1);
});

test('a file that is ready while the app is locked waits for its owner', async () => {
  let answer;
  await start();
  await askForPaper(new Promise((resolve) => (answer = resolve)));
  confirm.mockResolvedValueOnce(false);
  await become('background');
  await become('active');
  await act(async () => answer(PAPER));
  expect(shareAsync).not.toHaveBeenCalled();

  await press('Разблокировать');
  expect(shareAsync).toHaveBeenCalledTimes(1);
});
