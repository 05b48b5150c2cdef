import { houseAccounts, latestReconciliation, useList } from '@lepta/client';
import { sum, type HouseAccount } from '@lepta/domain';
import { Banner, FigureTile, Grid, Hero, QueryContent, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { overviewStrings } from './strings';

export function MoneyHero(): ReactNode {
  const t = useStrings(overviewStrings);
  const { money } = useFormat();
  const accounts = useList(houseAccounts());
  const checked = useList(latestReconciliation()).data?.[0];
  const held = (name: HouseAccount): number => accounts.data?.find(({ id }) => id === name)?.balance ?? 0;
  return (
    <QueryContent query={accounts}>
      {(all) => (
        <>
          {!!checked?.difference && <Banner tone="error" message={t('difference', checked)} />}
          <Hero
            label={t('bank')}
            value={money(-held('bank'))}
            caption={checked?.difference === 0 ? t('reconciled', checked) : undefined}
          >
            <Grid minWidth={150}>
              {/* The ledger sums to zero, so what the house accounts leave is on wallets and loans. */}
              <FigureTile label={t('clients')} value={money(-sum(all.map(({ balance }) => balance)))} />
              {(['payouts', 'unmatched', 'taxDue', 'operator'] as const).map((name) => (
                <FigureTile key={name} label={t(name)} value={money(held(name))} />
              ))}
            </Grid>
          </Hero>
        </>
      )}
    </QueryContent>
  );
}
