import type { Page, Route } from '@playwright/test';
import { ports } from './devices';

const CALLS = new RegExp(`:${ports.functions}/`);
const LISTENS = /\/Listen\/channel/;
const COUNTS = /:runAggregationQuery/;

/** Firestore's SDK posts each new query as JSON in a form field. */
const rewritingQueries = (rewrite: (json: string) => string) => (route: Route) => {
  const body = route.request().postData();
  if (!body) return route.fallback();
  const fields = [...new URLSearchParams(body)].map(([name, value]) => [name, rewrite(value)]);
  return route.fallback({ postData: new URLSearchParams(fields).toString() });
};

/** Each makes the reads that a page starts from now on end in one state, whatever the screen. */
export const TAMPER = {
  async empty(page: Page) {
    await page.route(
      LISTENS,
      rewritingQueries((json) => json.replace('"structuredQuery":{', '$&"offset":1000000,')),
    );
  },
  async loading(page: Page) {
    const neverAnswer = (route: Route) =>
      route.request().method() === 'POST' ? undefined : route.fallback();
    for (const url of [LISTENS, COUNTS, CALLS]) await page.route(url, neverAnswer);
  },
  async error(page: Page) {
    // The rules deny a collection that they do not know.
    await page.route(
      LISTENS,
      rewritingQueries((json) => json.replace(/"collectionId":"|\/documents\//, '$&unknown-')),
    );
    const json = { error: { status: 'ABORTED', message: 'busy', details: { reason: 'busy' } } };
    await page.route(CALLS, (route) => route.fulfill({ status: 409, json }));
  },
};
