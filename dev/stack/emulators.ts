import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { context } from 'esbuild';
import { functionsBundle } from '../../scripts/functionsBundle';
import { fromRoot } from '../../scripts/paths';
import { DEMO_PROJECT, LOOPBACK, type Ports } from './addresses';
import { startChild } from './child';
import { onStop, SetupError } from './lifetime';

export interface EmulatorOptions {
  ports: Ports;
  host: string;
  only: ('auth' | 'firestore' | 'functions')[];
  /** Where data is kept between runs. Without it each run starts empty. */
  dataFolder?: string;
  /** Reloads the functions when their source changes. */
  watch?: boolean;
}

/** Holds one stack's Firebase config, bundled functions and logs. */
export const runFolder = (ports: Ports): string => fromRoot('.dev', `run-${ports.firestore}`);

export const emulatorsLog = (ports: Ports): string => path.join(runFolder(ports), 'emulators.log');

function firebaseConfig({ ports, host }: EmulatorOptions): object {
  const internal = (port: number): object => ({ host: LOOPBACK, port });
  return {
    firestore: { rules: fromRoot('firestore.rules') },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.websocket },
      functions: { host, port: ports.functions },
      hub: internal(ports.hub),
      logging: internal(ports.logging),
      eventarc: internal(ports.eventarc),
      tasks: internal(ports.tasks),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** A home of its own keeps the CLI off the network, away from any real account, and apart from other stacks. */
async function cliEnvironment(ports: Ports): Promise<Record<string, string>> {
  const home = await mkdtemp(path.join(tmpdir(), 'lepta-'));
  onStop(() => rm(home, { recursive: true, force: true }));
  await mkdir(path.join(home, 'configstore'));
  const preferences = { motd: { fetched: Date.now() }, usage: false };
  await writeFile(path.join(home, 'configstore', 'firebase-tools.json'), JSON.stringify(preferences));
  return {
    TMPDIR: home,
    XDG_CONFIG_HOME: home,
    NO_UPDATE_NOTIFIER: '1',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    VSCODE_WEBHOOK_PORT: String(ports.editorHook),
  };
}

async function bundleFunctions({ ports, watch }: EmulatorOptions): Promise<void> {
  const options = await functionsBundle('dev/functions/main.ts', path.join(runFolder(ports), 'functions'));
  const bundler = await context({ ...options, define: { ...options.define, SMTP_PORT: String(ports.smtp) } });
  onStop(() => void bundler.dispose());
  await bundler.rebuild();
  if (watch) await bundler.watch();
}

/** Starts the emulators, and points the admin SDK in this process and its children at them. */
export async function startEmulators(options: EmulatorOptions): Promise<void> {
  const { ports, only, dataFolder } = options;
  const cwd = runFolder(ports);
  const logFile = emulatorsLog(ports);
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${ports.firestore}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  await mkdir(cwd, { recursive: true });
  await writeFile(path.join(cwd, 'firebase.json'), JSON.stringify(firebaseConfig(options), null, 2));

  const flags = ['--project', DEMO_PROJECT, '--only', only.join()];
  if (dataFolder) flags.push('--import', dataFolder, '--export-on-exit');
  if (only.includes('functions')) {
    await bundleFunctions(options);
    // One process serves every function. Without this the emulator starts one for each concurrent call.
    flags.push('--inspect-functions', String(ports.inspector));
  }

  await startChild({
    name: 'The Firebase emulators',
    command: ['firebase', 'emulators:start', ...flags],
    options: { cwd, env: await cliEnvironment(ports) },
    logFile,
    isReady(log) {
      if (log.includes('Failed to load function'))
        throw new SetupError(`The functions did not load: see ${logFile}`);
      return log.includes('All emulators ready');
    },
  });
}
