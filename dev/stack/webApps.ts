import path from 'node:path';
import { execa } from 'execa';
import express from 'express';
import { expoIn } from '../../scripts/expo';
import { fromRoot } from '../../scripts/paths';
import { LOOPBACK, urlOf, type Ports, type WebApp } from './addresses';
import { startChild } from './child';
import { runFolder } from './emulators';
import { serve } from './lifetime';
import { keepUpToDate } from './upToDate';

export const WEB_APPS: WebApp[] = ['app', 'backoffice'];

/** An empty page beside a static build, from which a test can reach the app's storage. */
export const BLANK_PATH = '/blank';

const FOLDER = { app: 'mobile', backoffice: 'backoffice' };

/** Serves an app's dev entry through Metro, with fast refresh. */
export function startMetro(app: WebApp, ports: Ports, lan: boolean): Promise<void> {
  return startChild({
    name: `The bundler of dev/${FOLDER[app]}`,
    command: ['expo', 'start', lan ? '--lan' : '--localhost', '--port', String(ports[app])],
    // Metro listens on "localhost", which has to mean the same address as for the rest of the stack.
    options: expoIn(`dev/${FOLDER[app]}`, { NODE_OPTIONS: '--dns-result-order=ipv4first' }),
    logFile: path.join(runFolder(ports), `${app}.log`),
    isReady: () =>
      fetch(`${urlOf(ports[app])}/status`).then(
        ({ ok }) => ok,
        () => false,
      ),
  });
}

/** Asks Metro for the page's bundle, so that it is built before anyone opens the page. */
export async function prebundle(app: WebApp, ports: Ports): Promise<void> {
  const origin = urlOf(ports[app]);
  const page = await (await fetch(origin, { headers: { accept: 'text/html' } })).text();
  const [, bundle = ''] = /<script src="([^"]+)"/.exec(page) ?? [];
  await (await fetch(origin + bundle)).arrayBuffer();
}

const exportFolder = (app: WebApp): string => fromRoot('dev', FOLDER[app], 'dist');

/** Makes a static build of an app's dev entry, unless the last one is of the same source. */
export function exportApp(app: WebApp): Promise<void> {
  const workspace = `dev/${FOLDER[app]}`;
  return keepUpToDate(exportFolder(app), [workspace, `apps/${FOLDER[app]}`, 'packages', 'dev/stack'], () =>
    execa('expo', ['export', '--platform', 'web', '--no-minify'], expoIn(workspace)),
  );
}

export function serveExport(app: WebApp, ports: Ports): Promise<void> {
  const root = exportFolder(app);
  const site = express()
    .get(BLANK_PATH, (_request, response) => response.send('<!doctype html>'))
    // But for the page itself, a file's name holds a hash of its content.
    .use(express.static(root, { dotfiles: 'allow', index: false, immutable: true, maxAge: '1d' }))
    .use((_request, response) => response.sendFile('index.html', { root }));
  return serve(site, ports[app], LOOPBACK);
}
