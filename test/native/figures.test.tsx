import { afterEach, expect, test } from '@jest/globals';
import { addDays, BUILT_IN_CALENDAR, reviseLoan, rubles, startOfMoscowDay } from '@lepta/domain';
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

async function openScheduleAfter(payment, today) {
  const journal = documents.loanJournals.find(({ id }) => id === issued.id);
  const before = { loan: issued, journal, schedules: documents.schedules, calendar: BUILT_IN_CALENDAR };
  const events = [...journal.events, { kind: 'payment', ...payment }];
  const { records } = reviseLoan(before, { events }, payment.date);
  sample.documents = { ...documents, loans: [records.loan], loanJournals: [records.journal] };
  await launch('borrower', 'schedule', {}, { clock: () => startOfMoscowDay(today) });
  await screen.findByText('Оплаченные');
}

test('a borrower who has repaid a default is shown nothing to pay, and nothing written off', async () => {
  const date = afterDue(100);
  await openScheduleAfter({ amount: rubles(20_000), date }, date);
  expect(screen.getByText('Эти платежи вошли в общий долг, и он погашен')).toBeOnTheScreen();
  expect(screen.queryByText(/Платежи по графику|Списан/)).toBeNull();
});

test.each([
  [rubles(100), 1],
  [rubles(2000), 0],
])(
  'with %i kopecks sent ahead and no sweep since, the day after the pay-by day has %i warnings of default',
  async (amount, warnings) => {
    const date = afterDue(-5);
    await openScheduleAfter({ amount, date }, addDays(issued.servicing.payBy, 1));
    expect(screen.queryAllByText(/наступит дефолт/)).toHaveLength(warnings);
  },
);
