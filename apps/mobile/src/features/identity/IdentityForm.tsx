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
import { CompanyFields, ContactFields, PersonFields } from './fields';
import { identityStrings } from './strings';
import { useIdentityForm } from './useIdentityForm';
import type { SentIdentity } from './useSentIdentity';

const KINDS = ['person', 'company'] as const;

const startingAnswers = (me: User, sent: SentIdentity | undefined, format: Format): IdentityAnswers => ({
  kind: me.role === 'borrower' ? 'company' : me.kind,
  company: {
    name: sent?.company?.name ?? '',
    inn: sent?.company?.inn ?? '',
    ogrn: sent?.company?.ogrn ?? '',
  },
  requestedAmount: sent?.requestedAmount ? format.typedMoney(sent.requestedAmount) : '',
  fullName: sent?.profile.fullName ?? '',
  birthDate: sent ? format.numericDay(sent.profile.birthDate) : '',
  passport: sent?.passport ? formatPassport(sent.passport) : '',
  inn: sent?.profile.inn ?? '',
  phone: formatIdentifier(me.phone ?? ''),
  email: formatIdentifier(me.email ?? ''),
  consentsToPersonalData: false,
  acceptsRulesAndRisks: false,
});

/** A first identity check, or the correction of the one that was `sent`. */
export function IdentityForm({ sent }: { sent?: SentIdentity }): ReactNode {
  const t = useStrings(identityStrings);
  const label = useStrings(clientStrings);
  const me = useMe();
  const offline = useConnection() === 'offline';
  const { control, send, sending, invalid, error } = useIdentityForm(startingAnswers(me, sent, useFormat()));
  const isCompany = useWatch({ control, name: 'kind' }) === 'company';
  return (
    <>
      {me.role === 'investor' && (
        <FormChoice
          control={control}
          name="kind"
          label={t('investAs')}
          options={KINDS.map((value) => ({ value, label: label(`kind.${value}`) }))}
        />
      )}
      {isCompany && <CompanyFields control={control} />}
      <PersonFields control={control} title={label(isCompany ? 'representative' : 'person')} />
      <ContactFields control={control} />
      <ConsentsCard control={control} />
      {invalid ? <Banner tone="error" message={t('fixErrors')} /> : <FailureBanner error={error} />}
      <Button size="lg" title={t('send')} loading={sending} disabled={offline} onPress={send} />
    </>
  );
}
