import { jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

export async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

export const type = (field, text: string) => act(async () => fireEvent.changeText(field, text));

export const become = (state: AppStateStatus) =>
  act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)),
  );
