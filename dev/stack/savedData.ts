import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { urlOf, type Ports } from './addresses';

/** The CLI deletes an export's target before it moves the new one in, so the only copy is never the target. */
const exportFolder = (dataFolder: string): string => `${dataFolder}.new`;

/**
 * Makes the latest export the saved data, and can be repeated if it is cut short. Emulators that are stopped
 * while they start export only a part: Auth starts after Firestore, so an export that has it is whole.
 */
export async function adoptExport(dataFolder: string): Promise<void> {
  const exported = exportFolder(dataFolder);
  if (!existsSync(path.join(exported, 'auth_export'))) return;
  await rm(dataFolder, { recursive: true, force: true });
  await rename(exported, dataFolder);
}

export const dataFlags = (dataFolder: string): string[] => [
  ...(existsSync(dataFolder) ? ['--import', dataFolder] : []),
  '--export-on-exit',
  exportFolder(dataFolder),
];

/** Saves the running emulators' data, as it stands at one moment. */
export async function save(ports: Ports, dataFolder: string): Promise<void> {
  const response = await fetch(`${urlOf(ports.hub)}/_admin/export`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ path: exportFolder(dataFolder) }),
  });
  if (!response.ok) throw new Error(await response.text());
  await adoptExport(dataFolder);
}
