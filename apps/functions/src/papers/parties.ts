import { isProprietor, type Party } from '@lepta/domain';
import type { Reader } from '../core/store/store';
import type { Work } from '../core/store/work';
import type { Desk, Wording } from './paper';

/** Fetches in one round trip what `readParty` needs for each. */
export const loadParties = (work: Work, userIds: readonly string[]): Promise<void> =>
  work.load(userIds.flatMap((id) => [['companies', id] as const, ['profiles', id] as const]));

/** A business by its official numbers, or else the person by name and INN. */
export async function readParty(reader: Reader, userId: string): Promise<Party> {
  const company = await reader.get('companies', userId);
  if (company) return { name: company.name, inn: company.inn, ogrn: company.ogrn };
  const { fullName, inn } = await reader.need('profiles', userId);
  return { name: fullName, inn, ogrn: null };
}

export function nameParty({ say }: Wording, { name, inn, ogrn }: Party): string {
  const named = `${name}, ${say('ИНН', 'INN')} ${inn}`;
  const register = isProprietor({ inn }) ? say('ОГРНИП', 'OGRNIP') : say('ОГРН', 'OGRN');
  return ogrn ? `${named}, ${register} ${ogrn}` : named;
}

export const describeParty = async (desk: Desk, userId: string): Promise<string> =>
  nameParty(desk, await readParty(desk.store, userId));
