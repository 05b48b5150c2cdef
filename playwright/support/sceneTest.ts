import { readdirSync } from 'node:fs';
import { MINUTE, type Language } from '@lepta/domain';
import { Store } from '@lepta/functions';
import { expect, type Page } from '@playwright/test';
import { identifierKey } from '../../apps/functions/src/auth/signIn';
import { emailOf } from '../../dev/demoLogins';
import { DevClock } from '../../dev/stack/clock';
import { Inbox } from '../../dev/stack/inbox';
import { fromRoot } from '../../scripts/paths';
import { loadDemo } from './demoData';
import { Devices } from './devices';
import type { Scene, SceneState } from './scene';
import { ScenePages } from './scenePages';
import { stackTest } from './stackTest';
import { TAMPER } from './states';

const QUIET = 400;

const modules = await Promise.all(
  readdirSync(fromRoot('playwright/scenes')).map((file) => import(`../scenes/${file}`)),
);

/** Every scene that a file in scenes/ exports, once for each of its states. */
export const takes = modules
  .flatMap((module): Scene[] => module.scenes)
  .flatMap((scene) => (['ready', ...(scene.states ?? [])] as const).map((state) => ({ scene, state })));

/** Waits until the page has stopped changing. */
export const settle = (page: Page) =>
  page.evaluate(async (quiet) => {
    for (let seen = '', turns = 0; seen !== document.body.innerHTML && turns < 10; turns++) {
      seen = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(resolve, quiet));
    }
    await document.fonts.ready;
  }, QUIET);

async function loaded(page: Page) {
  const busy = page.locator('[role="progressbar"]:not([aria-valuenow]):visible');
  do {
    await expect(busy).toHaveCount(0);
    await settle(page);
  } while ((await busy.count()) > 0);
}

/** Gives a blank page that is signed in for a scene, and the scene's path. */
export type Approach = (scene: Scene, language: Language) => Promise<{ page: Page; path: string }>;
type Stage = (scene: Scene, state: SceneState, language: Language) => Promise<Page>;

export const test = stackTest.extend<
  { approach: Approach; stage: Stage },
  { demo: void; scenePages: ScenePages }
>({
  demo: [
    ({ database }, provide) => loadDemo(database).then(provide),
    { scope: 'worker', auto: true, timeout: 900_000 },
  ],
  scenePages: [
    ({ browser, database }, provide) =>
      provide(new ScenePages(new Devices(browser, new Inbox(database.connection.firestore)))),
    { scope: 'worker' },
  ],
  approach: async ({ scenePages, database: { connection } }, provide) => {
    await provide(async (scene, language) => {
      // Past the wait between two codes, in case the last scene asked for one.
      const clock = new DevClock(connection.firestore);
      await clock.set((await clock.now()) + MINUTE / 2);

      const app = scene.app === 'phone' ? 'app' : 'backoffice';
      const email = scene.as && emailOf(scene.as);
      const store = new Store(connection, await clock.now());
      const userId = email ? (await store.get('identifiers', identifierKey(email)))!.userId : '';
      const path = typeof scene.path === 'string' ? scene.path : await scene.path({ store, userId });

      return { page: await scenePages.open(app, language, email), path };
    });
    await scenePages.leave();
  },
  stage: ({ approach }, provide) =>
    provide(async (scene, state, language) => {
      const { page, path } = await approach(scene, language);
      if (state !== 'ready' && state !== 'offline') await TAMPER[state](page);
      await page.goto(path);
      await expect(page.locator('#root')).toHaveText(/\S/);
      if (state !== 'loading') await loaded(page);
      if (state === 'offline') await page.context().setOffline(true);
      if (state === 'ready' && scene.act) {
        await scene.act(page, (ru, en) => ({ ru, en })[language]);
        await loaded(page);
      }
      if (state === 'loading' || state === 'offline') await settle(page);
      return page;
    }),
});
