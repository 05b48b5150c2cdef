import assert from 'node:assert';
import { cp, mkdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import pMap from 'p-map';
import { play } from './players';
import type { Run } from './simulate';

/** `shows` is the breach that each must end in, so that no other failure counts as catching it. */
const MUTANTS = [
  {
    name: 'a removed sale guard',
    file: 'apps/functions/src/market/purchase.ts',
    from: 'await requireSettledLoan(work, position);',
    to: '',
    shows: /was traded while|share of/,
  },
  {
    name: 'a dropped precondition',
    file: 'apps/functions/src/core/store/draft.ts',
    from: 'stored?.lastUpdateTime',
    to: '/^(wallets|loans)/.test(path) ? undefined : stored?.lastUpdateTime',
    shows: /overdrawn|oversubscribed|against the bank|withheld from|tax record|slice|told otherwise/,
  },
  {
    name: 'a changed rounding',
    file: 'packages/domain/src/money.ts',
    from: '2n * numerator + half',
    to: '2n * numerator',
    shows: /loan \w+\.unpaid/,
  },
  {
    name: 'a late charge that starts a day early',
    file: 'packages/domain/src/servicing/runningDebt.ts',
    from: 'laterDay(from, payByDay(dueDate, this.calendar))',
    to: 'laterDay(from, new Date(Date.parse(payByDay(dueDate, this.calendar)) - 864e5).toISOString().slice(0, 10))',
    shows: /loan \w+\.charge/,
  },
  {
    name: 'a split that is a kopeck off',
    file: 'packages/domain/src/market/parts.ts',
    from: 'outstanding({ lo: edge, hi }) >= principal',
    to: 'outstanding({ lo: edge, hi }) > principal',
    shows: /share of/,
  },
  {
    name: 'a tax that is rounded down',
    file: 'packages/domain/src/tax/scale.ts',
    from: 'divideHalfUp(exact, 1_000_000n)',
    to: 'Number(exact / 1_000_000n)',
    shows: /tax record \S+\.due/,
  },
];

const WORKSPACES = ['apps/functions', 'packages/domain'];
const COPIED = [
  ...WORKSPACES,
  'packages/client/src',
  'dev/driver',
  'test/simulation',
  'test/formats',
  'test/indexes',
  'firestore.indexes.json',
];
const COPIES = path.resolve('.cache/mutants');

async function writeMutant({ file, from, to }: (typeof MUTANTS)[number], copy: string) {
  await mkdir(path.join(copy, 'node_modules/@lepta'), { recursive: true });
  for (const entry of COPIED) await cp(entry, path.join(copy, entry), { recursive: true });
  for (const folder of WORKSPACES)
    await symlink(
      path.join(copy, folder),
      path.join(copy, 'node_modules/@lepta', path.basename(folder)),
      'junction',
    );

  const source = await readFile(file, 'utf8');
  assert(source.includes(from), `${file} no longer holds "${from}"`);
  await writeFile(path.join(copy, file), source.replace(from, to));
}

/** Shows that the simulation can fail: it runs on copies of the server, each with one fault written in. */
export async function catchMutants(run: Run, concurrency: number) {
  async function catchMutant(mutant: (typeof MUTANTS)[number], index: number) {
    const copy = path.join(COPIES, String(index));
    await writeMutant(mutant, copy);
    for await (const { failure } of play([run], copy)) {
      const isCaught = mutant.shows.test(failure?.cause ?? '');
      if (!isCaught) process.exitCode = 1;
      console.log(
        isCaught
          ? `Caught ${mutant.name}. ${failure.message}\n${failure.cause.slice(0, 400)}\n`
          : `Missed ${mutant.name}.\n${failure?.whole ?? ''}\n`,
      );
    }
  }
  await rm(COPIES, { recursive: true, force: true });
  await pMap(MUTANTS, catchMutant, { concurrency });
  await rm(COPIES, { recursive: true });
}
