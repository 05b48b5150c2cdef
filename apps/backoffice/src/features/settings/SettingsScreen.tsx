import { feeSettings, operatorSettings, useDocument, workingDays } from '@lepta/client';
import { TAX_SETTINGS_ID } from '@lepta/domain';
import { Grid, QueryContent, Stack, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Page } from '../../components';
import { ProposalWatch } from '../approvals/ProposalWatch';
import { RecordProposals } from '../approvals/RecordProposals';
import { TaxSettingsCards } from '../tax/TaxSettingsCards';
import { BankCard } from './bankCards';
import { CalendarCard } from './CalendarCard';
import { DirectoryCard } from './DirectoryCard';
import { OperatorCard } from './OperatorCard';
import { settingsStrings } from './strings';
import { TariffCard } from './TariffCard';

export function SettingsScreen(): ReactNode {
  const t = useStrings(settingsStrings);
  const settings = useDocument(operatorSettings());
  const fees = useDocument(feeSettings());
  const calendar = useDocument(workingDays());
  return (
    <Page subtitle={t('subtitle')}>
      <ProposalWatch>
        <RecordProposals subjectId="operator" />
        <RecordProposals subjectId={TAX_SETTINGS_ID} />
      </ProposalWatch>
      <QueryContent query={settings}>
        {(operator) => (
          <Grid minWidth={420} gap={20}>
            <Stack gap={20}>
              <OperatorCard operator={operator} />
              {operator && <TaxSettingsCards />}
            </Stack>
            <Stack gap={20}>
              {operator && <BankCard bank={operator.bank} name="bank" />}
              {operator && <TariffCard tariff={operator.tariff} />}
              {operator && (
                <QueryContent query={fees}>
                  {(saved) => <BankCard bank={saved?.bank ?? null} name="feeAccount" />}
                </QueryContent>
              )}
              <DirectoryCard />
            </Stack>
          </Grid>
        )}
      </QueryContent>
      <QueryContent query={calendar}>{(saved) => <CalendarCard saved={saved} />}</QueryContent>
    </Page>
  );
}
