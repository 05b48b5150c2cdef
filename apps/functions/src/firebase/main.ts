import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/core';
import { gatewaySender } from '../core/messaging/smsGateway';
import type { EmailSender, SmsSender } from '../core/messaging/senders';
import { smtpSender } from '../core/messaging/smtp';
import { cloudFunctions } from './cloudFunctions';
import { readSettings, secrets } from './settings';

let email: EmailSender;
let sms: SmsSender;

initializeApp();

// An instance that is not fully configured answers nothing.
onInit(() => {
  const settings = readSettings();
  email = smtpSender({ url: settings.SMTP_URL, from: settings.MAIL_FROM, requireTLS: true });
  sms = gatewaySender(settings.SMS_GATEWAY);
});

export const functions = cloudFunctions(
  {
    email: { send: (message) => email.send(message) },
    sms: { send: (message) => sms.send(message) },
    clock: Date.now,
    codeSecret: process.env.CODE_SECRET ?? '',
  },
  secrets,
);
