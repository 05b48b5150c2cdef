import { taxSettings, useDocument } from '@lepta/client';
import {
  isTaxResident,
  rubles,
  taxOnBase,
  taxOwedFor,
  taxPeriodOf,
  taxRatesMet,
  taxScaleOf,
  yearOf,
  type Wallet,
} from '@lepta/domain';
import {
  Card,
  clientStrings,
  DividedList,
  Hero,
  LabelValueRow,
  Text,
  useFormat,
  useStrings,
  useUnmaskedFormat,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { SavePdfButton } from '@/features/documents/SavePdfButton';
import { useToday } from '@/hooks';
import { taxStrings } from './strings';

export interface TaxYearProps {
  wallet: Wallet;
  year: number;
}

export function TaxHero({ wallet, year }: TaxYearProps): ReactNode {
  const t = useStrings(taxStrings);
  const label = useStrings(clientStrings);
  const { money, percent } = useFormat();
  const { base = 0, withheld = 0 } = wallet.taxYears?.[year] ?? {};
  const rates = taxRatesMet(wallet, year);
  const rate = [...new Set([Math.min(...rates), Math.max(...rates)])].map((each) => percent(each)).join('–');
  return (
    <Hero
      testID="tax-withheld"
      label={t('withheldIn', { year })}
      value={money(withheld)}
      caption={t('atRate', { status: label(`resident.${isTaxResident(wallet, year)}`), rate })}
    >
      <DividedList>
        <LabelValueRow testID="tax-base" label={t('gross')} value={money(base)} />
        <LabelValueRow label={t('net')} value={money(base - withheld)} />
      </DividedList>
    </Hero>
  );
}

/** How the year's tax differs from what has been withheld. Kopecks of rounding are not worth a card. */
export function SettlingCard({ wallet, year }: TaxYearProps): ReactNode {
  const t = useStrings(taxStrings);
  const { money } = useFormat();
  const { to } = taxPeriodOf(useToday());
  const { base = 0, unwithheld = 0 } = wallet.taxYears?.[year] ?? {};
  const gap = unwithheld || taxOwedFor(wallet, year);
  if (!unwithheld && Math.abs(gap) < rubles(1)) return null;
  const kind = unwithheld ? 'unwithheld' : gap > 0 ? 'owed' : 'excess';
  return (
    <Card testID="tax-gap" title={t(`${kind}.title`)} gap={4}>
      <DividedList>
        <LabelValueRow label={t('due')} value={money(taxOnBase(wallet, year, base))} />
        <LabelValueRow strong label={t(`${kind}.label`)} value={money(Math.abs(gap))} />
      </DividedList>
      <Text variant="caption" color="secondary">
        {t(`${kind}.hint`, { date: to })}
      </Text>
    </Card>
  );
}

export function CertificateCard({ year }: { year: number }): ReactNode {
  const t = useStrings(taxStrings);
  const { startsOn, endsOn } = useDocument(taxSettings()).data ?? {};
  const lines = [
    t('certificate.hint'),
    startsOn && startsOn > `${year}-01-01` && t('certificate.since', { date: startsOn }),
    endsOn && yearOf(endsOn) <= year && t('certificate.until', { date: endsOn }),
  ];
  return (
    <Card title={t('certificate.title', { year })}>
      <Text color="secondary">{lines.filter(Boolean).join(' ')}</Text>
      <SavePdfButton variant="filled" paper={{ kind: 'tax', year }} />
    </Card>
  );
}

export function RulesCard({ year }: { year: number }): ReactNode {
  const t = useStrings(taxStrings);
  const label = useStrings(clientStrings);
  const { compactMoney, percent } = useUnmaskedFormat();
  const { resident, nonResident } = taxScaleOf(year);
  return (
    <Card title={t('rules.title')}>
      <Text color="secondary">{t('rules.withheld')}</Text>
      <Text color="secondary">{t('rules.sales')}</Text>
      <DividedList>
        {resident.map(({ above, rate }) => (
          <LabelValueRow
            key={rate}
            label={above ? t('rules.above', { amount: compactMoney(above) }) : label('resident.true')}
            value={percent(rate)}
          />
        ))}
        <LabelValueRow label={label('resident.false')} value={percent(nonResident)} />
      </DividedList>
    </Card>
  );
}
