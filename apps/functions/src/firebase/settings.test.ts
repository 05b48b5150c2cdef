import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { readSettings } from './settings';

const COMPLETE = {
  CODE_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://lepta:password@mail.example.com:465',
  MAIL_FROM: 'Lepta <no-reply@example.com>',
  SMS_GATEWAY: '{"url":"https://sms.example.com/send"}',
};

beforeEach(() => Object.entries(COMPLETE).forEach(([name, value]) => vi.stubEnv(name, value)));
afterEach(() => void vi.unstubAllEnvs());

test('reads a complete configuration', () => {
  expect(readSettings()).toMatchObject({ SMTP_URL: COMPLETE.SMTP_URL, SMS_GATEWAY: { encoding: 'json' } });
});

test.each(Object.keys(COMPLETE))('names %s when it is missing', (name) => {
  vi.stubEnv(name, undefined);
  expect(readSettings).toThrow(name);
});

test.each([
  ['CODE_SECRET', 'hunter2'],
  ['SMTP_URL', 'https://lepta:hunter2@mail.example.com'],
  ['SMS_GATEWAY', '{"url":"https://sms.example.com/send","fields":{"key":hunter2}}'],
])('names a malformed %s without showing it', (name, value) => {
  vi.stubEnv(name, value);
  expect(readSettings).toThrow(name);
  expect(readSettings).not.toThrow('hunter2');
});
