import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { settle, takes, test } from './support/sceneTest';

const SMALLEST_TARGET = 44;
const CONTROLS = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch']
  .map((role) => `[role="${role}"]`)
  .concat('button', 'a[href]', 'input', 'textarea', 'select')
  .join();

async function violations(axe: AxeBuilder) {
  // The apps have no frames, so axe needs no second page to join results in.
  const { violations } = await axe.setLegacyMode().analyze();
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

for (const { scene } of takes.filter(({ state }) => state === 'ready'))
  test(`${scene.app} ${scene.name} is accessible`, async ({ stage }) => {
    const page = await stage(scene, 'ready', 'ru');
    expect.soft(await violations(new AxeBuilder({ page }))).toEqual([]);
    if (scene.app === 'phone') expect.soft(await smallTargets(page), 'Small targets').toEqual([]);

    await page.emulateMedia({ colorScheme: 'dark' });
    await settle(page);
    expect(await violations(new AxeBuilder({ page }).withRules('color-contrast')), 'In the dark').toEqual([]);
  });
