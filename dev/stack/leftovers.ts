import { appendFile, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';
import { fromRoot } from '../../scripts/paths';

export const KEEPER = fromRoot('dev/stack/keeper.ts');

interface Process {
  pid: number;
  parent: number;
  group: number;
  startedAt: string;
  command: string;
}

const PS_ROW = /^\s*(\d+)\s+(\d+)\s+(\d+)\s+(\S+)\s+(.{24})\s+(.*)$/;

/** A zombie (Z) still holds its ports while it has other threads (l), as a dying Java does. */
const hasEnded = (state: string): boolean => state.startsWith('Z') && !state.includes('l');

async function livingProcesses(): Promise<Process[]> {
  const columns = ['pid', 'ppid', 'pgid', 'stat', 'lstart', 'args'].flatMap((name) => ['-o', `${name}=`]);
  const { stdout } = await execa('ps', ['-xww', ...columns], {
    env: { LC_ALL: 'C', TZ: 'UTC' },
    lines: true,
  });
  return stdout.flatMap((row) => {
    const [, pid, parent, group, state, startedAt = '', command = ''] = PS_ROW.exec(row) ?? [];
    if (!state || hasEnded(state)) return [];
    return { pid: Number(pid), parent: Number(parent), group: Number(group), startedAt, command };
  });
}

const recordIn = (folder: string): string => path.join(folder, 'processes');

const readRecord = async (folder: string): Promise<string[]> =>
  (await readFile(recordIn(folder), 'utf8').catch(() => '')).split('\n');

/** The start time tells a process from a later one with its pid, and the folder from one of a copied checkout. */
const identityOf = ({ pid, group, startedAt }: Process, folder: string): string =>
  JSON.stringify({ pid, group, startedAt, folder });

function withDescendants(root: Process, all: Process[]): Process[] {
  const children = all.filter(({ parent }) => parent === root.pid);
  return [root, ...children.flatMap((child) => withDescendants(child, all))];
}

/** Notes a keeper and all that it has started as belonging to the stack in `folder`. */
export async function recordProcesses(folder: string, keeperPid: number | undefined): Promise<void> {
  const all = await livingProcesses();
  const keeper = all.find(({ pid, parent }) => pid === keeperPid && parent === process.pid);
  if (!keeper) return;
  const known = await readRecord(folder);
  for (const each of withDescendants(keeper, all)) {
    const identity = identityOf(each, folder);
    if (!known.includes(identity)) await appendFile(recordIn(folder), `${identity}\n`);
  }
}

function endGroup({ group }: Process): void {
  try {
    process.kill(-group, 'SIGKILL');
  } catch {
    // It has ended since it was listed.
  }
}

/**
 * Lets the recorded keepers finish stopping their servers, then ends whatever has lost its keeper.
 * Only the process that has claimed `folder` may call this.
 */
export async function endLeftovers(folder: string): Promise<void> {
  const known = await readRecord(folder);
  const findLeft = async (): Promise<Process[]> =>
    (await livingProcesses()).filter((each) => known.includes(identityOf(each, folder)));

  for (let left = await findLeft(); left.length > 0; left = await findLeft()) {
    if (!left.some(({ command }) => command.includes(KEEPER))) left.forEach(endGroup);
    await sleep(300);
  }
  await rm(recordIn(folder), { force: true });
}
