import { StateCard, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Page } from '../../components';
import { PayOutFeesButton } from './PayOutFeesButton';
import { PeriodFigures } from './PeriodFigures';
import { PeriodPicker, useReportPeriod } from './PeriodPicker';
import { reportStrings } from './strings';

export function ReportsScreen(): ReactNode {
  const t = useStrings(reportStrings);
  const period = useReportPeriod();
  return (
    <Page subtitle={t('subtitle')} actions={<PayOutFeesButton />}>
      <PeriodPicker />
      {!period && <StateCard icon="calendar-outline" title={t('noPeriod')} />}
      {period && <PeriodFigures period={period} />}
    </Page>
  );
}
