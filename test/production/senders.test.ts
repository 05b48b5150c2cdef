import { emailInput } from '@lepta/domain';
import { describe, expect, test } from 'vitest';
import { gateway, mailServer } from './servers';

describe('e-mail', () => {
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
