import { expect, jest, test } from '@jest/globals';
import { Refused } from '@lepta/domain';
import { CodeEntry, Sheet } from '@lepta/ui';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, KeyboardAvoidingView, Platform } from 'react-native';
import { press, type } from './actions';
import { launch } from './launch';
import { sample } from './sample';

const android = Platform.OS === 'android';

test('a money action gets its request id with no `crypto`', async () => {
  await launch('investor', 'withdraw');
  await type(await screen.findByLabelText('Сумма'), '1 000,50');
  await press('Вывести');
  expect(await screen.findByRole('button', { name: 'Вывести', busy: true })).toBeOnTheScreen();
  expect(screen.queryByText(/Сервер не отвечает/)).toBeNull();
});

test('the system’s date picker reaches before 1970, opens once, and fills the date of birth', async () => {
  await launch('unchecked', 'identity');
  await press('Выбрать в календаре');
  await type(screen.getAllByLabelText('Дата рождения', { includeHiddenElements: true })[0], '0');
  const { calls } = jest.mocked(DateTimePickerAndroid.open).mock;
  expect(calls).toHaveLength(android ? 1 : 0);

  const picker = android ? calls[0][0] : screen.UNSAFE_getByType('DateTimePicker').props;
  expect(picker.minimumDate.getUTCFullYear()).toBe(1900);
  await act(async () => picker.onValueChange({}, new Date('1955-02-03T12:00:00Z')));
  if (!android) await press('Готово');
  expect(screen.getByDisplayValue('03.02.1955')).toBeOnTheScreen();
});

test('on Android a sheet stands above a keyboard that was open before it, until that closes', async () => {
  const keyboard = (event: string) =>
    act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500, height: 276 } }));
  // It follows the events from its first use.
  expect(Keyboard.isVisible()).toBe(false);
  await keyboard('keyboardDidShow');
  render(<Sheet visible title="Вывод" onClose={() => {}} />);
  const layout = { persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } };
  await act(async () => fireEvent(screen.UNSAFE_getByType(KeyboardAvoidingView), 'layout', layout));
  expect(screen.queryByTestId('open-keyboard')?.props.style).toEqual(android ? { height: 300 } : undefined);

  await keyboard('keyboardDidHide');
  expect(screen.queryByTestId('open-keyboard')).toBeNull();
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
