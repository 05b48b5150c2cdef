import { auditFindings, auditRuns, usePagedList } from '@lepta/client';
import type { AuditRun } from '@lepta/domain';
import {
  Banner,
  Card,
  Hero,
  QueryContent,
  ShowMoreButton,
  StateCard,
  Text,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { Page, PagedTable } from '../../components';
import { FindingCard, SubjectLink } from './FindingCard';
import { booksStrings } from './strings';
import { useAuditState } from './useAuditState';

function Findings(): ReactNode {
  const pages = usePagedList(auditFindings('differs'));
  return (
    <>
      <QueryContent query={pages}>
        {(findings) => findings.map((finding) => <FindingCard key={finding.id} finding={finding} />)}
      </QueryContent>
      <ShowMoreButton list={pages} />
    </>
  );
}

function PostponedLoans(): ReactNode {
  const t = useStrings(booksStrings);
  const { numericDay } = useFormat();
  const pages = usePagedList(auditFindings('postponed'));
  if (!pages.data?.length) return null;
  return (
    <Card title={t('postponed')} subtitle={t('postponedHint')} testID="postponed">
      {pages.data.map(({ id, scope, subjectId, createdAt }) => (
        <Text key={id} color="secondary">
          <SubjectLink scope={scope} subjectId={subjectId} /> · {t('since', { day: numericDay(createdAt) })}
        </Text>
      ))}
      <ShowMoreButton list={pages} />
    </Card>
  );
}

function RunsTable(): ReactNode {
  const t = useStrings(booksStrings);
  const { numericDay, time } = useFormat();
  function resultOf({ finishedAt, differing }: AuditRun): string {
    if (finishedAt === null) return t('verdict.running');
    return differing === 0 ? t('verdict.agrees') : t('differing', { differing });
  }
  return (
    <PagedTable
      label={t('history')}
      list={auditRuns()}
      csvName="audits"
      columns={[
        {
          title: t('when'),
          kind: 'code',
          value: ({ createdAt }) => `${numericDay(createdAt)} ${time(createdAt)}`,
        },
        { title: t('result'), value: resultOf },
        { title: t('investors'), kind: 'number', value: ({ checked }) => checked.investor },
        { title: t('loans'), kind: 'number', value: ({ checked }) => checked.loan },
      ]}
    />
  );
}

export function BooksScreen(): ReactNode {
  const t = useStrings(booksStrings);
  const { dateTime } = useFormat();
  return (
    <Page subtitle={t('subtitle')}>
      <QueryContent query={useAuditState()}>
        {({ verdict, run }) => {
          if (verdict === 'never')
            return <StateCard icon="book-check-outline" title={t('verdict.never')} hint={t('firstRun')} />;
          return (
            <>
              <Hero
                label={t('latest')}
                value={t(`verdict.${verdict}`)}
                caption={run && `${dateTime(run.createdAt)} · ${t('checked', run.checked)}`}
                testID="verdict"
              />
              {verdict === 'overdue' && <Banner tone="warning" message={t('overdueHint')} />}
              {verdict === 'differs' && <Banner tone="error" message={t('differsHint')} />}
              <Findings />
              <PostponedLoans />
              <RunsTable />
            </>
          );
        }}
      </QueryContent>
    </Page>
  );
}
