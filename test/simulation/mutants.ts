import assert from 'node:assert';
import { cp, mkdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';

const MUTANTS = [
  {
    name: 'a removed sale guard',
    file: 'apps/functions/src/market/purchase.ts',
    from: 'await requireSettledLoan(work, position);',
    to: '',
  },
  {
    name: 'a dropped precondition',
    file: 'apps/functions/src/core/store/draft.ts',
    from: 'stored?.lastUpdateTime',
    to: '/^(wallets|loans)/.test(path) ? undefined : stored?.lastUpdateTime',
  },
  {
    name: 'a changed rounding',
    file: 'packages/domain/src/money.ts',
    from: '2n * numerator + half',
    to: '2n * numerator',
  },
];

const WORKSPACES = ['apps/functions', 'packages/domain'];
const COPY = path.resolve('.cache/mutant');

/** Shows that the simulation can fail: it runs on copies of the server, each with one fault written in. */
export async function catchMutants(options: string[]) {
  for (const { name, file, from, to } of MUTANTS) {
    await rm(COPY, { recursive: true, force: true });
    await mkdir(path.join(COPY, 'node_modules/@lepta'), { recursive: true });
    for (const entry of [...WORKSPACES, 'dev/driver', 'test/simulation', 'firestore.indexes.json'])
      await cp(entry, path.join(COPY, entry), { recursive: true });
    for (const folder of WORKSPACES)
      await symlink(
        path.join(COPY, folder),
        path.join(COPY, 'node_modules/@lepta', path.basename(folder)),
        'junction',
      );

    const source = await readFile(file, 'utf8');
    assert(source.includes(from), `${file} no longer holds "${from}"`);
    await writeFile(path.join(COPY, file), source.replace(from, to));

    const { stderr } = await execa('node', ['--import', 'tsx', 'test/simulation/main.ts', ...options], {
      cwd: COPY,
      reject: false,
    });
    const [breach] = /Breach with seed \d.*/.exec(stderr) ?? [];
    console.log(
      breach
        ? `Caught ${name}. ${breach}\n${stderr.split('[cause]: ')[1].slice(0, 400)}\n`
        : `Missed ${name}.\n${stderr}`,
    );
    if (!breach) process.exitCode = 1;
  }
  await rm(COPY, { recursive: true });
}
