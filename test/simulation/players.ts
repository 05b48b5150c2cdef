import { execaNode } from 'execa';
import type { Counts } from './coverage';
import type { Run, simulate } from './simulate';

export interface Outcome {
  played?: Awaited<ReturnType<typeof simulate>>;
  failure?: { message: string; cause?: string; whole: string };
  counts?: Counts;
}

/** Plays runs in one new process, from the code in `cwd`. Several processes may share one iterator. */
export async function* play(runs: Iterable<Run>, cwd = '.'): AsyncGenerator<Outcome & { run: Run }> {
  const player = execaNode('test/simulation/player.ts', {
    cwd,
    nodeOptions: [...process.execArgv, '--max-semi-space-size=64'],
    stdio: 'inherit',
  });
  for (const run of runs) {
    await player.sendMessage({ ...run });
    yield { run, ...((await player.getOneMessage()) as Outcome) };
  }
  player.disconnect();
  await player;
}
