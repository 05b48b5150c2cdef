import { execa } from 'execa';
import { tuneJavaForShortRuns } from './stack/java';
import { runScript } from './stack/lifetime';
import { ensureFirestore } from './stack/stack';

const [command = '', ...args] = process.argv.slice(2);

await runScript(async () => {
  tuneJavaForShortRuns();
  await ensureFirestore();
  const { exitCode } = await execa(command, args, { stdio: 'inherit', preferLocal: true, reject: false });
  return exitCode ?? 1;
});
