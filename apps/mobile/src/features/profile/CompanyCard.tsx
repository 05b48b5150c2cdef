import { companyOf, profileOf, useDocument } from '@lepta/client';
import { Card, Fact, Loaded, Ruled, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks';
import { profileStrings } from './strings';

export function CompanyCard(): ReactNode {
  const t = useStrings(profileStrings);
  const { id } = useMe();
  const query = useDocument(companyOf(id));
  const representative = useDocument(profileOf(id)).data;
  return (
    <Loaded query={query}>
      {(company) =>
        company && (
          <Card title={t('section.company')} gap={4}>
            <Ruled>
              <Fact label={t('company.name')} value={company.name} />
              <Fact label={t('company.inn')} value={company.inn} />
              <Fact label={t('company.ogrn')} value={company.ogrn} />
              {representative && <Fact label={t('company.representative')} value={representative.fullName} />}
            </Ruled>
          </Card>
        )
      }
    </Loaded>
  );
}
