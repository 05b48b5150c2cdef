import type { Page } from '@playwright/test';
import { LISTENS, ports } from './devices';

const CALLS = new RegExp(`:${ports.functions}/`);
const COUNTS = /:runAggregationQuery/;

/** Firestore's SDK posts each new read as JSON in a form field. The user's own record is spared, or no screen would open. */
export const rewriteReads = (page: Page, pattern: string | RegExp, replacement: string) =>
  page.route(LISTENS, (route) => {
    const body = route.request().postData();
    if (!body) return route.fallback();
    const fields = [...new URLSearchParams(body)].map(([name, json]) => [
      name,
      /\/documents\/(users|staff)\//.test(json) ? json : json.replace(pattern, replacement),
    ]);
    return route.fallback({ postData: new URLSearchParams(fields).toString() });
  });

/** Each makes a page's reads end in one state, whatever the screen. */
export const TAMPER = {
  empty: (page: Page) => rewriteReads(page, '"structuredQuery":{', '$&"offset":1000000,'),
  async loading(page: Page) {
    // The answers come under ids that the page is not waiting for.
    await rewriteReads(page, '"targetId":', '$&1000');
    for (const url of [COUNTS, CALLS]) await page.route(url, () => {});
  },
  async error(page: Page) {
    // The rules deny a collection that they do not know.
    await rewriteReads(page, /"collectionId":"|\/documents\//, '$&unknown-');
    const json = { error: { status: 'ABORTED', message: 'busy', details: { reason: 'busy' } } };
    await page.route(CALLS, (route) => route.fulfill({ status: 409, json }));
  },
};
