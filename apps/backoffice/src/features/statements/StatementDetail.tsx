import { unmatchedPayments, useList } from '@lepta/client';
import { LINE_OUTCOMES, type StatementImport } from '@lepta/domain';
import {
  Badge,
  Banner,
  Button,
  Card,
  DividedList,
  FigureTile,
  Grid,
  LabelValueRow,
  ProgressBar,
  Row,
  Text,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandButton } from '../../components';
import { useGo } from '../../hooks';
import { SampleLinesTable } from './SampleLinesTable';
import { statementsStrings } from './strings';

const TONES = { reading: 'neutral', preview: 'warning', importing: 'info', done: 'success' } as const;

export function StatementBadge({ status }: Pick<StatementImport, 'status'>): ReactNode {
  return <Badge label={useStrings(statementsStrings)(`status.${status}`)} tone={TONES[status]} />;
}

function NextStep({ statement }: { statement: StatementImport }): ReactNode {
  const t = useStrings(statementsStrings);
  const go = useGo();
  const waiting = useList({ ...unmatchedPayments(), limit: 1 }).data?.length;
  const { id: importId, status, imported, count } = statement;
  if (status === 'preview') {
    const onStatement = { subject: statement.fileName, input: () => ({ importId }) };
    return (
      <Row wrap>
        <CommandButton
          {...onStatement}
          command="confirmStatement"
          title={t('confirm')}
          message={t('confirmMessage')}
        />
        <CommandButton
          {...onStatement}
          command="discardStatement"
          title={t('discard')}
          variant="outline"
          message={t('discardMessage')}
        />
      </Row>
    );
  }
  if (status === 'done')
    return (
      <Row wrap>
        {statement.outcomes.unmatched && waiting !== 0 && (
          <Button
            variant="tinted"
            title={t('resolve')}
            onPress={() => go(['Payments', { view: 'unmatched' }])}
          />
        )}
        <Button variant="outline" title={t('reconcile')} onPress={() => go(['Reconciliation'])} />
      </Row>
    );
  const progress = t('progress', { imported, total: count });
  return (
    <>
      <ProgressBar label={progress} value={imported} max={count} />
      <Text color="secondary">{progress}</Text>
    </>
  );
}

export function StatementDetail({
  statement,
  period,
}: {
  statement: StatementImport;
  period: string;
}): ReactNode {
  const t = useStrings(statementsStrings);
  const { money, dateTime } = useFormat();
  const { fileName, uploadedByName, createdAt, outcomes } = statement;
  return (
    <>
      <Card
        title={period}
        subtitle={`${fileName} · ${uploadedByName} · ${dateTime(createdAt)}`}
        action={<StatementBadge status={statement.status} />}
        gap={16}
      >
        {statement.warnings.map((warning) => (
          <Banner key={warning} tone="warning" message={t(`warning.${warning}`)} />
        ))}
        <Grid minWidth={180}>
          {LINE_OUTCOMES.map(
            (kind) =>
              outcomes[kind] && (
                <FigureTile
                  key={kind}
                  label={t(`outcome.${kind}`)}
                  value={money(outcomes[kind].amount)}
                  caption={t('payments', { count: outcomes[kind].count })}
                  testID={`outcome-${kind}`}
                />
              ),
          )}
        </Grid>
        <DividedList>
          <LabelValueRow label={t('opening')} value={money(statement.opening)} />
          <LabelValueRow label={t('closing')} value={money(statement.closing)} strong />
        </DividedList>
        <NextStep statement={statement} />
      </Card>
      {statement.sample.length > 0 && <SampleLinesTable {...statement} />}
    </>
  );
}
