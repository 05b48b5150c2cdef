import { useDocument, userById } from '@lepta/client';
import {
  formatIdentifier,
  nameOfClient,
  shortCompanyName,
  type CollectionCase,
  type User,
} from '@lepta/domain';

export interface BorrowerContact {
  name: string;
  /** The e-mail of a borrower who has given no phone. */
  phone: string;
  href: string;
}

export const contactOf = (user: User): BorrowerContact => ({
  name: shortCompanyName(nameOfClient(user)),
  phone: formatIdentifier(user.phone ?? user.identifier),
  href: user.phone ? `tel:${user.phone}` : `mailto:${user.identifier}`,
});

/** From the account, which has a proprietor's real name and follows a change of phone. */
export function useBorrowerContact({ borrowerId }: CollectionCase): BorrowerContact | null {
  const user = useDocument(userById(borrowerId)).data;
  return user ? contactOf(user) : null;
}
