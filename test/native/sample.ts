import { readFileSync } from 'node:fs';
import type { AnyListSpec, DocumentSpec } from '@lepta/client';

export const sample = JSON.parse(readFileSync('.cache/native-sample.json', 'utf8'));

const TESTS = {
  '==': (held, wanted) => held === wanted,
  '!=': (held, wanted) => held !== wanted,
  '<': (held, wanted) => held < wanted,
  '<=': (held, wanted) => held <= wanted,
  '>': (held, wanted) => held > wanted,
  '>=': (held, wanted) => held >= wanted,
  in: (held, wanted) => wanted.includes(held),
  'array-contains': (held, wanted) => held.includes(wanted),
};

const valueAt = (document, path: string) => path.split('.').reduce((value, key) => value?.[key], document);

const matching = ({ collection, where = [] }: AnyListSpec) =>
  (sample.documents[collection] ?? []).filter((document) =>
    where.every(([path, operator, wanted]) => TESTS[operator](valueAt(document, path), wanted)),
  );

/** Answers the client's reads from the sample, in no particular order. */
export const sampleReaders = {
  readDocument: async (_firestore, spec: DocumentSpec) =>
    matching(spec).find(({ id }) => id === spec.id) ?? null,
  readList: async (_firestore, spec: AnyListSpec) => matching(spec).slice(0, spec.limit),
  readCount: async (_firestore, spec: AnyListSpec) => matching(spec).length,
};
