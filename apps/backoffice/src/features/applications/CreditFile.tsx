import type { Loan } from '@lepta/domain';
import { Button, Card, Grid, QueryContent, Stack, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useStaff, useUrlText } from '../../hooks';
import { MonthsTable } from './analysis/MonthsTable';
import { StatementsCard } from './analysis/StatementsCard';
import { DeclaredCard } from './DeclaredCard';
import { MemoCard } from './MemoCard';
import { QuestionsCard } from './QuestionsCard';
import { applicationsStrings } from './strings';
import { useCreditFile } from './useCreditFile';

function Contents({ loan }: { loan: Loan }): ReactNode {
  return (
    <QueryContent query={useCreditFile(loan.id)}>
      {({ file, analysis }) =>
        file && (
          <>
            <Grid minWidth={380} gap={20}>
              <StatementsCard analysis={analysis} />
              <Stack gap={20}>
                <MemoCard loanId={loan.id} />
                <DeclaredCard declared={file.declared} analysis={analysis} />
                <QuestionsCard loan={loan} file={file} />
              </Stack>
            </Grid>
            {analysis && <MonthsTable analysis={analysis} />}
          </>
        )
      }
    </QueryContent>
  );
}

/** What an application was judged by, for credit staff on the loan's page. It is read only once it is opened. */
export function CreditFile({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(applicationsStrings);
  const [shown, setShown] = useUrlText('file');
  if (!useStaff().holds('credit') || loan.status === 'draft') return null;
  return (
    <>
      <Card
        title={t('creditFile')}
        subtitle={t('creditFileHint')}
        action={
          <Button
            variant="outline"
            size="sm"
            icon={shown ? 'chevron-up' : 'chevron-down'}
            title={t(shown ? 'hide' : 'show')}
            onPress={() => setShown(shown ? null : 'open')}
          />
        }
      />
      {!!shown && <Contents loan={loan} />}
    </>
  );
}
