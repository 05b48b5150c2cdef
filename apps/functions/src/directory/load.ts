import { isDeepStrictEqual } from 'node:util';
import { refuse } from '@lepta/domain';
import { recordAction } from '../core/commands/auditTrail';
import type { Handler } from '../core/commands/handlers';

/** One commit replaces the whole directory, and writes only the banks that differ. */
export const loadDirectory: Handler<'loadDirectory'> = async ({ store }, { fileName, base64 }, caller) => {
  // Loaded here, since its parsers would slow every function's start.
  const { readDirectory } = await import('./ed807');
  const { day, banks } = readDirectory(Buffer.from(base64, 'base64'));
  const result = { day, count: banks.size };

  await store.transact(async (work) => {
    const loaded = await work.get('directory', 'current');
    if (loaded && day < loaded.day) refuse({ reason: 'directory-outdated', day, loaded: loaded.day });
    work.set('directory', { id: 'current', ...result, loadedByName: caller.staffName, loadedAt: work.now });
    for (const { id } of await work.list(work.collection('banks')))
      if (!banks.has(id)) work.delete('banks', id);
    for (const bank of banks.values())
      if (!isDeepStrictEqual(work.peek('banks', bank.id), bank)) work.set('banks', bank);
    await recordAction(work, caller, { command: 'loadDirectory', input: { fileName }, result });
  });
  return result;
};
