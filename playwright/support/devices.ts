import {
  expect,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { urlOf, type WebApp } from '../../dev/stack/addresses';
import type { Inbox } from '../../dev/stack/inbox';
import { portsFor } from '../../dev/stack/ports';
import { exportApp } from '../../dev/stack/webApps';

/** The ports of this worker's stack. */
export const ports = portsFor('browser', Number(process.env.TEST_PARALLEL_INDEX ?? 0));

export const LISTENS = /\/Listen\/channel/;

export const SCREEN = {
  app: { viewport: { width: 390, height: 844 }, hasTouch: true },
  backoffice: { viewport: { width: 1440, height: 900 } },
};
export const SIGN_IN_PATH = { app: '/sign-in', backoffice: '/' };

/** What the browser and Firestore's SDK print for a refusal or a cut connection, which tests cause on purpose. */
const NETWORK_NOISE = /^Failed to load resource|Could not reach Cloud Firestore backend/;

/** A driver's actor, a phone or e-mail, or nobody. */
export type Who = { identifier: string } | string | null;

export interface DeviceOptions extends BrowserContextOptions {
  /** The screen to open once signed in. */
  path?: string;
}

const builds: Partial<Record<WebApp, Promise<void>>> = {};

/** The browsers that tests open. Each is a separate device, in English unless `locale` says otherwise. */
export class Devices {
  private readonly consoleErrors: string[] = [];
  private readonly contexts: BrowserContext[] = [];
  private readonly channels = new Set<string>();
  private readonly owners = new Map<Page, string>();

  constructor(
    private readonly browser: Browser,
    private readonly inbox: Inbox,
  ) {}

  async open(app: WebApp, who: Who, { path, ...options }: DeviceOptions = {}) {
    await (builds[app] ??= exportApp(app));
    const context = await this.browser.newContext({
      ...SCREEN[app],
      baseURL: urlOf(ports[app]),
      locale: 'en-GB',
      timezoneId: 'Europe/Moscow',
      reducedMotion: 'reduce',
      permissions: ['clipboard-read', 'clipboard-write'],
      ...options,
    });
    this.contexts.push(context);
    context.on('request', (request) => {
      const { origin, pathname, searchParams } = new URL(request.url());
      const session = LISTENS.test(pathname) && searchParams.get('SID');
      if (session) this.channels.add(`${origin}${pathname}?VER=8&SID=${encodeURIComponent(session)}`);
    });
    context.on('weberror', (error) => this.consoleErrors.push(String(error.error().stack)));
    context.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
        this.consoleErrors.push(message.text());
    });

    const page = await context.newPage();
    if (who) {
      await page.goto(SIGN_IN_PATH[app]);
      await this.signIn(page, who);
    }
    if (path || !who) await page.goto(path ?? '/');
    return page;
  }

  /** Starts on the sign-in screen. */
  async signIn(page: Page, who: NonNullable<Who>) {
    const identifier = typeof who === 'string' ? who : who.identifier;
    this.owners.set(page, identifier);
    await page.getByTestId('identifier').fill(identifier);
    await page.getByTestId('identifier').press('Enter');
    await this.enterCode(page);
    await expect(page.getByTestId('otp-input-hidden')).toHaveCount(0);
  }

  /** Waits for the code field, and types the last code sent: by default, to whoever signed in on this page. */
  async enterCode(page: Page, to = this.owners.get(page)) {
    const field = page.getByTestId('otp-input-hidden');
    await field.waitFor({ state: 'attached' });
    const messages = await this.inbox.read(to);
    await field.pressSequentially(messages.find(({ code }) => code)!.code!);
  }

  async close() {
    await Promise.all(this.contexts.map((context) => context.close()));
    await this.endListeners();
  }

  /** A page that is gone has said no goodbye, and the emulator would go on checking its listeners at every commit. */
  async endListeners() {
    await Promise.all([...this.channels].map((channel) => fetch(`${channel}&TYPE=terminate`)));
    this.channels.clear();
  }

  /** Fails if a page has logged an error since the last check. */
  expectCleanConsole() {
    expect(this.consoleErrors.splice(0), "The browser's console").toEqual([]);
  }
}
