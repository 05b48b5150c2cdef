import type { Language } from '@lepta/domain';
import type { Page } from '@playwright/test';
import type { WebApp } from '../../dev/stack/addresses';
import { BLANK_PATH } from '../../dev/stack/webApps';
import { SCREEN, SIGN_IN_PATH, type Devices } from './devices';

const LOCALE = { ru: 'ru-RU', en: 'en-GB' };

type Stored = [key: string, value: string][];

/** In a browser, both apps keep everything in local storage. */
const storeOnly = (page: Page, items: Stored) =>
  page.evaluate((items) => {
    localStorage.clear();
    for (const [key, value] of items) localStorage.setItem(key, value);
  }, items);

/**
 * The pages that a worker's scenes take turns on, one for each app and language. A page keeps the app's compiled
 * code, and so starts it for a fifth of what a new device would spend.
 */
export class ScenePages {
  private readonly pages: Record<string, Page> = {};
  private readonly sessions: Record<string, Stored> = {};

  constructor(private readonly devices: Devices) {}

  /** A blank page with nothing stored but this login's sign-in. */
  async open(app: WebApp, language: Language, email: string | null) {
    const options = { path: BLANK_PATH, locale: LOCALE[language] };
    this.pages[app + language] ??= await this.devices.open(app, null, options);
    const page = this.pages[app + language];
    await page.emulateMedia({ colorScheme: 'light' });
    await page.setViewportSize(SCREEN[app].viewport);
    await page.mouse.move(-1, -1);

    if (email) this.sessions[app + email] ??= await this.signIn(page, app, email);
    await storeOnly(page, email ? this.sessions[app + email] : []);
    return page;
  }

  /** Ends a scene, which fails if its page logged an error. */
  async leave() {
    for (const page of Object.values(this.pages)) {
      if (page.url().endsWith(BLANK_PATH)) continue;
      await page.context().setOffline(false);
      await page.goto(BLANK_PATH);
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    }
    await this.devices.endListeners();
    this.devices.expectCleanConsole();
  }

  /** Gives the sign-in without the app's saved data. */
  private async signIn(page: Page, app: WebApp, email: string) {
    await storeOnly(page, []);
    await page.goto(SIGN_IN_PATH[app]);
    await this.devices.signIn(page, email);
    await page.goto(BLANK_PATH);
    const stored = await page.evaluate(() => Object.entries<string>(localStorage));
    return stored.filter(([key]) => key.includes('firebase'));
  }
}
