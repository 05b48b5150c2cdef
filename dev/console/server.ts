import { commands, DAY, documentId, identifierInput, isEmail, isRaising, Refused } from '@lepta/domain';
import type { Connection } from '@lepta/functions';
import { build } from 'esbuild';
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import { z } from 'zod';
import { fromRoot } from '../../scripts/paths';
import { colleagueFor } from '../driver/approvals';
import { DemoBank } from '../driver/demoBank';
import { DevClock } from '../stack/clock';
import { Inbox } from '../stack/inbox';
import { livePlatform } from '../stack/livePlatform';
import { fillWithCrowd } from './fill';
import type { ConsoleState } from './state';

const clockMove = z.object({ days: z.number().min(0).max(3660) });
const aboutLoan = z.object({ loanId: documentId });
/** A plus that is typed into a URL arrives as a space. */
const addressee = z
  .string()
  .transform((typed) => (isEmail(typed) ? typed.trim().replaceAll(' ', '+') : typed))
  .pipe(identifierInput);

const pageScript: RequestHandler = async (_request, response) => {
  const entryPoints = [fromRoot('dev/console/page/index.tsx')];
  const { outputFiles } = await build({ entryPoints, bundle: true, minify: true, write: false });
  response.type('js').send(outputFiles[0]?.text);
};

/** For what the apps themselves read. The inbox and the controls stay closed to other sites. */
const anyOrigin: RequestHandler = (_request, response, next) => {
  response.set('access-control-allow-origin', '*');
  next();
};

const explain: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  const refused = [z.ZodError, SyntaxError, Refused].some((kind) => error instanceof kind);
  response
    .status(refused ? 400 : 500)
    .json({ error: error instanceof z.ZodError ? z.prettifyError(error) : error.message });
};

export function devConsole(connection: Connection, isReady: () => boolean = () => true): Express {
  const clock = new DevClock(connection.firestore);
  const inbox = new Inbox(connection.firestore);
  const whenReady: RequestHandler = (_request, response, next) =>
    isReady() ? next() : response.status(503).json({ error: 'Starting. The terminal shows the progress.' });

  return express()
    .use(express.json(), express.static(fromRoot('dev/console/public')))
    .use('/fonts', express.static(fromRoot('node_modules/@expo-google-fonts/montserrat')))
    .get('/console.js', pageScript)
    .get('/api/ready', anyOrigin, whenReady, (_request, response) => response.json({ ready: true }))
    .get('/api/clock', anyOrigin, async (_request, response) => response.json({ ahead: await clock.ahead() }))
    .post('/api/clock', whenReady, async (request, response) => {
      const { days } = clockMove.parse(request.body);
      await clock.advance(Math.round(days * DAY));
      const platform = await livePlatform(connection);
      await platform.sweep();
      // Once more, for the notices that the other sweeps have just written.
      await platform.sweep('deliverNotices', 'deliverAlerts');
      response.json({ now: platform.now, today: platform.today });
    })
    .post('/api/fill', whenReady, async (request, response) => {
      const { loanId } = aboutLoan.parse(request.body);
      await fillWithCrowd(await livePlatform(connection), loanId);
      response.json({ loanId });
    })
    .post('/api/approve', whenReady, async (request, response) => {
      const { approvalId } = commands.approveProposal.input.parse(request.body);
      const platform = await livePlatform(connection);
      const { proposedBy, command } = await platform.store.need('approvals', approvalId);
      const colleague = await colleagueFor(platform, { id: proposedBy }, command);
      const { status } = await platform.call(colleague, 'approveProposal', { approvalId });
      if (status === 'approved') response.json({ approvalId });
      else response.status(409).json({ error: 'The proposal has lapsed, as its record has changed.' });
    })
    .get('/api/statement', whenReady, async (_request, response) => {
      const file = await new DemoBank(await livePlatform(connection)).statement();
      response.attachment('kl_to_1c.txt').send(file);
    })
    .get('/api/inbox', async (request, response) => {
      response.json(await inbox.read(addressee.optional().parse(request.query.to)));
    })
    .get('/api/state', whenReady, async (_request, response) => {
      const { store, now } = await livePlatform(connection);
      const open = await store.list(
        store.collection('loans').where('status', '==', 'fundraising').orderBy('publishedAt', 'desc'),
      );
      const loans = open.filter((loan) => isRaising(loan, now));
      const waiting = await store.list(store.collection('approvals').where('status', '==', 'pending'));
      const proposals = waiting.sort((one, other) => other.createdAt - one.createdAt);
      response.json({ now, loans, proposals, inbox: await inbox.read() } satisfies ConsoleState);
    })
    .use(explain);
}
