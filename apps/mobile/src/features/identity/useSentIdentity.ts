import { companyOf, loansOfBorrower, passportOf, profileOf, useDocument, useList } from '@lepta/client';
import type { Company, Kopecks, PersonProfile } from '@lepta/domain';
import type { Loadable } from '@lepta/ui';
import { useState } from 'react';
import { useMe } from '@/hooks';

export interface SentIdentity {
  profile: PersonProfile;
  company?: Company | null;
  passport?: string;
  requestedAmount?: Kopecks;
}

/**
 * The last identity check that was sent. The passport and the amount are read only to correct a rejected one.
 * Mount it anew for each check.
 */
export function useSentIdentity(): Loadable<SentIdentity> {
  const { id, kind, role, kycStatus } = useMe();
  const correcting = kycStatus === 'rejected';
  const profile = useDocument(kycStatus === 'none' ? null : profileOf(id));
  const company = useDocument(kind === 'person' ? null : companyOf(id));
  const passport = useDocument(correcting ? passportOf(id) : null);
  const drafts = useList(correcting && role === 'borrower' ? loansOfBorrower(id, ['draft']) : null);

  // The cache may hold an earlier check, and a form keeps what it starts from, so a correction waits for the server.
  const awaited = [profile, company, passport, drafts].filter(
    (query) =>
      query.isEnabled &&
      (correcting ? !query.isFetchedAfterMount || query.isError : query.data === undefined),
  );
  const sent =
    profile.data && awaited.length === 0
      ? {
          profile: profile.data,
          company: company.data,
          passport: passport.data?.passport,
          requestedAmount: drafts.data?.[0]?.amount,
        }
      : undefined;
  // A later read that fails must not take the form away.
  const [first, setFirst] = useState(sent);
  if (sent && !first) setFirst(sent);

  return {
    data: sent ?? first,
    isError: awaited.some(({ isError }) => isError),
    isPaused: awaited.some(({ isPaused }) => isPaused),
    refetch: () => awaited.map(({ refetch }) => refetch()),
  };
}
