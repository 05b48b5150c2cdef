import { readFileSync } from 'node:fs';
import type { Connection, Write } from '@lepta/functions';

/** The database that a format's own release left in `FORMAT/firestore.json`. That file is never edited. */
export const readFrozen = (format: number) =>
  JSON.parse(readFileSync(new URL(`${format}/firestore.json`, import.meta.url), 'utf8'), (_key, value) =>
    value?.$timestamp ? new Date(value.$timestamp) : value,
  );

export const restore = ({ documents }, connection: Connection) =>
  connection.commit(
    Object.entries(documents).map(([path, data]) => ({ kind: 'create', path, data }) as Write),
  );
