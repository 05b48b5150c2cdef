import {
  clientsAmong,
  clientsSigningInWith,
  clientsWith,
  loanFilesWith,
  MOST_FOUND,
  profilesFoundBy,
  useList,
  type ListSpec,
} from '@lepta/client';
import { contactIn, identifierBeginningIn, searchKey } from '@lepta/domain';

interface ClientSearch {
  active: boolean;
  /** Null until it is known whom the text names. */
  list: ListSpec<'users'> | null;
  cutShort: boolean;
  error: Error | null;
}

/** The text is tried as all that it can be: ten digits are a company's INN or a phone. */
export function useClientSearch(text: string): ClientSearch {
  const key = searchKey(text);
  const contact = contactIn(text);
  const beginning = contact ? null : identifierBeginningIn(text);
  const profiles = useList(key ? profilesFoundBy(key) : null);
  const named = useList(contact && clientsWith(contact));
  const begun = useList(beginning ? clientsSigningInWith(beginning) : null);
  const loans = useList(contact?.[0] === 'reference' ? loanFilesWith(contact[1]) : null);

  const asked = [profiles, named, begun, loans].filter(({ isEnabled }) => isEnabled);
  const answered = asked.length > 0 && asked.every(({ data }) => data);
  // A whole address names its owner alone, though it may be the end of someone else's.
  const partly = contact?.[0] === 'email' && named.data?.length ? [] : [profiles.data, begun.data];
  const ids = new Set([
    ...(loans.data ?? []).map(({ borrowerId }) => borrowerId),
    ...[named.data, ...partly].flatMap((found = []) => found.map(({ id }) => id)),
  ]);
  return {
    active: key !== '',
    list: answered ? clientsAmong([...ids].slice(0, MOST_FOUND)) : null,
    cutShort: ids.size > MOST_FOUND,
    error: asked.find(({ error }) => error)?.error ?? null,
  };
}
