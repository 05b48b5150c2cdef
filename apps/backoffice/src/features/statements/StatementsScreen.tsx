import { statementImports } from '@lepta/client';
import type { StatementImport } from '@lepta/domain';
import { useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Page, Queue } from '../../components';
import { StatementBadge, StatementDetail } from './StatementDetail';
import { StatementUploadCard } from './StatementUploadCard';
import { statementsStrings } from './strings';

export function StatementsScreen(): ReactNode {
  const t = useStrings(statementsStrings);
  const { numericDay } = useFormat();
  const periodOf = ({ from, to }: StatementImport): string =>
    [...new Set([from, to])].map(numericDay).join(' – ');
  return (
    <Page subtitle={t('subtitle')}>
      <StatementUploadCard />
      <Queue
        label={t('list')}
        list={statementImports()}
        row={(statement) => ({
          title: periodOf(statement),
          caption: t('payments', { count: statement.count }),
          valueCaption: <StatementBadge status={statement.status} />,
        })}
        empty={{ title: t('empty'), hint: t('emptyHint') }}
        decidedBy={['discardStatement']}
      >
        {(statement) => <StatementDetail statement={statement} period={periodOf(statement)} />}
      </Queue>
    </Page>
  );
}
