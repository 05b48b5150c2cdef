import { moscowDay, taxYearsOf, yearOf } from '@lepta/domain';
import { ChoiceChips, QueryContent, StateCard, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components';
import { CertificateCard, RulesCard, SettlingCard, TaxHero } from '@/features/tax/cards';
import { ResidencyCard } from '@/features/tax/ResidencyCard';
import { taxStrings } from '@/features/tax/strings';
import { useMe, useToday, useWallet } from '@/hooks';

function PersonsTax(): ReactNode {
  const t = useStrings(taxStrings);
  const query = useWallet();
  const thisYear = yearOf(useToday());
  const [year, setYear] = useState(thisYear);
  const first = Math.min(yearOf(moscowDay(useMe().createdAt)), ...taxYearsOf(query.data ?? {}));
  const years = Array.from({ length: thisYear - first + 1 }, (_, back) => thisYear - back);
  return (
    <QueryContent query={query}>
      {(wallet) =>
        wallet ? (
          <>
            {years.length > 1 && (
              <ChoiceChips
                scroll
                label={t('year')}
                options={years.map((value) => ({ value, label: String(value) }))}
                value={year}
                onChange={setYear}
              />
            )}
            <TaxHero wallet={wallet} year={year} />
            <SettlingCard wallet={wallet} year={year} />
            <CertificateCard year={year} />
            {year === thisYear && <ResidencyCard wallet={wallet} year={year} />}
            <RulesCard year={year} />
          </>
        ) : (
          <RulesCard year={year} />
        )
      }
    </QueryContent>
  );
}

export function TaxScreen(): ReactNode {
  const t = useStrings(taxStrings);
  return (
    <Screen title={t('title')}>
      {useMe().kind === 'person' ? (
        <PersonsTax />
      ) : (
        <StateCard icon="domain" title={t('company.title')} hint={t('company.hint')} />
      )}
    </Screen>
  );
}
