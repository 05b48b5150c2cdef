import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { people } from '../../formats/1/firestore.json';
import format1 from '../../formats/1/phone.json';
import { openLink, startOnFrozenPhone } from './frozenPhone';

test('format 1: a new client keeps a half-typed identity check', async () => {
  expect(await startOnFrozenPhone(format1, 'unchecked')).toBe(people.unchecked.id);

  await openLink('identity');
  expect(await screen.findByDisplayValue('Наброскова Ева Ильинична')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('4500 123456')).toBeOnTheScreen();
});
