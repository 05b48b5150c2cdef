import { devConsole } from '../../dev/console/server';
import { LOOPBACK } from '../../dev/stack/addresses';
import { exitWith, fail, serve, stopAll } from '../../dev/stack/lifetime';
import { portsFor } from '../../dev/stack/prerequisites';
import { startStack, awaitFunctions } from '../../dev/stack/stack';
import { serveExport, WEB_APPS } from '../../dev/stack/webApps';

async function start() {
  const ports = portsFor('browser');
  const { connection } = await startStack({ ports, host: LOOPBACK });
  await serve(devConsole(connection), ports.console, LOOPBACK);
  await Promise.all([awaitFunctions(ports), ...WEB_APPS.map((app) => serveExport(app, ports))]);
}

export default async function globalSetup() {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exitWith(130));
  await start().catch(fail);
  return stopAll;
}
