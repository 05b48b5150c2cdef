import {
  formatIdentifier,
  formatPassport,
  moscowDay,
  type Company,
  type PersonProfile,
  type User,
} from '@lepta/domain';
import type { ReactNode } from 'react';
import { Card } from '../display/Card';
import { LabelValueRow } from '../display/rows';
import { useFormat } from '../i18n/i18n';
import { useStrings } from '../i18n/strings';
import type { IconName } from '../primitives/Icon';
import { DividedList } from '../primitives/layout';
import { clientStrings } from './strings';

export const CLIENT_ICONS: Record<User['kind'], IconName> = {
  person: 'account-outline',
  proprietor: 'storefront-outline',
  company: 'domain',
};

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
      {company && user.kind === 'proprietor' && (
        <Card title={t('proprietor')} gap={4}>
          <DividedList>
            <LabelValueRow label={t('ogrnip')} value={company.ogrn} />
            {!!company.nameConsentAt && (
              <LabelValueRow
                label={t('nameConsent')}
                value={format.numericDay(moscowDay(company.nameConsentAt))}
              />
            )}
          </DividedList>
        </Card>
      )}
      {company && user.kind === 'company' && (
        <Card title={t('company')} gap={4}>
          <DividedList>
            <LabelValueRow label={t('companyName')} value={company.name} />
            <LabelValueRow label={t('inn')} value={company.inn} />
            <LabelValueRow label={t('ogrn')} value={company.ogrn} />
          </DividedList>
        </Card>
      )}
      <Card title={t(user.kind === 'company' ? 'representative' : 'person')} gap={4}>
        <DividedList>
          <LabelValueRow label={t('fullName')} value={profile.fullName} />
          <LabelValueRow label={t('birthDate')} value={format.numericDay(profile.birthDate)} />
          {!!passport && <LabelValueRow label={t('passport')} value={formatPassport(passport)} />}
          <LabelValueRow label={t('inn')} value={profile.inn} />
          {profile.taxResident !== undefined && user.kycStatus !== 'approved' && (
            <LabelValueRow label={t('taxStatus')} value={t(`resident.${profile.taxResident}`)} />
          )}
          {!!user.phone && <LabelValueRow label={t('phone')} value={formatIdentifier(user.phone)} />}
          {!!user.email && <LabelValueRow label={t('email')} value={formatIdentifier(user.email)} />}
          {user.formerContacts?.map((contact) => (
            <LabelValueRow key={contact} label={t('formerContact')} value={formatIdentifier(contact)} />
          ))}
        </DividedList>
      </Card>
    </>
  );
}
