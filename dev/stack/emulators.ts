import { mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context } from 'esbuild';
import { functionsBundle } from '../../scripts/functionsBundle';
import { fromRoot } from '../../scripts/paths';
import { DEMO_PROJECT, LOOPBACK, type Ports } from './addresses';
import { startChild } from './child';
import { shortPathFor } from './claim';
import { onStop, SetupError } from './lifetime';
import { adoptExport, dataFlags } from './savedData';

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

const cliHome = (ports: Ports): string => shortPathFor(runFolder(ports));

/** The CLI watches no file below a folder such as `.dev`, so it is given the functions through this link. */
const functionsLink = (ports: Ports): string => path.join(cliHome(ports), 'functions');

function firebaseConfig({ ports, host }: EmulatorOptions): object {
  const internal = (port: number): object => ({ host: LOOPBACK, port });
  return {
    firestore: { rules: fromRoot('firestore.rules') },
    functions: { source: path.relative(runFolder(ports), functionsLink(ports)) },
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
  const home = cliHome(ports);
  const removeHome = (): Promise<void> => rm(home, { recursive: true, force: true });
  await removeHome();
  await mkdir(home, { mode: 0o700 });
  onStop(removeHome);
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
  const folder = path.join(runFolder(ports), 'functions');
  const options = await functionsBundle('dev/functions/main.ts', folder);
  await symlink(folder, functionsLink(ports));
  await symlink(fromRoot('node_modules'), path.join(cliHome(ports), 'node_modules'));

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

  const env = await cliEnvironment(ports);
  const flags = ['--project', DEMO_PROJECT, '--only', only.join()];
  if (dataFolder) {
    await adoptExport(dataFolder);
    onStop(() => adoptExport(dataFolder));
    flags.push(...dataFlags(dataFolder));
  }
  if (only.includes('functions')) {
    await bundleFunctions(options);
    // One process serves every function. Without this the emulator starts one for each concurrent call.
    flags.push('--inspect-functions', String(ports.inspector));
  }

  await startChild({
    name: 'The Firebase emulators',
    command: ['firebase', 'emulators:start', ...flags],
    options: { cwd, env },
    logFile,
    isReady(log) {
      if (log.includes('Failed to load function'))
        throw new SetupError(`The functions did not load: see ${logFile}`);
      return log.includes('All emulators ready');
    },
  });
}
