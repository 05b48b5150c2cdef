import { taxPeriods, taxSettings, useDocument, useList } from '@lepta/client';
import { endsTaxYear, sum, taxPeriodName, type TaxPeriod } from '@lepta/domain';
import { Banner, FigureTile, Grid, Hero, QueryContent, StateCard, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Link, Page, SectionTabs } from '../../components';
import { useToday } from '../../hooks';
import { AdvanceBanner } from './paying';
import { PeriodsTable } from './PeriodsTable';
import { unpaidOf } from './standing';
import { taxStrings } from './strings';
import { useLeftOut } from './useLeftOut';
import { useRunningTax } from './useRunningTax';
import { YearsTable } from './YearsTable';

function SettingsBanners(): ReactNode {
  const t = useStrings(taxStrings);
  const today = useToday();
  const settings = useDocument(taxSettings()).data;
  if (settings === undefined) return null;
  const { startsOn, endsOn, treasury } = settings ?? {};
  return (
    <>
      {!treasury && (
        <Banner tone="warning" title={t('noTreasury')} message={t('noTreasuryHint')}>
          <Link to={['Settings']}>{t('toSettings')}</Link>
        </Banner>
      )}
      {!!startsOn && startsOn > today && <Banner message={t('notStarted', { date: startsOn })} />}
      {!!endsOn && endsOn < today && <Banner message={t('ended', { date: endsOn })} />}
    </>
  );
}

function TaxHero({ periods }: { periods: TaxPeriod[] }): ReactNode {
  const t = useStrings(taxStrings);
  const { money, numericDay } = useFormat();
  const today = useToday();
  const running = useRunningTax(periods);
  const leftOut = useLeftOut();
  const settled = leftOut.from ? 'notAllCounted' : 'nothingUnpaid';
  const date = periods.findLast((period) => unpaidOf(period) > 0)?.deadline;
  const isLate = !!date && date < today;
  const unpaid = sum(periods.map(unpaidOf));
  const amount = sum(periods.filter(({ deadline }) => deadline === date).map(unpaidOf));
  const share = amount < unpaid ? 'part' : 'whole';
  return (
    <>
      <Hero
        label={t('unpaid')}
        value={money(unpaid)}
        caption={date ? t(`${share}.${isLate ? 'wasDue' : 'dueBy'}`, { date, amount }) : t(settled)}
        tone={isLate ? 'error' : undefined}
        testID="unpaid-tax"
      >
        <Grid minWidth={200}>
          <FigureTile
            label={t('running')}
            value={taxPeriodName(running)}
            caption={t('whole.dueBy', { date: running.deadline })}
          />
          <FigureTile
            label={t('withheldSince', { date: numericDay(running.since) })}
            value={running.withheld === undefined ? '—' : money(running.withheld)}
            caption={t('provisional')}
            testID="running-tax"
          />
          <FigureTile
            label={t('inFlight')}
            value={money(sum(periods.map(({ sent, paid }) => sent - paid)))}
            caption={t('inFlightHint')}
          />
        </Grid>
      </Hero>
      {!!leftOut.from && (
        <Banner
          tone="error"
          title={t('leftOut', { wallets: leftOut.wallets })}
          message={t('leftOutHint', { date: leftOut.from })}
        >
          <Link to={['Overview']}>{t('toOverview')}</Link>
        </Banner>
      )}
      {endsTaxYear(running) && running.expected > 0 && <AdvanceBanner running={running} />}
    </>
  );
}

export function TaxScreen(): ReactNode {
  const t = useStrings(taxStrings);
  return (
    <Page subtitle={t('subtitle')}>
      <SettingsBanners />
      <QueryContent query={useList(taxPeriods())}>
        {(periods) => (
          <>
            <TaxHero periods={periods} />
            {periods.length === 0 ? (
              <StateCard icon="percent-outline" title={t('empty')} hint={t('emptyHint')} />
            ) : (
              <SectionTabs
                views={[
                  { value: 'periods', label: t('periods'), content: <PeriodsTable periods={periods} /> },
                  { value: 'years', label: t('years'), content: <YearsTable periods={periods} /> },
                ]}
              />
            )}
          </>
        )}
      </QueryContent>
    </Page>
  );
}
