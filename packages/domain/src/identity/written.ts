import { NBSP } from '../format';
import { formatEmail } from '../inputs/email';
import { isEmail } from '../inputs/identifier';
import { shortCompanyName } from '../loans/shortName';
import type { User } from './model';

/** A phone as `+7 900 000-12-34`, and an e-mail with its domain in its own alphabet. */
export const formatIdentifier = (identifier: string): string =>
  isEmail(identifier)
    ? formatEmail(identifier)
    : identifier.replace(/^\+7(\d{3})(\d{3})(\d\d)(\d\d)$/, `+7${NBSP}$1${NBSP}$2-$3-$4`);

export const formatPassport = (passport: string): string =>
  `${passport.slice(0, 4)}${NBSP}${passport.slice(4)}`;

/** Until the identity check is sent, a client is known only by the identifier. */
export const nameOfClient = (user: User): string =>
  user.displayName ? shortCompanyName(user.displayName) : formatIdentifier(user.identifier);
