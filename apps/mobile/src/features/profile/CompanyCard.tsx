import { companyOf, profileOf, useDocument } from '@lepta/client';
import { Card, DividedList, LabelValueRow, QueryContent, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks';
import { profileStrings } from './strings';

export function CompanyCard(): ReactNode {
  const t = useStrings(profileStrings);
  const { id } = useMe();
  const query = useDocument(companyOf(id));
  const representative = useDocument(profileOf(id)).data;
  return (
    <QueryContent query={query}>
      {(company) =>
        company && (
          <Card title={t('section.company')} gap={4}>
            <DividedList>
              <LabelValueRow label={t('company.name')} value={company.name} />
              <LabelValueRow label={t('company.inn')} value={company.inn} />
              <LabelValueRow label={t('company.ogrn')} value={company.ogrn} />
              {representative && (
                <LabelValueRow label={t('company.representative')} value={representative.fullName} />
              )}
            </DividedList>
          </Card>
        )
      }
    </QueryContent>
  );
}
