import { expect, jest, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { loans, people } from '../../formats/1/firestore.json';
import format1 from '../../formats/1/phone.json';
import { openLink, startOnFrozenPhone } from './frozenPhone';

jest.mock('expo-local-authentication', () => {
  const { SecurityLevel } = jest.requireActual('expo-local-authentication');
  return {
    SecurityLevel,
    getEnrolledLevelAsync: async () => SecurityLevel.SECRET,
    authenticateAsync: jest.fn(async () => ({ success: true })),
  };
});

test('format 1: a borrower keeps the lock, the schedule and the draft', async () => {
  expect(await startOnFrozenPhone(format1, 'borrower')).toBe(people.borrower.id);
  expect(authenticateAsync).toHaveBeenCalledTimes(1);

  await openLink('schedule');
  expect(await screen.findAllByTestId(/^installment-/)).toHaveLength(12);
  expect(screen.getByTestId('installment-3')).toHaveTextContent(/30\sмар.*2\s217,49.*Осталось 1\s217,49/);

  // Two installments of 2,217.49 ₽, and 1,000 ₽ that waits.
  await userEvent.press(screen.getByText('Внесённые платежи'));
  expect(await screen.findByTestId('received')).toHaveTextContent(/5\s434,98/);

  await openLink(`payout-account/${loans.payoutFailed}`);
  expect(await screen.findByDisplayValue('40702810100000000007')).toBeOnTheScreen();
});
