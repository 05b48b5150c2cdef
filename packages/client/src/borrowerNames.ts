import { SOLE_PROPRIETOR } from '@lepta/domain';
import { useQueries } from '@tanstack/react-query';
import type { Firestore } from 'firebase/firestore';
import { createContext, useContext, useMemo } from 'react';
import { useClient } from './ClientProvider';
import { documentQuery } from './documentQuery';
import { readDocuments } from './readers';

/** How the signed-in reader learns the name that a sole proprietor's loans and offers withhold. */
export interface BorrowerNames {
  /** Where they may look it up: staff by the account, and approved investors by the business. */
  source: 'companies' | 'businesses' | null;
  /** What they read without it. */
  otherwise: string;
}

export const BorrowerNamesContext = createContext<BorrowerNames>({
  source: null,
  otherwise: SOLE_PROPRIETOR,
});

/** Any document, by the fields that it has if it names a borrower. */
interface AnyRecord {
  companyName?: string | null;
  borrowerId?: string;
  businessId?: string;
  notice?: AnyRecord;
}

const isWithheld = (record: AnyRecord): boolean => (record.notice ?? record).companyName === SOLE_PROPRIETOR;

const idIn = (source: BorrowerNames['source'], record: AnyRecord): string =>
  (source === 'companies' ? record.borrowerId : null) ?? record.businessId ?? '';

const idsIn = (source: BorrowerNames['source'], records: AnyRecord[]): string[] => [
  ...new Set(records.filter(isWithheld).flatMap((record) => idIn(source, record) || [])),
];

function named(record: AnyRecord, companyName: string): AnyRecord {
  if (!isWithheld(record)) return record;
  return record.notice
    ? { ...record, notice: { ...record.notice, companyName } }
    : { ...record, companyName };
}

const namesIn = (reads: { data?: { name: string } | null }[]): (string | undefined)[] =>
  reads.map(({ data }) => data?.name);

/**
 * Gives each record of a read the `companyName` that its reader may see, so no screen has to. The cache, and so the
 * phone's saved copy, keeps the record as it is stored.
 */
export function useNamed<Read extends { data: unknown }>(read: Read): Read {
  const { firestore } = useClient();
  const { source, otherwise } = useContext(BorrowerNamesContext);
  const stored = read.data as AnyRecord | AnyRecord[] | null | undefined;
  const ids = useMemo(() => idsIn(source, [stored ?? []].flat()), [source, stored]);
  const names = useQueries({
    queries: source ? ids.map((id) => documentQuery(firestore, { collection: source, id })) : [],
    combine: namesIn,
  });
  const data = useMemo(() => {
    if (!stored || ![stored].flat().some(isWithheld)) return stored;
    const name = (record: AnyRecord): AnyRecord =>
      named(record, names[ids.indexOf(idIn(source, record))] ?? otherwise);
    return Array.isArray(stored) ? stored.map(name) : name(stored);
  }, [stored, source, ids, names, otherwise]);
  return data === stored ? read : { ...read, data };
}

/** The same for what staff read outside a hook, such as an export. */
export async function withBorrowerNames<Item>(firestore: Firestore, items: Item[]): Promise<Item[]> {
  const records = items as AnyRecord[];
  const companies = await readDocuments(firestore, 'companies', idsIn('companies', records));
  return records.map((record) =>
    named(record, companies.get(idIn('companies', record))?.name ?? SOLE_PROPRIETOR),
  ) as Item[];
}
