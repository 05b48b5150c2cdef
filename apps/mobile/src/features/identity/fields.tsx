import { addMonths, isEmail, LOAN_LIMITS, taxScaleOf, yearOf } from '@lepta/domain';
import { Card, clientStrings, FormChoice, FormMoney, FormText, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { FormDate } from '@/components';
import { useMe, useToday } from '@/hooks';
import { identityStrings } from './strings';
import type { IdentityControl } from './useIdentityForm';

interface FieldsProps {
  control: IdentityControl;
}

const DIGITS = { inputMode: 'numeric', autoComplete: 'off' } as const;
/** Where the calendar opens, to save scrolling. */
const TYPICAL_AGE = 35;

function RequestedAmountField({ control }: FieldsProps): ReactNode {
  const t = useStrings(identityStrings);
  return (
    <FormMoney
      control={control}
      name="requestedAmount"
      label={t('requestedAmount')}
      hint={t('requestedAmountHint', LOAN_LIMITS.amount)}
    />
  );
}

export function CompanyFields({ control }: FieldsProps): ReactNode {
  const t = useStrings(identityStrings);
  const label = useStrings(clientStrings);
  const { role } = useMe();
  return (
    <Card title={label('company')} gap={16}>
      <FormText
        control={control}
        name="company.name"
        label={label('companyName')}
        placeholder={t('companyExample')}
      />
      <FormText
        control={control}
        name="company.inn"
        label={label('companyInn')}
        placeholder={t('digits', { length: 10 })}
        {...DIGITS}
      />
      <FormText
        control={control}
        name="company.ogrn"
        label={label('ogrn')}
        placeholder={t('digits', { length: 13 })}
        {...DIGITS}
      />
      {role === 'borrower' && <RequestedAmountField control={control} />}
    </Card>
  );
}

/** A proprietor's name and INN are among their personal details. */
export function ProprietorFields({ control }: FieldsProps): ReactNode {
  const t = useStrings(identityStrings);
  const label = useStrings(clientStrings);
  return (
    <Card title={label('proprietor')} gap={16}>
      <FormText
        control={control}
        name="ogrnip"
        label={label('ogrnip')}
        placeholder={t('digits', { length: 15 })}
        {...DIGITS}
      />
      <RequestedAmountField control={control} />
    </Card>
  );
}

export function PersonFields({ control, title }: FieldsProps & { title: string }): ReactNode {
  const t = useStrings(identityStrings);
  const label = useStrings(clientStrings);
  const today = useToday();
  return (
    <Card title={title} gap={16}>
      <FormText
        control={control}
        name="fullName"
        label={label('fullName')}
        placeholder={t('asInPassport')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormDate
        control={control}
        name="birthDate"
        label={label('birthDate')}
        likely={addMonths(today, -12 * TYPICAL_AGE)}
      />
      <FormText
        control={control}
        name="passport"
        label={label('passport')}
        placeholder="0000 000000"
        {...DIGITS}
      />
      <FormText
        control={control}
        name="inn"
        label={label('inn')}
        placeholder={t('digits', { length: 12 })}
        {...DIGITS}
      />
    </Card>
  );
}

export function ResidencyFields({ control }: FieldsProps): ReactNode {
  const t = useStrings(identityStrings);
  const label = useStrings(clientStrings);
  const { resident, nonResident } = taxScaleOf(yearOf(useToday()));
  return (
    <Card title={label('taxStatus')} gap={16}>
      <FormChoice
        control={control}
        name="taxResident"
        label={t('residency.question')}
        hint={t('residency.hint', { resident: resident[0].rate, nonResident })}
        options={[true, false].map((value) => ({ value, label: t(`residency.${value}`) }))}
      />
    </Card>
  );
}

export function ContactFields({ control }: FieldsProps): ReactNode {
  const t = useStrings(identityStrings);
  const label = useStrings(clientStrings);
  const byEmail = isEmail(useMe().identifier);
  const verified = { readOnly: true, hint: t('signsIn') };
  return (
    <Card title={t('contacts')} gap={16}>
      <FormText
        control={control}
        name="phone"
        label={label('phone')}
        placeholder="+7 900 000-00-00"
        inputMode="tel"
        autoComplete="tel"
        {...(!byEmail && verified)}
      />
      <FormText
        control={control}
        name="email"
        label={label('email')}
        hint={t('optional')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        {...(byEmail && verified)}
      />
    </Card>
  );
}
