import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { cloudFunctions } from '../../apps/functions/src/firebase/cloudFunctions';
import { smtpSender } from '../../apps/functions/src/core/messaging/smtp';
import { LOOPBACK } from '../stack/addresses';
import { DevClock } from '../stack/clock';
import { Inbox } from '../stack/inbox';

/** Set by the stack that bundles this entry. */
declare const SMTP_PORT: number;

initializeApp();
const clock = new DevClock(getFirestore());

export const functions = cloudFunctions({
  email: smtpSender({
    url: `smtp://${LOOPBACK}:${SMTP_PORT}`,
    from: 'Lepta <no-reply@lepta.test>',
    requireTLS: false,
  }),
  sms: new Inbox(getFirestore()),
  clock: () => clock.now(),
  codeSecret: 'for the emulator only',
});
