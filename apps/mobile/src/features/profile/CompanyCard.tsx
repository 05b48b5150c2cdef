import { companyOf, profileOf, useDocument } from '@lepta/client';
import { Card, clientStrings, DividedList, LabelValueRow, QueryContent, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks';
import { profileStrings } from './strings';

export function CompanyCard(): ReactNode {
  const t = useStrings(profileStrings);
  const label = useStrings(clientStrings);
  const { id, kind } = useMe();
  const isCompany = kind === 'company';
  const query = useDocument(companyOf(id));
  const representative = useDocument(isCompany ? profileOf(id) : null).data;
  return (
    <QueryContent query={query}>
      {(company) =>
        company && (
          <Card title={label(isCompany ? 'company' : 'proprietor')} gap={4}>
            <DividedList>
              {isCompany && <LabelValueRow label={t('company.name')} value={company.name} />}
              <LabelValueRow label={label('inn')} value={company.inn} />
              <LabelValueRow label={label(isCompany ? 'ogrn' : 'ogrnip')} value={company.ogrn} />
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
