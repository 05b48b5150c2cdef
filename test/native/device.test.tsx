import { expect, jest, test } from '@jest/globals';
import { Refused } from '@lepta/domain';
import { CodeEntry } from '@lepta/ui';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import { launch } from './launch';
import { sample } from './sample';

async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

const type = (field, text: string) => act(async () => fireEvent.changeText(field, text));

const become = (state: AppStateStatus) =>
  act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)),
  );

test('the lock asks at start and on each return, and not again by itself after a refusal', async () => {
  const confirm = jest.fn(async () => true);
  await launch(
    'investor',
    'home',
    { lockOnReturn: true },
    { biometrics: { isSetUp: async () => true, confirm } },
  );
  await screen.findAllByText('Главная');
  expect(confirm).toHaveBeenCalledTimes(1);

  confirm.mockResolvedValueOnce(false);
  for (const state of ['background', 'active', 'inactive', 'active'] as const) await become(state);
  expect(confirm).toHaveBeenCalledTimes(2);

  await press('Разблокировать');
  expect(screen.queryByText('Приложение заблокировано')).toBeNull();
});

test('a money action gets its request id with no `crypto`', async () => {
  await launch('investor', 'withdraw');
  await type(await screen.findByLabelText('Сумма'), '1 000,50');
  await press('Вывести');
  expect(await screen.findByRole('button', { name: 'Вывести', busy: true })).toBeOnTheScreen();
  expect(screen.queryByText(/Сервер не отвечает/)).toBeNull();
});

test('the system’s date picker fills the date of birth', async () => {
  await launch('unchecked', 'identity');
  await press('Выбрать в календаре');
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date('1985-02-03T12:00:00Z'));
  if (Platform.OS === 'ios') await press('Готово');
  expect(screen.getByDisplayValue('03.02.1985')).toBeOnTheScreen();
});

test('leaving a form asks first', async () => {
  await launch('investor', 'auto-invest');
  const [amount] = await screen.findAllByDisplayValue(/^1\s?000$/);
  await type(amount, '2000');
  await press('Назад');
  await press('Остаться');
  expect(screen.getByDisplayValue('2000')).toBeOnTheScreen();

  await press('Назад');
  await press('Выйти');
  expect(screen.queryByDisplayValue('2000')).toBeNull();
});

test('a command’s dialog waits for the answer, and opens again without the last failure', async () => {
  await launch('investor', 'security');
  await press(/Выйти на всех устройствах/);
  let fail;
  jest
    .spyOn(jest.requireActual('../../packages/client/src/callables'), 'callCommand')
    .mockReturnValueOnce(new Promise((_, reject) => (fail = reject)));
  await press('Выйти везде');
  await screen.findByRole('button', { name: 'Выйти везде', busy: true });
  await press('Закрыть');
  await act(async () => fail(new Refused({ reason: 'busy' })));
  expect(await screen.findByText(/Сервер занят/)).toBeOnTheScreen();

  await press('Отмена');
  await press(/Выйти на всех устройствах/);
  expect(screen.getByRole('button', { name: 'Выйти везде' })).toBeOnTheScreen();
  expect(screen.queryByText(/Сервер занят/)).toBeNull();
});

test('a screen that fails to draw recovers with fresh data', async () => {
  const { wallets } = sample.documents;
  const report = jest.mocked(console.error).mockImplementation(() => {});
  sample.documents.wallets = wallets.map((wallet) => ({ ...wallet, principalByMacro: null }));
  await launch('investor', 'home');
  await screen.findByText('Что-то пошло не так');

  sample.documents.wallets = wallets;
  report.mockClear();
  await press('Повторить');
  expect(await screen.findByTestId('wallet-available')).toBeOnTheScreen();
});

test('a code that autofill delivers four times is submitted once', async () => {
  const onSubmit = jest.fn(async () => {});
  render(<CodeEntry sentTo="a@lepta.test" resendAt={0} onSubmit={onSubmit} onResend={async () => {}} />);
  const field = screen.getByTestId('otp-input-hidden');
  await act(async () => {
    for (const code of ['123456', '123456', '123 456']) fireEvent.changeText(field, code);
  });
  await type(field, '123456');
  expect(onSubmit.mock.calls).toEqual([['123456']]);
});
