import { connectFirebase, firebaseSettings } from '@lepta/client';
import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { phoneAuthPersistence, phoneDevice } from './src/services/phone';

registerRootComponent(
  createApp({
    ...phoneDevice,
    firebase: connectFirebase(firebaseSettings(), phoneAuthPersistence()),
    clock: Date.now,
  }),
);
