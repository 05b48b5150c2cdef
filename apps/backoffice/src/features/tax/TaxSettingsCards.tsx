import { pendingProposals, taxSettings, useDocument, useList, useListedBank } from '@lepta/client';
import { NO_TREASURY, taxDatesInput, treasuryInput, type TaxSettings } from '@lepta/domain';
import {
  BankFields,
  Card,
  DividedList,
  FormText,
  LabelValueRow,
  QueryContent,
  Text,
  useFormat,
  useStrings,
  type Bound,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { CommandButton } from '../../components';
import { taxSettingsStrings } from './settingsStrings';

const DATES = ['startsOn', 'endsOn'] as const;
const DETAILS = ['name', 'inn', 'kpp', 'bankName', 'bik', 'corrAccount', 'account'] as const;

interface CardProps {
  settings: TaxSettings | null;
  changing: boolean;
}

function DatesCard({ settings, changing }: CardProps): ReactNode {
  const t = useStrings(taxSettingsStrings);
  const { numericDay } = useFormat();
  const { startsOn = null, endsOn = null } = settings ?? {};
  const written = {
    startsOn: startsOn ? numericDay(startsOn) : '',
    endsOn: endsOn ? numericDay(endsOn) : '',
  };
  const edit = (
    <CommandButton
      command="proposeTaxDates"
      variant="tinted"
      size="sm"
      disabled={changing}
      title={t('dates.edit')}
      message={t('dates.message')}
      seen={{ startsOn, endsOn }}
      editing={{ describe: (dates) => Object.fromEntries(DATES.map((name) => [t(name), dates[name] ?? ''])) }}
      confirmTitle={t('send')}
      schema={taxDatesInput}
      defaults={written}
      ready={({ isDirty }) => isDirty}
      input={(dates) => dates}
    >
      {({ control }) =>
        DATES.map((name) => (
          <FormText
            key={name}
            control={control}
            name={name}
            label={t(name)}
            hint={t(`hint.${name}`)}
            autoComplete="off"
          />
        ))
      }
    </CommandButton>
  );
  return (
    <Card title={t('dates.title')} action={edit} gap={4}>
      <DividedList>
        {DATES.map((name) => (
          <LabelValueRow key={name} label={t(name)} value={written[name] || t(`open.${name}`)} />
        ))}
      </DividedList>
    </Card>
  );
}

function TreasuryFields({ control }: Pick<Bound<typeof NO_TREASURY>, 'control'>): ReactNode {
  const t = useStrings(taxSettingsStrings);
  const lookup = useListedBank(useWatch({ control, name: 'bik' }));
  return (
    <>
      {(['name', 'inn', 'kpp', 'bik'] as const).map((name) => (
        <FormText key={name} control={control} name={name} label={t(name)} autoComplete="off" />
      ))}
      <BankFields control={control} lookup={lookup} />
      <FormText control={control} name="account" label={t('account')} autoComplete="off" />
    </>
  );
}

function TreasuryCard({ settings, changing }: CardProps): ReactNode {
  const t = useStrings(taxSettingsStrings);
  const treasury = settings?.treasury ?? null;
  const edit = (
    <CommandButton
      command="proposeTreasury"
      variant="tinted"
      size="sm"
      disabled={changing}
      title={t(treasury ? 'treasury.edit' : 'treasury.enter')}
      message={t('treasury.message')}
      seen={{ treasury }}
      editing={{ describe: (details) => Object.fromEntries(DETAILS.map((name) => [t(name), details[name]])) }}
      confirmTitle={t('send')}
      schema={treasuryInput}
      defaults={treasury ?? NO_TREASURY}
      ready={({ isDirty }) => isDirty}
      input={(details) => details}
    >
      {({ control }) => <TreasuryFields control={control} />}
    </CommandButton>
  );
  return (
    <Card title={t('treasury.title')} action={edit} gap={4}>
      {treasury ? (
        <DividedList>
          {DETAILS.map((name) => (
            <LabelValueRow key={name} label={t(name)} value={treasury[name]} />
          ))}
        </DividedList>
      ) : (
        <Text color="faint">{t('treasury.unset')}</Text>
      )}
    </Card>
  );
}

export function TaxSettingsCards(): ReactNode {
  const waiting = useList(pendingProposals(['proposeTaxDates', 'proposeTreasury'])).data ?? [];
  const proposed = waiting.map(({ command }) => command);
  return (
    <QueryContent query={useDocument(taxSettings())}>
      {(settings) => (
        <>
          <DatesCard settings={settings} changing={proposed.includes('proposeTaxDates')} />
          <TreasuryCard settings={settings} changing={proposed.includes('proposeTreasury')} />
        </>
      )}
    </QueryContent>
  );
}
