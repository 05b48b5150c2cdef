import assert from 'node:assert';
import { inspect } from 'node:util';
import { getEachMessage, sendMessage } from 'execa';
import { openDatabase } from '../../dev/driver/emulator';
import { watchIndexes } from '../indexes/serverQueries';
import { Coverage } from './coverage';
import type { Outcome } from './players';
import { simulate, type Run } from './simulate';

// A process that plays each run that it is sent, on a database of its own.
for await (const run of getEachMessage()) {
  const database = openDatabase();
  const { connection, missing } = watchIndexes(database.connection);
  const coverage = new Coverage();
  const outcome: Outcome = {};
  try {
    outcome.played = await simulate(connection, run as Run, coverage);
    assert.deepEqual([...missing], [], `firestore.indexes.json lacks ${[...missing].join('; ')}`);
  } catch (error) {
    outcome.failure = {
      message: error.message,
      cause: error.cause?.message,
      whole: inspect(error, { depth: 6 }),
    };
  }
  await database.clear();
  await database.close();
  await sendMessage({ ...outcome, counts: coverage.counts() });
}
