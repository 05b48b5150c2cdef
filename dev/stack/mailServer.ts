import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import type { EmailSender } from '@lepta/functions';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from './addresses';

/** A real SMTP server that hands each e-mail to `inbox` and relays none. */
export async function startMailServer(port: number, inbox: EmailSender): Promise<SMTPServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      const keep = async (): Promise<void> => {
        const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
        for (const { address } of envelope.rcptTo)
          await inbox.send({ to: address, subject, text: text.trimEnd() });
      };
      keep().then(() => done(), done);
    },
  });
  await once(server.listen(port, LOOPBACK), 'listening');
  return server;
}
