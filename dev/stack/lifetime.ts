import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

/** A problem that the developer can mend, told in one line with no stack trace. */
export class SetupError extends Error {}

const cleanups: (() => unknown)[] = [];
let stopping: Promise<void> | undefined;

export const onStop = (cleanup: () => unknown): void => void cleanups.push(cleanup);

export const isStopping = (): boolean => stopping !== undefined;

/** Stops all that this process has started, latest first. */
export function stopAll(): Promise<void> {
  stopping ??= Promise.resolve().then(async () => {
    while (cleanups.length > 0) await Promise.resolve().then(cleanups.pop()).catch(console.error);
  });
  return stopping;
}

async function exitWith(code: number): Promise<never> {
  await stopAll();
  process.exit(code);
}

export function fail(error: unknown): Promise<never> {
  if (!isStopping()) console.error(error instanceof SetupError ? error.message : error);
  return exitWith(1);
}

export function exitOnSignals(): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exitWith(130));
}

/** An npm that is killed outright passes no signal on. Its script only gets another parent. */
export function exitWithParent(): void {
  const parent = process.ppid;
  setInterval(() => {
    if (process.ppid !== parent) void exitWith(130);
  }, 200);
}

/** Runs a script so that, however it ends, it leaves no process behind. */
export async function runScript(main: () => Promise<number | void>): Promise<never> {
  exitOnSignals();
  process.on('uncaughtException', fail);
  return main().then((code) => exitWith(code ?? 0), fail);
}

export async function serve(listener: RequestListener, port: number, host: string): Promise<void> {
  const server = createServer(listener).listen(port, host);
  await once(server, 'listening');
  onStop(() => server.close().closeAllConnections());
}
