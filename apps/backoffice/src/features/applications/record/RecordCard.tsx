import { companyOf, marksOfBusiness, profileOf, useCommandQuery, useDocument } from '@lepta/client';
import { isProprietor, trackRecord, type BorrowerRecords, type Loan, type LoanFile } from '@lepta/domain';
import { Banner, Card, Grid, QueryContent, Spinner, Stack, Text, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Link } from '../../../components';
import { useToday } from '../../../hooks';
import { RecordedLoans } from './RecordedLoans';
import { RecordFigures } from './RecordFigures';
import { recordStrings } from './strings';

const haveSameLoans = ({ company, representative }: BorrowerRecords): boolean =>
  company.length > 0 &&
  company.length === representative.length &&
  company.every(({ id }, index) => id === representative[index]?.id);

function Party({ role, children }: { role: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap={0}>
      <Text variant="caption" color="faint">
        {role}
      </Text>
      {children}
    </Stack>
  );
}

/** How the business, and whoever applied for it, have repaid their other loans, on any account. */
export function RecordCard({ loan, file }: { loan: Loan; file: LoanFile }): ReactNode {
  const t = useStrings(recordStrings);
  const today = useToday();
  const company = useDocument(companyOf(loan.companyId)).data;
  const person = useDocument(profileOf(loan.borrowerId)).data;
  const marks = useDocument(marksOfBusiness(loan.businessId));
  const records = useCommandQuery(
    'borrowerRecords',
    marks.isPending ? null : { loanId: loan.id },
    marks.data,
  );
  const figures = (party: keyof BorrowerRecords): ReactNode =>
    records.data && <RecordFigures record={trackRecord(records.data[party], today)} />;
  const debtor = (['company', 'representative'] as const).find(
    (party) => trackRecord(records.data?.[party] ?? [], today).inArrears,
  );
  // A sole proprietor represents nobody, unless they have also borrowed for a company.
  const showsRepresentative =
    !isProprietor({ inn: file.companyInn }) ||
    !!records.data?.representative.some(({ businessId }) => businessId !== loan.businessId);
  return (
    <Card title={t('title')} testID="record">
      {debtor && <Banner tone="error" message={t(`inArrears.${debtor}`)} />}
      <Grid minWidth={260} gap={24}>
        <Party role={t('borrower', { inn: file.companyInn })}>
          <Link to={['Client', { userId: loan.borrowerId }]}>{company?.name ?? '…'}</Link>
          {figures('company')}
        </Party>
        {showsRepresentative && (
          <Party role={t('representative', { inn: file.representativeInn })}>
            <Text variant="label">{person?.fullName ?? '…'}</Text>
            {records.data && haveSameLoans(records.data) ? (
              <Text color="secondary">{t('sameLoans')}</Text>
            ) : (
              figures('representative')
            )}
          </Party>
        )}
      </Grid>
      {records.isPending && !records.isPaused ? (
        <Spinner />
      ) : (
        <QueryContent query={records}>{(found) => <RecordedLoans records={found} />}</QueryContent>
      )}
    </Card>
  );
}
