import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { gatewaySender, smsGatewaySettings } from '../../apps/functions/src/core/messaging/smsGateway';
import { smtpSender } from '../../apps/functions/src/core/messaging/smtp';
import { startMailServer } from '../../dev/stack/mailServer';

/** The production sender, on an SMTP server that lasts for one test. It refuses mail while `state.down`. */
export async function mailServer(requireTLS: boolean) {
  const received = [];
  const state = { down: false };
  const server = await startMailServer(0, {
    async send(message) {
      if (state.down) throw new Error(`The mailbox ${message.to} is full`);
      received.push(message);
    },
  });
  onTestFinished(() => server.close());
  const url = `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`;
  return { received, state, sender: smtpSender({ url, from: 'Лепта <no-reply@lepta.test>', requireTLS }) };
}

/** The same for SMS. */
export async function gateway(settings: object, status = 200, reply = 'OK') {
  const received = [];
  const state = { down: false };
  const server = createServer(async (request, response) => {
    const { authorization, 'content-type': type } = request.headers;
    const body = await text(request);
    if (state.down) return response.writeHead(503).end(body);
    received.push({ authorization, type, body });
    response.writeHead(status).end(reply);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/send`;
  return { received, state, sender: gatewaySender(smsGatewaySettings.parse({ url, ...settings })) };
}
