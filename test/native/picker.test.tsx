import { expect, jest, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { phoneDevice } from '../../apps/mobile/src/services/phone';

const mockDeleted = [];

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  function Entry(...path) {
    return {
      exists: true,
      size: 3,
      base64: async () => 'MUND',
      delete: () => mockDeleted.push(path.join('/')),
    };
  }
  return { Paths: { cache: 'cache' }, Directory: Entry, File: Entry };
});

test('the picker counts as a system screen, and its copies are deleted', async () => {
  const assets = [{ name: 'kl_to_1c.txt', uri: 'cache/DocumentPicker/1.txt' }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ assets }).mockResolvedValueOnce({ assets: null });

  const picking = phoneDevice.files.pick();
  expect(phoneDevice.isBehindSystemScreen()).toBe(Platform.OS === 'android');
  const [file] = await picking;
  expect([file.name, file.size, await file.base64()]).toEqual(['kl_to_1c.txt', 3, 'MUND']);
  expect(await phoneDevice.files.pick()).toEqual([]);

  file.release();
  phoneDevice.files.clear();
  expect(mockDeleted).toEqual([assets[0].uri, 'cache/shared', 'cache/DocumentPicker']);
});
