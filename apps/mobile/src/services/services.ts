import type { FirebaseConnection } from '@lepta/client';
import type { Day, Instant } from '@lepta/domain';
import type { ThemeChoice } from '@lepta/ui';
import type { ComponentType } from 'react';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** It is mounted while open. */
export interface DatePickerProps {
  title: string;
  initial: Day;
  latest: Day;
  onPick(day: Day): void;
  onDismiss(): void;
}

interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface PickedFile {
  name: string;
  /** In bytes. */
  size: number;
  base64: () => Promise<string>;
  /** Deletes the app's copy. The user's own file stays. */
  release(): void;
}

/** What the app asks of the device that it runs on. */
export interface Device {
  secureStorage: SecureStorage;
  /** Runs `task` at the first start after the app is installed, and not after an update. */
  afterInstall(task: () => Promise<void>): Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
  /** A fingerprint, a face or the device's passcode. */
  biometrics: { isSetUp(): Promise<boolean>; confirm(prompt: string): Promise<boolean> };
  /** `pick` gives no files when it is cancelled. `clear` deletes the copies that either left on the device. */
  files: { share(file: SharedFile): Promise<void>; pick(): Promise<PickedFile[]>; clear(): void };
  /** Whether the app has put a screen of the system's in front of itself, such as the share sheet. */
  isBehindSystemScreen(): boolean;
  /** Keeps the app's content out of Android's Recents, until the returned function is called. */
  hideFromRecents(): () => void;
  copyText(text: string): void;
  vibrate(outcome: 'success' | 'error'): void;
  /** For what the system draws: the keyboard, the date picker and its other dialogs. */
  setNativeTheme(theme: ThemeChoice): void;
}

/** Everything outside the app. The entry point hands it in. */
export interface Services extends Device {
  firebase: FirebaseConnection;
  clock(): Instant;
  version: string;
  /** The app's page in this phone's store, if it has one. */
  storeUrl?: string;
}
