import type { Desk } from './paper';

/** A company by its official numbers, or else the person by name and INN. */
export async function describeParty({ store, say }: Desk, userId: string): Promise<string> {
  const [company, profile] = await Promise.all([
    store.get('companies', userId),
    store.need('profiles', userId),
  ]);
  return company
    ? `${company.name}, ${say('ИНН', 'INN')} ${company.inn}, ${say('ОГРН', 'OGRN')} ${company.ogrn}`
    : `${profile.fullName}, ${say('ИНН', 'INN')} ${profile.inn}`;
}
