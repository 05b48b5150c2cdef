import { DAY, identifierInput, Refused } from '@lepta/domain';
import type { Connection } from '@lepta/functions';
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import { z } from 'zod';
import { fromRoot } from '../../scripts/paths';
import { DEMO_LOGINS, emailOf } from '../demoLogins';
import type { Ports } from '../stack/addresses';
import { DevClock } from '../stack/clock';
import { Inbox } from '../stack/inbox';
import { livePlatform } from '../stack/livePlatform';

const clockMove = z.object({ days: z.number().min(0).max(3660) });

/** For what the apps themselves read. The inbox and the controls stay closed to other sites. */
const anyOrigin: RequestHandler = (_request, response, next) => {
  response.set('access-control-allow-origin', '*');
  next();
};

const explain: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  if (error instanceof z.ZodError) response.status(400).json({ error: z.prettifyError(error) });
  else
    response
      .status(error instanceof Refused || error instanceof SyntaxError ? 400 : 500)
      .json({ error: error.message });
};

export function devConsole(connection: Connection, ports: Ports, isReady: () => boolean): Express {
  const clock = new DevClock(connection.firestore);
  const inbox = new Inbox(connection.firestore);
  const logins = Object.entries(DEMO_LOGINS).map(([name, login]) => ({ ...login, email: emailOf(name) }));
  const whenReady: RequestHandler = (_request, response, next) =>
    isReady() ? next() : response.status(503).json({ error: 'The demo data is still being made.' });

  return express()
    .use(express.json(), express.static(fromRoot('dev/console/public')))
    .use('/fonts', express.static(fromRoot('node_modules/@expo-google-fonts/montserrat')))
    .get('/api/ready', anyOrigin, whenReady, (_request, response) => response.json({ ready: true }))
    .get('/api/clock', anyOrigin, async (_request, response) => response.json({ ahead: await clock.ahead() }))
    .post('/api/clock', whenReady, async (request, response) => {
      const { days } = clockMove.parse(request.body);
      await clock.set((await clock.now()) + Math.round(days * DAY));
      const platform = await livePlatform(connection);
      await platform.sweep();
      response.json({ now: platform.now, today: platform.today });
    })
    .get('/api/inbox', async (request, response) => {
      response.json(await inbox.read(identifierInput.optional().parse(request.query.to)));
    })
    .get('/api/state', async (_request, response) => {
      const { store, now } = await livePlatform(connection);
      const loans = await store.list(store.collection('loans').where('status', '==', 'fundraising'));
      response.json({ ready: isReady(), now, ports, logins, loans, inbox: await inbox.read() });
    })
    .use(explain);
}
