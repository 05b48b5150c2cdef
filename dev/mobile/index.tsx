import '@expo/metro-runtime';
import { connectFirebase } from '@lepta/client';
import config from '@lepta/mobile/app.json';
import { createApp } from '@lepta/mobile/src/createApp';
import type * as Phone from '@lepta/mobile/src/services/phone';
import type { Device } from '@lepta/mobile/src/services/services';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence, type Persistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { joinLocalStack } from '../stack/client';
import { browserDevice } from './browserDevice';

function chooseDevice(): [Device, Persistence] {
  if (Platform.OS === 'web') return [browserDevice, browserLocalPersistence];
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- native modules must not load in a browser
  const phone: typeof Phone = require('@lepta/mobile/src/services/phone');
  return [phone.phoneDevice, phone.phoneAuthPersistence()];
}

const stack = joinLocalStack('app');
const [device, persistence] = chooseDevice();
const firebase = connectFirebase(stack.firebaseOptions, persistence);
stack.connectEmulators(firebase);

registerRootComponent(
  createApp({
    ...device,
    firebase,
    clock: stack.clock,
    version: config.expo.version,
    storeUrl: stack.consoleUrl,
  }),
);
