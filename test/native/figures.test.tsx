import { afterEach, expect, test } from '@jest/globals';
import { addDays, applyPayment, installmentStatus, rubles, startOfMoscowDay } from '@lepta/domain';
import { screen } from '@testing-library/react-native';
import { launch } from './launch';
import { sample, sampleReaders } from './sample';

const { ids, documents } = sample;
const { readDocument } = sampleReaders;

afterEach(() => {
  sample.documents = documents;
  sampleReaders.readDocument = readDocument;
});

test('a sale’s proceeds are not shown while the fee is unknown', async () => {
  sample.documents = {
    ...documents,
    positions: documents.positions.map((each) => ({ ...each, offer: null })),
  };
  sampleReaders.readDocument = (firestore, spec) =>
    spec.collection === 'settings' ? new Promise(() => {}) : readDocument(firestore, spec);
  await launch('investor', `sell/${ids.position}`);
  await screen.findByLabelText('Цена, % от остатка долга');
  expect(screen.getByTestId('state-loading')).toBeOnTheScreen();
  expect(screen.queryByTestId('sale-proceeds')).toBeNull();
});

const issued = documents.loans.find(({ id }) => id === ids.issued);
const afterDue = (days: number) => addDays(issued.nextDueDate, days);

async function openSchedule(loan, today) {
  const repayments = documents.repayments.map((each) => ({
    ...each,
    status: installmentStatus(loan, each.number),
  }));
  sample.documents = { ...documents, loans: [loan], repayments };
  await launch('borrower', 'schedule', {}, { clock: () => startOfMoscowDay(today) });
  await screen.findByText('Оплаченные');
}

test('a borrower who has repaid a default is shown nothing to pay, and nothing written off', async () => {
  const date = afterDue(100);
  await openSchedule(applyPayment(issued, { amount: rubles(20_000), date }, date).loan, date);
  expect(screen.getByText('Эти платежи вошли в общий долг, и он погашен')).toBeOnTheScreen();
  expect(screen.queryByText(/Платежи по графику|Списан/)).toBeNull();
});

test.each([
  [rubles(100), 1],
  [rubles(2000), 0],
])(
  'with %i kopecks sent ahead and no sweep since, the day after has %i warnings of default',
  async (amount, warnings) => {
    const date = afterDue(-5);
    await openSchedule(applyPayment(issued, { amount, date }, date).loan, afterDue(1));
    expect(screen.queryAllByText(/наступит дефолт/)).toHaveLength(warnings);
  },
);
