import { useConnection } from '@lepta/client';
import { formatIdentifier, formatPassport, type IdentityAnswers, type User } from '@lepta/domain';
import {
  Banner,
  Button,
  clientStrings,
  FailureBanner,
  type Format,
  FormChoice,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useMe } from '@/hooks';
import { ConsentsCard } from './ConsentsCard';
import { CompanyFields, ContactFields, PersonFields, ProprietorFields, ResidencyFields } from './fields';
import { identityStrings } from './strings';
import { useIdentityForm } from './useIdentityForm';
import type { SentIdentity } from './useSentIdentity';

const KINDS = { investor: ['person', 'company'], borrower: ['company', 'proprietor'] } as const;

const companyAnswers = (company: SentIdentity['company']): IdentityAnswers['company'] => ({
  name: company?.name ?? '',
  inn: company?.inn ?? '',
  ogrn: company?.ogrn ?? '',
});

const startingAnswers = (me: User, sent: SentIdentity | undefined, format: Format): IdentityAnswers => ({
  kind: me.role === 'borrower' && me.kind === 'person' ? 'company' : me.kind,
  company: companyAnswers(me.kind === 'company' ? sent?.company : null),
  ogrnip: (me.kind === 'proprietor' && sent?.company?.ogrn) || '',
  requestedAmount: sent?.requestedAmount ? format.typedMoney(sent.requestedAmount) : '',
  fullName: sent?.profile.fullName ?? '',
  birthDate: sent ? format.numericDay(sent.profile.birthDate) : '',
  passport: sent?.passport ? formatPassport(sent.passport) : '',
  inn: sent?.profile.inn ?? '',
  phone: formatIdentifier(me.phone ?? ''),
  email: formatIdentifier(me.email ?? ''),
  taxResident: sent?.profile.taxResident ?? true,
  consentsToPersonalData: false,
  consentsToShowName: false,
  acceptsRulesAndRisks: false,
});

/** A first identity check, or the correction of the one that was `sent`. */
export function IdentityForm({ sent }: { sent?: SentIdentity }): ReactNode {
  const t = useStrings(identityStrings);
  const label = useStrings(clientStrings);
  const me = useMe();
  const offline = useConnection() === 'offline';
  const { control, send, sending, invalid, error } = useIdentityForm(startingAnswers(me, sent, useFormat()));
  const kind = useWatch({ control, name: 'kind' });
  return (
    <>
      {me.role && (
        <FormChoice
          control={control}
          name="kind"
          label={t(`who.${me.role}`)}
          options={KINDS[me.role].map((value) => ({ value, label: label(`kind.${value}`) }))}
        />
      )}
      {kind === 'company' && <CompanyFields control={control} />}
      {kind === 'proprietor' && <ProprietorFields control={control} />}
      <PersonFields control={control} title={label(kind === 'company' ? 'representative' : 'person')} />
      {kind === 'person' && <ResidencyFields control={control} />}
      <ContactFields control={control} />
      <ConsentsCard control={control} />
      {invalid ? <Banner tone="error" message={t('fixErrors')} /> : <FailureBanner error={error} />}
      <Button size="lg" title={t('send')} loading={sending} disabled={offline} onPress={send} />
    </>
  );
}
