import { defineSecret, defineString } from 'firebase-functions/params';
import * as z from 'zod';
import { smsGatewaySettings } from '../core/messaging/smsGateway';

export const secrets = ['CODE_SECRET', 'SMTP_URL', 'SMS_GATEWAY'].map((name) => defineSecret(name));

const mailFrom = defineString('MAIL_FROM', {
  description: 'The sender of e-mail, such as Lepta <no-reply@example.com>',
});

/** The parser's own error quotes the text near a mistake, and `defineJsonSecret` would log that. */
function secretJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Expected JSON');
    return z.NEVER;
  }
}

const settings = z.object({
  CODE_SECRET: z.string().min(32, 'Expected at least 32 random characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected smtps://USER:PASSWORD@HOST:PORT' }),
  MAIL_FROM: z.string().includes('@', { error: 'Expected an e-mail address' }),
  SMS_GATEWAY: z.string().transform(secretJson).pipe(smsGatewaySettings),
});

/** Secrets exist only in a running function, not while the CLI loads the code to deploy it. */
export function readSettings(): z.output<typeof settings> {
  const values = [...secrets, mailFrom].map((param) => [param.name, param.value()]);
  const parsed = settings.safeParse(Object.fromEntries(values));
  if (!parsed.success) throw new Error(`The server is not configured:\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}
