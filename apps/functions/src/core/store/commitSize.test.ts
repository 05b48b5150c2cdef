import { expect, test } from 'vitest';
import { writeBytes } from './commitSize';
import { Work } from './work';

const created = (path, data) => writeBytes({ kind: 'create', path, data }, null);

test('a document counts its name, its fields in UTF-8 and 32 bytes', () => {
  const name = 9 + 2 + 16;
  expect(created('requests/a', { text: 'да', done: true, at: new Date(0), list: [1, { n: null }] })).toBe(
    name + (5 + 5) + (5 + 1) + (3 + 8) + (5 + 8 + 2 + 1) + 32,
  );
});

test('an indexed field counts an entry in each of its indexes', () => {
  const name = 5 + 2 + 16;
  const document = name + (10 + 8) + 32;
  const single = name + 10 + 8 + 32;
  const withUnseenStatus = name + 64 + 8 + 32;
  expect(created('jobs/a', { touchedAt: 1 })).toBe(document + 2 * single + withUnseenStatus);
});

const part = (id) => ({ id, lines: ['я'.repeat(45_000)] });
const snapshotOf = (id) => ({ id, ref: { parent: { id: 'statementParts' } }, data: () => part(id) });

function deleteRead(work, id) {
  work.adopt([snapshotOf(id)]);
  work.delete('statementParts', id);
}

test.each([
  ['new documents of 90 KB', 116, (work, id) => work.create('statementParts', part(id))],
  ['deletes of such documents', 116, deleteRead],
  ['deletes of unread documents', 10, (work, id) => work.delete('statementParts', id)],
])('of %s, a commit takes %i', (_, most, draft) => {
  const work = new Work(null, 0);
  for (let index = 0; index < most; index++) draft(work, `part${index}`);
  expect(work.writes()).toHaveLength(most);
  draft(work, 'last');
  expect(() => work.writes()).toThrow('too large for Firestore');
});
