import { StateCard, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Page } from '../../components';
import { useStaff } from '../../hooks';
import { ContractsCard } from '../contracts/ContractsCard';
import { PayOutFeesButton } from './PayOutFeesButton';
import { PeriodFigures } from './PeriodFigures';
import { PeriodPicker, useReportPeriod } from './PeriodPicker';
import { reportStrings } from './strings';

export function ReportsScreen(): ReactNode {
  const t = useStrings(reportStrings);
  const period = useReportPeriod();
  const seesFigures = useStaff().holds('treasury');
  return (
    <Page {...(seesFigures && { subtitle: t('subtitle'), actions: <PayOutFeesButton /> })}>
      <PeriodPicker />
      {!period && <StateCard icon="calendar-outline" title={t('noPeriod')} />}
      {period && seesFigures && <PeriodFigures period={period} />}
      {period && <ContractsCard period={period} />}
    </Page>
  );
}
