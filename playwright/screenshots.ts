import { LANGUAGES } from '@lepta/domain';
import type { Page } from '@playwright/test';
import { fromRoot } from '../scripts/paths';
import { settle, takes, test } from './support/sceneTest';

const SIZES = {
  phone: [
    { width: 390, height: 844 },
    { width: 320, height: 568 },
  ],
  backoffice: [{ width: 1440, height: 900 }],
};
const TALLEST = 2400;

/** How much of the screen is scrolled out of sight. The apps scroll inside the page, not the page itself. */
const hiddenHeight = (page: Page) =>
  page.evaluate(() =>
    Math.max(
      document.documentElement.scrollHeight - innerHeight,
      ...[...document.querySelectorAll('*')]
        .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );

for (const { scene, state } of takes)
  for (const language of LANGUAGES)
    test(`${scene.app} ${scene.name} ${state} ${language}`, async ({ stage }) => {
      const page = await stage(scene, state, language);
      for (const { width, height } of SIZES[scene.app]) {
        await page.setViewportSize({ width, height });
        await settle(page);
        await page.setViewportSize({ width, height: Math.min(TALLEST, height + (await hiddenHeight(page))) });
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await settle(page);
          const name = [scene.name, state, language, colorScheme, width].join('.');
          await page.screenshot({ path: fromRoot('screenshots', scene.app, `${name}.png`) });
        }
      }
    });
