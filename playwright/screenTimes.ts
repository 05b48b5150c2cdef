import { writeFile } from 'node:fs/promises';
import { Store } from '@lepta/functions';
import { HOME, SCREEN_TIMES } from '../bench/cases/screens';
import { median } from '../bench/median';
import { growToFullSize } from '../bench/scale/fullSize';
import type { Runs } from '../bench/scale/sideBySide';
import { DevClock } from '../dev/stack/clock';
import { withoutTriggers } from '../dev/stack/stack';
import { BLANK_PATH } from '../dev/stack/webApps';
import { ports } from './support/devices';
import type { Scene } from './support/scene';
import { takes, test, type Approach } from './support/sceneTest';

const QUIET = 250;
const SCREENS_PER_HOME = 8;
/** A screen whose first launch takes this much of Home's time gets two more. */
const SUSPECT = 1.4;

declare const seen: { ms: number; documents: number; queries: number };
declare let lastReadAt: number;

/** Runs in the page before the app. It notes when the last spinner goes and what was read. */
function watch() {
  Object.assign(window, { seen: { ms: 0, documents: 0, queries: 0 }, lastReadAt: 0 });

  new MutationObserver(() => {
    const spinners = [...document.querySelectorAll('[role="progressbar"]:not([aria-valuenow])')];
    const ready =
      document.getElementById('root')?.textContent && !spinners.some((each) => each.checkVisibility());
    seen.ms = ready ? seen.ms || Math.round(performance.now()) : 0;
  }).observe(document, { childList: true, subtree: true });

  const { fetch } = window;
  window.fetch = async (...args) => {
    const request = new Request(...args);
    const sent = await request.clone().text();
    seen.queries += sent.match(/addTarget|structuredAggregationQuery/g)?.length ?? 0;
    const response = await fetch(request);
    let rest = '';
    const write = (text: string) => {
      const parts = (rest + text).split('"documentChange"');
      rest = parts.pop()!;
      seen.documents += parts.length;
      lastReadAt = performance.now();
    };
    // The SDK ends its streams by cancelling them.
    response
      .clone()
      .body?.pipeThrough(new TextDecoderStream())
      .pipeTo(new WritableStream({ write }))
      .catch(() => {});
    return response;
  };
}

async function launch(approach: Approach, scene: Scene) {
  const { page, path } = await approach(scene, 'ru');
  // Any route turns the browser's cache off, so each launch fetches the app.
  await page.route(/^$/, (route) => route.fallback());
  const watching = await page.addInitScript(watch);
  await page.goto(path);
  await page.waitForFunction(
    (quiet) => seen.ms > 0 && performance.now() > Math.max(seen.ms, lastReadAt) + quiet,
    QUIET,
  );
  const run = await page.evaluate(() => seen);
  await watching.dispose();
  await page.goto(BLANK_PATH);
  return run;
}

const routeOf = ({ app, name, path }: Scene) => `${app} ${typeof path === 'string' ? path : name}`;

/** A scene that acts on a looked-up record starts from the same page as another. */
const isOwnScreen = ({ name, path, act }: Scene) =>
  name !== 'forbidden' && (typeof path === 'string' || !act);

const home: Scene = { name: 'home', app: 'phone', as: 'investor', path: '/home' };
const overview: Scene = { name: 'overview', app: 'backoffice', as: 'admin', path: '/' };

/** Where several logins open one route, the investor with the largest portfolio does. */
const scenes = takes
  .map(({ scene }) => scene)
  .filter((scene) => isOwnScreen(scene) && routeOf(scene) !== HOME)
  .sort((a, b) => Number(b.as === home.as) - Number(a.as === home.as))
  .filter((scene, index, all) => all.findIndex((other) => routeOf(other) === routeOf(scene)) === index);

function timeScreens(size: string) {
  const runs: Runs = {};
  async function time(approach: Approach, scene: Scene) {
    const run = await launch(approach, scene);
    (runs[routeOf(scene)] ??= []).push(run);
    await writeFile(SCREEN_TIMES, JSON.stringify(runs));
    return run.ms;
  }

  test(`warm up at ${size}`, async ({ approach }) => {
    for (const scene of [home, overview, home]) await launch(approach, scene);
  });
  for (const [index, scene] of scenes.entries())
    test(`${routeOf(scene)} at ${size}`, async ({ approach }) => {
      if (!runs[HOME] || index % SCREENS_PER_HOME === 0) await time(approach, home);
      if ((await time(approach, scene)) < SUSPECT * median(runs[HOME]).ms) return;
      await time(approach, scene);
      await time(approach, scene);
    });
}

test.describe.configure({ mode: 'serial', timeout: 600_000 });
timeScreens('demo size');
test('grow to full size', async ({ database: { connection } }) => {
  const store = new Store(connection, await new DevClock(connection.firestore).now());
  await withoutTriggers(ports, () => growToFullSize(store));
});
timeScreens('full size');
