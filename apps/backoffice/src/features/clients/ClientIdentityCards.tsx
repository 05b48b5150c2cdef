import { companyOf, passportOf, profileOf, useDocument } from '@lepta/client';
import type { User } from '@lepta/domain';
import { FailureBanner, IdentityCards, QueryContent, StateCard, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useStaff } from '../../hooks';
import { clientsStrings } from './strings';

/** A client's identity check. Only compliance and admins may read the passport. */
export function ClientIdentityCards({ user }: { user: User }): ReactNode {
  const t = useStrings(clientsStrings);
  const profile = useDocument(profileOf(user.id));
  const company = useDocument(user.kind === 'person' ? null : companyOf(user.id));
  const passport = useDocument(useStaff().holds('compliance') ? passportOf(user.id) : null);
  return (
    <>
      <FailureBanner error={company.error ?? passport.error} />
      <QueryContent query={profile}>
        {(sent) =>
          sent ? (
            <IdentityCards
              user={user}
              profile={sent}
              company={company.data}
              passport={passport.data?.passport}
            />
          ) : (
            <StateCard icon="card-account-details-outline" title={t('noAnswers')} />
          )
        }
      </QueryContent>
    </>
  );
}
