import { createRequire } from 'node:module';
import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';
import { settle, takes, test } from './support/sceneTest';

const AXE_SCRIPT = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const SMALLEST_TARGET = 44;
const SMALL_PHONE = { width: 320, height: 568 };
const CONTROLS = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch']
  .map((role) => `[role="${role}"]`)
  .concat('button', 'a[href]', 'input', 'textarea', 'select')
  .join();

declare const axe: typeof Axe;

async function violations(page: Page, options: Axe.RunOptions = {}) {
  // Every rule runs on every element, but only those that fail are described.
  const violations = await page.evaluate(
    async (options) => (await axe.run({ ...options, resultTypes: ['violations'] })).violations,
    options,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
}

const smallTargets = (page: Page) =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls, smallest) =>
        controls.flatMap((control) => {
          const { width, height } = control.getBoundingClientRect();
          if (Math.round(Math.min(width, height)) >= smallest || control.closest('[aria-hidden="true"]'))
            return [];
          return `${control.ariaLabel ?? control.textContent}: ${Math.round(width)}×${Math.round(height)}`;
        }),
      SMALLEST_TARGET,
    );

/** Text and controls that reach past the window's edge, other than in something that scrolls sideways. */
const cutOff = (page: Page) =>
  page.locator(`[dir="auto"], .table-frame, ${CONTROLS}`).evaluateAll((parts) => {
    const scrolls = (element: Element | null): boolean =>
      !!element &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrolls(element.parentElement));
    return parts.flatMap((part) => {
      const { left, right } = part.getBoundingClientRect();
      const fits = (left > -1 && right < innerWidth + 1) || scrolls(part.parentElement);
      return fits ? [] : (part.ariaLabel ?? part.textContent);
    });
  });

for (const { scene } of takes.filter(({ state }) => state === 'ready'))
  test(`${scene.app} ${scene.name} is accessible`, async ({ stage }) => {
    const page = await stage(scene, 'ready', 'ru');
    await page.addScriptTag({ path: AXE_SCRIPT });
    expect.soft(await violations(page)).toEqual([]);
    if (scene.app === 'phone') expect.soft(await smallTargets(page), 'Small targets').toEqual([]);

    await page.emulateMedia({ colorScheme: 'dark' });
    await settle(page);
    expect(await violations(page, { runOnly: ['color-contrast'] }), 'In the dark').toEqual([]);

    if (scene.app === 'backoffice') {
      await page.setViewportSize(SMALL_PHONE);
      await settle(page);
      expect(await cutOff(page), 'Cut off on a phone').toEqual([]);
    }
  });
