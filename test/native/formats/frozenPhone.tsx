import { jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, configure, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { setItemAsync } from 'expo-secure-store';
import { getAuth } from 'firebase/auth';
import { Linking } from 'react-native';
// Compiled here, outside any test's time limit.
import '../../../apps/mobile/src/createApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

configure({ asyncUtilTimeout: 30_000 });

function cutNetwork() {
  jest.mocked(fetch).mockRejectedValue(new TypeError('Network request failed'));
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    listener({ isConnected: false } as NetInfoState);
    return () => {};
  });
}

/** Starts the production entry with no network. The entry runs as it is loaded, so once in a test file. */
export async function startEntryOn({ apiKey, now }, { secureStore, asyncStorage }) {
  for (const [key, value] of Object.entries<string>(secureStore)) await setItemAsync(key, value);
  await AsyncStorage.multiSet(Object.entries(asyncStorage));
  jest.setSystemTime(now);
  cutNetwork();

  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = apiKey;
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'demo-lepta';
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = 'app';
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.requireActual('../../../apps/mobile/index');
  const [[App]] = jest.mocked(registerRootComponent).mock.calls;
  render(<App />);

  await act(() => getAuth().authStateReady());
}

/** Starts on all that an earlier release stored for one user of a `phone.json`, and gives who is signed in. */
export async function startOnFrozenPhone(frozen, user: string) {
  await startEntryOn(frozen, frozen.phones[user]);
  await screen.findByTestId('offline-banner');
  return getAuth().currentUser?.uid;
}

export const openLink = (path: string) =>
  act(async () => {
    const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
    listener({ url: `lepta://${path}` });
  });
