import { parseArgs } from 'node:util';
import { commands, Refused } from '@lepta/domain';
import { fenced, Store } from '@lepta/functions';
import { grantFirstAdmin } from '../apps/functions/src/staff/members';
import { fail, openProject } from './project';

const text = { type: 'string' } as const;
const { values } = parseArgs({ options: { project: text, identifier: text, name: text } });
const person = commands.addStaff.input.pick({ identifier: true, name: true }).safeParse(values).data;
if (!values.project || !person)
  fail(
    'Usage: npm run grant-first-admin -- --project PROJECT_ID --identifier EMAIL_OR_PHONE --name "Full name"',
  );

try {
  await grantFirstAdmin(new Store(fenced(openProject(values.project)), Date.now()), person);
  console.log(`${person.name} can now sign in to the back-office as ${person.identifier}.`);
} catch (error) {
  if (!(error instanceof Refused)) throw error;
  if (error.refusal.reason === 'upgrading')
    fail('The database is in another format: run `npm run migrate` first.');
  fail(
    error.refusal.reason === 'identifier-taken'
      ? `${person.identifier} already signs in to an account. Use another e-mail or phone.`
      : 'This project has two admins already, who can add others on the Staff desk.',
  );
}
