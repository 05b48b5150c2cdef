import type { Loan } from '@lepta/domain';
import { Grid, QueryContent, Stack } from '@lepta/ui';
import type { ReactNode } from 'react';
import { ProposalWatch } from '../approvals/ProposalWatch';
import { RecordProposals } from '../approvals/RecordProposals';
import { BorrowerLoans } from '../loans/BorrowerLoans';
import { MonthsTable } from './analysis/MonthsTable';
import { StatementsCard } from './analysis/StatementsCard';
import { ApplicationCard } from './ApplicationCard';
import { DeclaredCard } from './DeclaredCard';
import { MemoCard } from './MemoCard';
import { QuestionsCard } from './QuestionsCard';
import { RecordCard } from './record/RecordCard';
import { TermsFormCard } from './TermsFormCard';
import { useCreditFile } from './useCreditFile';

export function ApplicationReview({ loan }: { loan: Loan }): ReactNode {
  return (
    <QueryContent query={useCreditFile(loan.id)}>
      {({ file, analysis }) =>
        file && (
          <>
            <ApplicationCard loan={loan} file={file} />
            <RecordCard loan={loan} file={file} />
            <ProposalWatch>
              <RecordProposals subjectId={loan.id} />
            </ProposalWatch>
            <Grid minWidth={320} gap={16}>
              <Stack gap={16}>
                <StatementsCard analysis={analysis} />
                <DeclaredCard declared={file.declared} analysis={analysis} />
              </Stack>
              <TermsFormCard loan={loan} file={file} analysis={analysis} />
            </Grid>
            <Grid minWidth={320} gap={16}>
              <QuestionsCard loan={loan} file={file} />
              <MemoCard loanId={loan.id} />
            </Grid>
            {analysis && <MonthsTable analysis={analysis} />}
            <BorrowerLoans borrowerId={loan.borrowerId} />
          </>
        )
      }
    </QueryContent>
  );
}
