import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { connectFirebase } from '@lepta/client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import config from '../../apps/mobile/app.json';
import { createApp } from '../../apps/mobile/src/createApp';
import { phoneDevice } from '../../apps/mobile/src/services/phone';
import type { Services } from '../../apps/mobile/src/services/services';
import { sample } from './sample';
import { getReactNativePersistence } from 'firebase/auth';

configure({ asyncUtilTimeout: 30_000 });

/** Firebase Auth never finishes starting, as when its server does not answer. */
const never = () => new Promise<never>(() => {});
const firebase = connectFirebase(
  { apiKey: 'key', projectId: 'demo-native' },
  getReactNativePersistence({ getItem: never, setItem: never, removeItem: never }),
);

beforeEach(() => void jest.spyOn(console, 'error').mockClear());
afterEach(() => expect(jest.mocked(console.error).mock.calls).toEqual([]));

/** Starts the app on the phone's own services, by a link, as one of the sample's users or as nobody. */
export async function launch(
  user: string | null,
  path: string,
  state = {},
  services: Partial<Services> = {},
) {
  await AsyncStorage.clear();
  await phoneDevice.afterInstall(async () => {});
  await phoneDevice.secureStorage.setItem(
    'lepta.state',
    JSON.stringify({ version: 1, state: { userId: user && sample.users[user], ...state } }),
  );
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`lepta://${path}`);
  const { version } = config.expo;
  const App = createApp({ ...phoneDevice, firebase, version, clock: () => sample.now, ...services });
  render(<App />);
}
