import { devConsole } from '../../dev/console/server';
import { LOOPBACK } from '../../dev/stack/addresses';
import { exitOnSignals, fail, serve, stopAll } from '../../dev/stack/lifetime';
import { portsFor } from '../../dev/stack/ports';
import { startStack, awaitFunctions } from '../../dev/stack/stack';
import { serveExport, WEB_APPS } from '../../dev/stack/webApps';

async function start() {
  const ports = portsFor('browser');
  const { connection } = await startStack({ ports, host: LOOPBACK });
  await serve(devConsole(connection), ports.console, LOOPBACK);
  await Promise.all([awaitFunctions(ports), ...WEB_APPS.map((app) => serveExport(app, ports))]);
}

export default async function globalSetup() {
  exitOnSignals();
  await start().catch(fail);
  return stopAll;
}
