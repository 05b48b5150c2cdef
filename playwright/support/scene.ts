import type { Store } from '@lepta/functions';
import type { Page } from '@playwright/test';
import type { DemoLogin } from '../../dev/demoLogins';

export type SceneState = 'ready' | 'empty' | 'loading' | 'error' | 'offline';

/** The seeded demo, for finding the record that a scene shows. */
export interface Demo {
  store: Store;
  /** Of whoever is signed in. */
  userId: string;
}

/** A screen on the demo data, which all scenes share: a scene must not change it. */
export interface Scene {
  name: string;
  app: 'phone' | 'backoffice';
  as: DemoLogin | null;
  path: string | ((demo: Demo) => Promise<string>);
  /** Opens a sheet, fills a form. `say` picks the wording of the language in use. */
  act?(page: Page, say: (ru: string, en: string) => string): Promise<unknown>;
  /** Further states, which are made by tampering with the screen's requests, and without `act`. */
  states?: Exclude<SceneState, 'ready'>[];
}

/** An `act` that presses the first button of this name. */
export const pressing =
  (ru: string, en: string): Scene['act'] =>
  (page, say) =>
    page
      .getByRole('button', { name: say(ru, en) })
      .first()
      .click();
