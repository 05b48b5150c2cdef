import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { afterInstall } from '../../apps/mobile/src/services/installation';
import format1 from '../formats/1/phone.json';
import { startEntryOn } from './formats/frozenPhone';

test('a reinstall forgets the sign-in and the passport that the keychain kept, but not the language', async () => {
  const { secureStore } = format1.phones.unchecked;
  await startEntryOn(format1, { secureStore, asyncStorage: {} });
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();

  const { 'lepta.state': _, ...personal } = secureStore;
  expect(await Promise.all(Object.keys(personal).map((key) => getItemAsync(key)))).toEqual([null, null]);
  expect(JSON.parse(await getItemAsync('lepta.state')).state.userId).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual(['lepta.installed']);
});

test('a wipe that fails is tried at the next start, whatever was stored meanwhile, and then never again', async () => {
  await AsyncStorage.clear();
  const wipe = jest.fn(async () => {}).mockRejectedValueOnce(new Error('The keychain is locked'));
  await expect(afterInstall(wipe)).rejects.toThrow('locked');
  await AsyncStorage.setItem('lepta.data.someone', '{}');
  await afterInstall(wipe);
  await afterInstall(wipe);
  expect(wipe).toHaveBeenCalledTimes(2);
});
