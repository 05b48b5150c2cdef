import { pendingJobs, useList } from '@lepta/client';
import { Grid, QueryContent, Stack, useFormat } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Page } from '../../components';
import { useToday } from '../../hooks';
import { BooksLine } from '../books/BooksLine';
import { JobsCard } from '../jobs/JobsCard';
import { SetAsideCard } from '../jobs/SetAsideCard';
import { TaxReminder } from '../tax/TaxReminder';
import { CalendarBanner } from './CalendarBanner';
import { ArrearsCard, LiveLoansCard } from './loanCards';
import { MoneyHero } from './MoneyHero';
import { QueuesCard } from './QueuesCard';
import { RatingsCard } from './RatingsCard';
import { SetupBanner } from './SetupBanner';
import { ShortfallBanner } from './ShortfallBanner';

export function OverviewScreen(): ReactNode {
  return (
    <Page subtitle={useFormat().longDay(useToday())}>
      <SetupBanner />
      <CalendarBanner />
      <ShortfallBanner />
      <TaxReminder />
      <MoneyHero />
      <SetAsideCard />
      <Grid minWidth={380} gap={20}>
        <Stack gap={20}>
          <BooksLine />
          <QueuesCard />
          <ArrearsCard />
        </Stack>
        <Stack gap={20}>
          <RatingsCard />
          <LiveLoansCard />
          <QueryContent query={useList(pendingJobs())}>
            {(jobs) => <JobsCard jobs={jobs} linked />}
          </QueryContent>
        </Stack>
      </Grid>
    </Page>
  );
}
