import { afterEach, expect, test } from '@jest/globals';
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
