import { parseArgs } from 'node:util';
import { FORMAT, OLDEST_APP } from '@lepta/domain';
import { migrate, NewerFormat } from '@lepta/functions';
import { fail, openProject } from './project';

const { project } = parseArgs({ options: { project: { type: 'string' } } }).values;
if (!project) fail('Usage: npm run migrate -- --project PROJECT_ID');

try {
  await migrate(openProject(project), console.log);
  console.log(`The database is in format ${FORMAT}, and serves apps from version ${OLDEST_APP}.`);
} catch (error) {
  if (error instanceof NewerFormat) fail(error.message);
  console.error(error);
  fail('The migration has not finished. Run it again: it goes on from where it stopped.');
}
