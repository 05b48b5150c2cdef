import { SECOND } from '@lepta/domain';
import * as z from 'zod';
import type { SmsSender } from './senders';

const TIMEOUT = 10 * SECOND;

const strings = z.record(z.string(), z.string()).default({});

/** Describes any gateway that takes one POST for each message. */
export const smsGatewaySettings = z.strictObject({
  url: z.url({ protocol: /^https?$/ }),
  encoding: z.enum(['json', 'form']).default('json'),
  headers: strings,
  /** Sent with every message: a key, the sender's name. */
  fields: strings,
  toField: z.string().default('to'),
  textField: z.string().default('text'),
  /** Text that a reply must hold to count as accepted, for gateways that answer a failure with 200. */
  acceptedIf: z.string().default(''),
});

export function gatewaySender(gateway: z.output<typeof smsGatewaySettings>): SmsSender {
  const json = gateway.encoding === 'json';
  const headers = new Headers(gateway.headers);
  if (json) headers.set('content-type', 'application/json');

  return {
    async send({ to, text }) {
      const fields = { ...gateway.fields, [gateway.toField]: to, [gateway.textField]: text };
      const response = await fetch(gateway.url, {
        method: 'POST',
        headers,
        body: json ? JSON.stringify(fields) : new URLSearchParams(fields),
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT),
      });
      const accepted = (await response.text()).includes(gateway.acceptedIf) && response.ok;
      // The reply may repeat the code, so it stays out of the error, which is logged.
      if (!accepted) throw new Error(`The SMS gateway did not accept the message (HTTP ${response.status})`);
    },
  };
}
