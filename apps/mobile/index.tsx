import { connectFirebase, firebaseSettings } from '@lepta/client';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import config from './app.json';
import { createApp } from './src/createApp';
import { phoneAuthPersistence, phoneDevice } from './src/services/phone';

registerRootComponent(
  createApp({
    ...phoneDevice,
    firebase: connectFirebase(firebaseSettings(), phoneAuthPersistence()),
    clock: Date.now,
    version: config.expo.version,
    storeUrl: Platform.select({
      ios: process.env.EXPO_PUBLIC_IOS_STORE_URL,
      android: process.env.EXPO_PUBLIC_ANDROID_STORE_URL,
    }),
  }),
);
