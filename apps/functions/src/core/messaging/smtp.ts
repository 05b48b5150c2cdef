import { SECOND } from '@lepta/domain';
import type { EmailSender } from './senders';

/** Someone is waiting for a code, so a silent server must fail well inside the call's own time-out. */
const TIMEOUT = 10 * SECOND;

interface SmtpSettings {
  url: string;
  from: string;
  /** Refuses a server that offers no encryption. */
  requireTLS: boolean;
}

export function smtpSender({ url, from, requireTLS }: SmtpSettings): EmailSender {
  const settings = {
    url,
    requireTLS,
    dnsTimeout: TIMEOUT,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  };
  return {
    async send({ to, subject, text }) {
      // Loaded here, since most instances send no e-mail and each would start more slowly for it.
      const { createTransport } = await import('nodemailer');
      await createTransport(settings).sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
