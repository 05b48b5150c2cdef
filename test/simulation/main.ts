import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { Coverage } from './coverage';
import { catchMutants } from './mutants';
import { play } from './players';

const { values } = parseArgs({
  options: {
    seed: { type: 'string' },
    seeds: { type: 'string' },
    steps: { type: 'string' },
    processes: { type: 'string' },
    mutants: { type: 'boolean' },
  },
});
const whole = (otherwise: number, least = 0) => z.coerce.number().int().min(least).default(otherwise);
const {
  seed: first,
  seeds,
  steps,
  processes,
} = z
  .object({
    seed: whole(1),
    seeds: whole(1, 1),
    steps: whole(5000),
    processes: whole(availableParallelism(), 1),
  })
  .parse(values);

const runOf = (seed: number) => ({ seed, steps, migrated: seed % 4 === 0, auditsNightly: seed % 10 === 0 });

async function playSeeds() {
  const runs = Array.from({ length: seeds }, (_, index) => runOf(first + index)).values();
  const coverage = new Coverage();
  const total = { steps: 0, rows: 0 };

  async function playSome() {
    for await (const { run, played, failure, counts } of play(runs)) {
      coverage.add(counts);
      if (failure) {
        console.error(failure.whole);
        process.exitCode = 1;
        continue;
      }
      total.steps += played.steps;
      total.rows += played.rows;
      console.log(
        `Seed ${run.seed}${run.migrated ? ', from format 1' : ''}: no breach in ${played.steps} steps and ${played.rows} ledger rows, through ${played.lastDay}`,
      );
    }
  }
  await Promise.all(Array.from({ length: Math.min(processes, seeds) }, playSome));
  console.log(`\n${coverage.report()}`);
  console.log(
    `\n${total.steps} steps and ${total.rows} ledger rows passed in ${Math.round(process.uptime())} s`,
  );
}

await (values.mutants ? catchMutants(runOf(first), processes) : playSeeds());
