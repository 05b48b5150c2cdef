import type { Business } from '@lepta/domain';
import { Card, clientStrings, declaredStrings, DividedList, LabelValueRow, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { businessStrings } from './strings';

export function AgeRow({ years: count }: { years: number }): ReactNode {
  const t = useStrings(businessStrings);
  return (
    <LabelValueRow label={t('age.label')} value={count > 0 ? t('age.years', { count }) : t('age.young')} />
  );
}

export function BusinessCard({ business }: { business: Business }): ReactNode {
  const t = useStrings(businessStrings);
  const label = useStrings(clientStrings);
  const declared = useStrings(declaredStrings);
  const { name, kind, inn, ogrn, industry, region, describedOn } = business;
  return (
    <Card gap={4} title={t('about.title')} subtitle={t('about.subtitle', { date: describedOn })}>
      <DividedList>
        <LabelValueRow label={t('about.name')} value={name} />
        <LabelValueRow label={label('inn')} value={inn} />
        <LabelValueRow label={label(kind === 'proprietor' ? 'ogrnip' : 'ogrn')} value={ogrn} />
        {industry && (
          <LabelValueRow label={declared('field.industry')} value={declared(`industry.${industry}`)} />
        )}
        {region && <LabelValueRow label={declared('field.region')} value={declared(`region.${region}`)} />}
        <AgeRow years={business.yearsInBusiness} />
      </DividedList>
    </Card>
  );
}
