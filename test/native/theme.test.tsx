import { expect, jest, test } from '@jest/globals';
import { palettes } from '@lepta/ui';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Appearance, StatusBar } from 'react-native';
import { phoneDevice } from '../../apps/mobile/src/services/phone';
import { launch } from './launch';
import { sample } from './sample';

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

const statusBarStyle = () => screen.UNSAFE_getByType(StatusBar).props.barStyle;

const choose = (name: string) => act(async () => fireEvent.press(screen.getByRole('radio', { name })));

test('state stored without a theme opens whole, in the system’s, and takes a choice', async () => {
  const stored = { language: 'en', lockOnReturn: false, unsettledRequestId: null };
  await launch('investor', 'profile', stored);
  expect(await screen.findByRole('radio', { name: 'System' })).toBeChecked();

  await choose('Dark');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  expect(statusBarStyle()).toBe('light-content');
  const { state } = JSON.parse(await phoneDevice.secureStorage.getItem('lepta.state'));
  // No server answers here, so the account has yet to learn the language.
  const unsentChoices = { language: 'en' };
  expect(state).toEqual({ ...stored, userId: sample.users.investor, theme: 'dark', unsentChoices });

  await choose('System');
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
  expect(statusBarStyle()).toBe('dark-content');
});

test('a saved theme is the only one applied at start, on the lock cover too', async () => {
  setColorScheme.mockClear();
  const biometrics = { isSetUp: async () => true, confirm: async () => false };
  await launch('investor', 'profile', { theme: 'dark', lockOnReturn: true }, { biometrics });
  expect(await screen.findByText('Приложение заблокировано')).toHaveStyle({ color: palettes.dark.secondary });
  expect(setColorScheme.mock.calls).toEqual([['dark']]);
  expect(statusBarStyle()).toBe('light-content');
});
