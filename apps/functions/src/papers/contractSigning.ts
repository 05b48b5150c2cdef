import type { Clause, Language } from '@lepta/domain';
import type { SignedContract } from '../core/store/collections';
import { derivedId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import { readParty } from './parties';

interface Signing extends Pick<SignedContract, 'id'>, Partial<Pick<SignedContract, 'purchase'>> {
  signerId: string;
  clauses: Record<Language, Clause[]>;
}

/** Firestore holds no list within a list. */
const storable = (clauses: Clause[]): { heading: string; text: string }[] =>
  clauses.map(([heading, text]) => ({ heading, text }));

/** Drafts the record from which a contract is rendered ever after. */
export async function signContract(
  work: Work,
  { id, signerId, clauses, purchase = null }: Signing,
): Promise<void> {
  const textId = derivedId('clauses', JSON.stringify(clauses));
  const [text, operator, signer] = await Promise.all([
    work.get('contractTexts', textId),
    work.get('settings', 'operator'),
    readParty(work, signerId),
  ]);
  if (!text)
    work.create('contractTexts', {
      id: textId,
      clauses: { ru: storable(clauses.ru), en: storable(clauses.en) },
    });
  work.set('contracts', { id, textId, signer, operatorName: operator?.legalName ?? null, purchase });
}
