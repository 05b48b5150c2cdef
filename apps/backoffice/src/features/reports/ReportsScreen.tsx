import { StateCard, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Page } from '../../components';
import { PeriodPicker, useReportPeriod } from './PeriodPicker';
import { reportStrings } from './strings';

export function ReportsScreen(): ReactNode {
  const t = useStrings(reportStrings);
  const period = useReportPeriod();
  return (
    <Page subtitle={t('subtitle')}>
      <PeriodPicker />
      {!period && <StateCard icon="calendar-outline" title={t('noPeriod')} />}
    </Page>
  );
}
