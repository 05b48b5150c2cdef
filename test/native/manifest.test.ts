import { cp, readFile, rm } from 'node:fs/promises';
import { execa } from 'execa';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { expoIn } from '../../scripts/expo';
import { fromRoot } from '../../scripts/paths';

// Prebuild edits the project that it runs in, so it gets a copy.
const COPY = '.cache/prebuild';
const read = (file: string) => readFile(fromRoot(COPY, file), 'utf8');

beforeAll(async () => {
  for (const part of ['app.json', 'package.json', 'assets'])
    await cp(fromRoot('apps/mobile', part), fromRoot(COPY, part), { recursive: true });
  await execa('expo', ['prebuild', '--no-install'], expoIn(COPY));
});
afterAll(() => rm(fromRoot(COPY), { recursive: true }));

test('Android asks only for the network, biometrics and vibration, and makes no backup', async () => {
  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  const asked = [
    ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g),
  ];
  expect(asked.map(([, name]) => name).sort()).toEqual([
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:scheme="lepta"');
});

test('hiding from Recents brings no right to read photos, and keeps the one that its module needs to start', async () => {
  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toMatch(/READ_MEDIA_IMAGES"[^>]*"remove"/);
  expect(manifest).not.toMatch(/DETECT_SCREEN_CAPTURE"[^>]*"remove"/);
});

test('iOS starts the app from a scene, as iOS 27 requires', async () => {
  expect(await read('ios/Lepta/Info.plist')).toContain('<string>EXExpoAppSceneDelegate</string>');
  const delegate = await read('ios/Lepta/AppDelegate.swift');
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('UIWindow(frame:');
});

test('iOS asks only for Face ID', async () => {
  const plist = await read('ios/Lepta/Info.plist');
  expect(plist.match(/NS\w+UsageDescription/g)).toEqual(['NSFaceIDUsageDescription']);
  expect(plist).toContain('<string>lepta</string>');
});
