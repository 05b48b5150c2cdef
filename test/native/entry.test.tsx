import { expect, jest, test } from '@jest/globals';
import { firebaseSettings } from '@lepta/client';
import { render, screen, userEvent } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

test('a missing setting is named', () => {
  expect(firebaseSettings).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY is not set');
});

test('the production entry opens on Welcome, and asks its own project for a code', async () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-native',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  });
  jest.requireActual('../../apps/mobile/index');
  const [[App]] = jest.mocked(registerRootComponent).mock.calls;
  render(<App />);

  await userEvent.press(await screen.findByRole('button', { name: 'Войти' }, { timeout: 60_000 }));
  await userEvent.paste(screen.getByLabelText('Телефон или e-mail'), '8 900 000-12-34');
  await userEvent.press(screen.getByRole('button', { name: 'Получить код' }));

  expect(fetch).toHaveBeenCalledWith(
    'https://europe-west1-demo-native.cloudfunctions.net/requestCode',
    expect.objectContaining({
      body: JSON.stringify({ data: { identifier: '+79000001234', language: 'ru', deviceKey: null } }),
    }),
  );
});
