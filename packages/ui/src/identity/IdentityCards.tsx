import { formatIdentifier, formatPassport, type Company, type PersonProfile, type User } from '@lepta/domain';
import type { ReactNode } from 'react';
import { Card } from '../display/Card';
import { Fact } from '../display/rows';
import { useFormat } from '../i18n/i18n';
import { useStrings } from '../i18n/strings';
import { Ruled } from '../primitives/layout';
import { clientStrings } from './strings';

interface IdentityCardsProps {
  user: User;
  profile: PersonProfile;
  company?: Company | null;
  passport?: string;
}

/** What a client gave in the identity check. */
export function IdentityCards({ user, profile, company, passport }: IdentityCardsProps): ReactNode {
  const t = useStrings(clientStrings);
  const format = useFormat();
  return (
    <>
      {company && (
        <Card title={t('company')} gap={4}>
          <Ruled>
            <Fact label={t('companyName')} value={company.name} />
            <Fact label={t('inn')} value={company.inn} />
            <Fact label={t('ogrn')} value={company.ogrn} />
          </Ruled>
        </Card>
      )}
      <Card title={t(user.kind === 'company' ? 'representative' : 'person')} gap={4}>
        <Ruled>
          <Fact label={t('fullName')} value={profile.fullName} />
          <Fact label={t('birthDate')} value={format.numericDay(profile.birthDate)} />
          {!!passport && <Fact label={t('passport')} value={formatPassport(passport)} />}
          <Fact label={t('inn')} value={profile.inn} />
          {!!user.phone && <Fact label={t('phone')} value={formatIdentifier(user.phone)} />}
          {!!user.email && <Fact label={t('email')} value={formatIdentifier(user.email)} />}
        </Ruled>
      </Card>
    </>
  );
}
