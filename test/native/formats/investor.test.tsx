import { expect, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { loans, people } from '../../formats/1/firestore.json';
import format1 from '../../formats/1/phone.json';
import { openLink, startOnFrozenPhone } from './frozenPhone';

test('format 1: an investor keeps the balance, positions, language, unsettled request and draft', async () => {
  expect(await startOnFrozenPhone(format1, 'investor')).toBe(people.investor.id);
  expect(await screen.findByTestId('wallet-available')).toHaveTextContent(/120\s443\.83/);
  // The phone itself is set to Russian.
  expect(screen.getByTestId('offline-banner')).toHaveTextContent(/You are offline/);
  expect(screen.getByTestId('lost-answer')).toHaveTextContent(/Checking what happened/);

  expect(screen.getByTestId('actual-return')).toHaveTextContent(/Actual return—/);
  await openLink('returns');
  expect(await screen.findByText('Your return has not been loaded yet')).toBeOnTheScreen();

  await openLink('statistics');
  expect(await screen.findByText('The details are being calculated')).toBeOnTheScreen();
  expect(screen.getByTestId('stats-default-rate')).toHaveTextContent('36.4%');
  expect(screen.getByTestId('stats-overdue')).toHaveTextContent('overdue —');
  expect(screen.getByTestId('risk-note')).toHaveTextContent(/The default rate may grow/);

  await openLink('portfolio');
  await userEvent.press(await screen.findByRole('radio', { name: 'Positions' }));
  expect(await screen.findAllByTestId('holding-row')).toHaveLength(3);
  expect(screen.getByText(/8\s460\.90/)).toBeOnTheScreen();

  await openLink(`positions/${people.investor.id}_${loans.recovering}`);
  expect(await screen.findByText('Иск к поручителю принят судом.')).toBeOnTheScreen();

  await openLink('loans');
  expect(await screen.findByTestId('loan-card')).toBeOnTheScreen();
  await openLink('market');
  expect((await screen.findAllByTestId('offer-card'))[0]).toBeOnTheScreen();

  await openLink('history');
  expect(await screen.findByText(/1\s500/)).toBeOnTheScreen();

  await openLink('bank-account');
  expect(await screen.findByDisplayValue('408178101')).toBeOnTheScreen();
});
