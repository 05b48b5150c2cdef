// Makes ahead of time what the browser tests would otherwise wait for: the apps' builds and the demo.
import { runScript } from '../dev/stack/lifetime';
import { ensureFirestore } from '../dev/stack/stack';
import { exportApp, WEB_APPS } from '../dev/stack/webApps';
import { saveDemo } from './support/demoData';

async function exportApps() {
  for (const app of WEB_APPS) await exportApp(app);
}

await runScript(async () => {
  await Promise.all([exportApps(), ensureFirestore().then(saveDemo)]);
});
