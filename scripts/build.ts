import { buildBackoffice, buildMobile } from './buildApps';
import { buildFunctions } from './buildFunctions';

const TARGETS: Record<string, () => Promise<void>> = {
  functions: buildFunctions,
  backoffice: buildBackoffice,
  mobile: buildMobile,
};

const known = Object.keys(TARGETS);
const asked = process.argv.slice(2);

try {
  for (const name of asked.length > 0 ? asked : known) {
    const build = TARGETS[name];
    if (!build) throw new Error(`Nothing is named ${name}. Choose from: ${known.join(', ')}.`);
    console.log(`Building ${name}…`);
    await build();
  }
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
