import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { emailInput } from '@lepta/domain';
import { describe, expect, onTestFinished, test } from 'vitest';
import { gatewaySender, smsGatewaySettings } from '../../apps/functions/src/core/messaging/smsGateway';
import { smtpSender } from '../../apps/functions/src/core/messaging/smtp';
import { startMailServer } from '../../dev/stack/mailServer';

describe('e-mail', () => {
  async function mailServer(requireTLS: boolean) {
    const received: object[] = [];
    const server = await startMailServer(0, { send: async (message) => void received.push(message) });
    onTestFinished(() => server.close());
    const url = `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`;
    return { received, sender: smtpSender({ url, from: 'Лепта <no-reply@lepta.test>', requireTLS }) };
  }

  const message = {
    to: 'anna@lepta.test',
    subject: 'Код',
    text: 'ООО <b>«Ёж»</b>\n.\nBcc: other@lepta.test',
  };

  test('arrives as plain text, at one address', async () => {
    const { received, sender } = await mailServer(false);
    await sender.send(message);
    expect(received).toEqual([message]);
  });

  test('reaches an address on a Cyrillic domain', async () => {
    const { received, sender } = await mailServer(false);
    await sender.send({ ...message, to: emailInput.parse('ivan@пример.испытание') });
    expect(received).toMatchObject([{ to: 'ivan@пример.испытание' }]);
  });

  test('is not sent in the clear when encryption is required', async () => {
    const { received, sender } = await mailServer(true);
    await expect(sender.send(message)).rejects.toThrow(/TLS/);
    expect(received).toEqual([]);
  });
});

describe('SMS', () => {
  async function gateway(settings: object, status = 200, reply = 'OK') {
    const received: object[] = [];
    const server = createServer(async (request, response) => {
      const { authorization, 'content-type': type } = request.headers;
      received.push({ authorization, type, body: await text(request) });
      response.writeHead(status).end(reply);
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    onTestFinished(() => void server.close());
    const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/send`;
    return { received, sender: gatewaySender(smsGatewaySettings.parse({ url, ...settings })) };
  }

  const message = { to: '+79000001234', text: 'Code 123456&a=b' };

  test('is posted as JSON with the configured headers', async () => {
    const { received, sender } = await gateway({ headers: { Authorization: 'Bearer key' } });
    await sender.send(message);
    expect(received).toEqual([
      { authorization: 'Bearer key', type: 'application/json', body: JSON.stringify(message) },
    ]);
  });

  test("is posted as a form under the gateway's own field names", async () => {
    const { received, sender } = await gateway({
      encoding: 'form',
      fields: { key: 'k' },
      toField: 'phone',
      textField: 'msg',
    });
    await sender.send(message);
    expect(received).toMatchObject([{ body: 'key=k&phone=%2B79000001234&msg=Code+123456%26a%3Db' }]);
  });

  test.each([
    [503, 'OK'],
    [200, 'No credit for "Code 123456"'],
  ])('fails on %i %s, without repeating the reply', async (status, reply) => {
    const { sender } = await gateway({ acceptedIf: 'OK' }, status, reply);
    await expect(sender.send(message)).rejects.toThrow(
      new Error(`The SMS gateway did not accept the message (HTTP ${status})`),
    );
  });
});
