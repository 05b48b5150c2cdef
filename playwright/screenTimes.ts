import { writeFile } from 'node:fs/promises';
import { Store } from '@lepta/functions';
import type { Page } from '@playwright/test';
import { SCREEN_TIMES } from '../bench/cases/screens';
import { growToFullSize } from '../bench/scale/fullSize';
import type { Runs } from '../bench/scale/sideBySide';
import { DevClock } from '../dev/stack/clock';
import type { Scene } from './support/scene';
import { takes, test } from './support/sceneTest';

const RUNS = 3;
const QUIET = 400;

declare const seen: { ms: number; documents: number; queries: number };
declare let lastReadAt: number;

/** Runs in the page before the app. It drops saved data, and notes when the last spinner goes and what was read. */
function watch() {
  for (const key of Object.keys(localStorage)) if (!key.includes('firebase')) localStorage.removeItem(key);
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

async function launch(page: Page) {
  await page.reload();
  await page.waitForFunction(
    (quiet) => seen.ms > 0 && performance.now() > Math.max(seen.ms, lastReadAt) + quiet,
    QUIET,
  );
  return page.evaluate(() => seen);
}

const routeOf = ({ app, name, path }: Scene) => `${app} ${typeof path === 'string' ? path : name}`;

/** A scene that acts on a looked-up record starts from the same page as another. */
const isOwnScreen = ({ name, path, act }: Scene) =>
  name !== 'forbidden' && (typeof path === 'string' || !act);

const scenes = takes
  .map(({ scene }) => scene)
  .filter(isOwnScreen)
  .filter((scene, index, all) => all.findIndex((other) => routeOf(other) === routeOf(scene)) === index);

const runs: Runs = {};

function timeScreens(size: string) {
  for (const scene of scenes)
    test(`${routeOf(scene)} at ${size}`, async ({ stage }) => {
      const page = await stage({ ...scene, act: undefined }, 'ready', 'ru');
      // Any route turns the browser's cache off, so each launch fetches the app.
      await page.route(/^$/, (route) => route.fallback());
      const watching = await page.addInitScript(watch);
      for (let run = 0; run < RUNS; run++) (runs[routeOf(scene)] ??= []).push(await launch(page));
      await watching.dispose();
      await writeFile(SCREEN_TIMES, JSON.stringify(runs));
    });
}

test.describe.configure({ mode: 'serial', timeout: 600_000 });
timeScreens('demo size');
test('grow to full size', async ({ database: { connection } }) =>
  growToFullSize(new Store(connection, await new DevClock(connection.firestore).now())));
timeScreens('full size');
