import {
  clientsAmong,
  clientsWith,
  loanFilesWith,
  MOST_FOUND,
  profilesFoundBy,
  useList,
  type ListSpec,
} from '@lepta/client';
import { contactIn, searchKey } from '@lepta/domain';

interface ClientSearch {
  active: boolean;
  /** Null until it is known whom the text names. */
  list: ListSpec<'users'> | null;
  cutShort: boolean;
  error: Error | null;
}

/** Names and INNs are tried first, since ten digits can be a company's INN or a phone. */
export function useClientSearch(text: string): ClientSearch {
  const key = searchKey(text);
  const contact = contactIn(text);
  const { data: profiles, error } = useList(key ? profilesFoundBy(key) : null);
  const { data: loans = [] } = useList(contact?.[0] === 'reference' ? loanFilesWith(contact[1]) : null);
  const ids = loans.length > 0 ? loans.map(({ borrowerId }) => borrowerId) : profiles?.map(({ id }) => id);
  const list =
    ids && (ids.length === 0 && contact ? clientsWith(contact) : clientsAmong(ids.slice(0, MOST_FOUND)));
  return { active: key !== '', list: list ?? null, cutShort: !!ids && ids.length > MOST_FOUND, error };
}
