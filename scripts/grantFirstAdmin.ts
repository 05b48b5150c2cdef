import { parseArgs } from 'node:util';
import { commands, Refused } from '@lepta/domain';
import { connect, Store } from '@lepta/functions';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { grantFirstAdmin } from '../apps/functions/src/staff/members';

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

const text = { type: 'string' } as const;
const { values } = parseArgs({ options: { project: text, identifier: text, name: text } });
const person = commands.addStaff.input.omit({ roles: true }).safeParse(values).data;
if (!values.project || !person)
  fail(
    'Usage: npm run grant-first-admin -- --project PROJECT_ID --identifier EMAIL_OR_PHONE --name "Full name"',
  );

try {
  const firestore = getFirestore(initializeApp({ projectId: values.project }));
  await grantFirstAdmin(new Store(connect(firestore), Date.now()), person);
  console.log(`${person.name} can now sign in to the back-office as ${person.identifier}.`);
} catch (error) {
  if (!(error instanceof Refused)) throw error;
  fail(
    error.refusal.reason === 'identifier-taken'
      ? `${person.identifier} already signs in to an account. Use another e-mail or phone.`
      : 'This project has an admin already, who can add others on the Staff desk.',
  );
}
