import assert from 'node:assert';
import { parseArgs } from 'node:util';
import fc from 'fast-check';
import { z } from 'zod';
import { TARGETS, type Target } from './targets';
import { mutantsOf, stretch } from './texts';

const { values } = parseArgs({ options: { seed: { type: 'string' }, runs: { type: 'string' } } });
const whole = (otherwise: number) => z.coerce.number().int().min(1).default(otherwise);
const { seed, runs } = z.object({ seed: whole(1), runs: whole(5000) }).parse(values);

const MEGABYTE = 1e6;
/** One input in so many is stretched to its target's longest, and measured. */
const STRETCH_EVERY = 50;

/** What an input of so many characters may cost. The fixed parts cover the compiler and fresh garbage. */
const budgetFor = (length: number) => ({ ms: 100 + length / 1000, bytes: 16 * MEGABYTE + 16 * length });

function memoryInUse() {
  const { heapUsed, external } = process.memoryUsage();
  return heapUsed + external;
}

/** In processor time, which a busy machine changes least. */
function costOf(call: () => unknown) {
  globalThis.gc();
  const [bytesBefore, started] = [memoryInUse(), process.cpuUsage()];
  call();
  const { user, system } = process.cpuUsage(started);
  return { ms: (user + system) / 1000, bytes: memoryInUse() - bytesBefore };
}

function fuzz({ sample, longest, prepare }: Target) {
  let accepted = 0;
  fc.assert(
    fc.property(mutantsOf(sample), fc.constantFrom(0, 1, 50, 1000), (mutant, length) => {
      if (prepare(stretch(mutant, length))()) accepted++;
    }),
    { seed, numRuns: runs },
  );

  const worst = { ms: 0, bytes: 0 };
  fc.assert(
    fc.property(mutantsOf(sample), (mutant) => {
      const { ms, bytes } = costOf(prepare(stretch(mutant, longest)));
      const budget = budgetFor(longest);
      assert(ms <= budget.ms && bytes <= budget.bytes, `It took ${ms} ms and ${bytes} bytes`);
      worst.ms = Math.max(worst.ms, ms);
      worst.bytes = Math.max(worst.bytes, bytes);
    }),
    { seed, numRuns: Math.ceil(runs / STRETCH_EVERY), endOnFailure: true },
  );
  const cost = `${worst.ms.toFixed(1)} ms and ${(worst.bytes / MEGABYTE).toFixed(1)} MB`;
  return `${accepted} of ${runs} accepted; ${longest} characters took at most ${cost}`;
}

for (const target of TARGETS) {
  try {
    console.log(`${target.name}: ${fuzz(target)}`);
  } catch (error) {
    console.error(`${target.name}:`, error);
    process.exitCode = 1;
  }
}
