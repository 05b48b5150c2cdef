import { parseArgs } from 'node:util';
import { z } from 'zod';
import { openDatabase } from '../../dev/driver/emulator';
import { Coverage } from './coverage';
import { catchMutants } from './mutants';
import { simulate } from './simulate';

const { values } = parseArgs({
  options: {
    seed: { type: 'string' },
    seeds: { type: 'string' },
    steps: { type: 'string' },
    mutants: { type: 'boolean' },
  },
});
const whole = (otherwise: number) => z.coerce.number().int().min(0).default(otherwise);
const {
  seed: first,
  seeds,
  steps,
} = z.object({ seed: whole(1), seeds: whole(1), steps: whole(5000) }).parse(values);

async function playSeeds() {
  const coverage = new Coverage();
  for (let seed = first; seed < first + seeds; seed++) {
    const database = openDatabase();
    try {
      const run = await simulate(database.connection, seed, steps, coverage);
      console.log(
        `Seed ${seed}: no breach in ${run.steps} steps and ${run.rows} ledger rows, through ${run.lastDay}`,
      );
    } catch (error) {
      console.error(error);
      process.exitCode = 1;
    }
    await database.clear();
    await database.close();
  }
  console.log(`\n${coverage.report()}`);
}

await (values.mutants ? catchMutants(['--seed', `${first}`, '--steps', `${steps}`]) : playSeeds());
