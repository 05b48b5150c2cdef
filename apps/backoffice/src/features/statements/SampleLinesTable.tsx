import { paymentById, useDocument } from '@lepta/client';
import type { BankPayment, LineOutcome, PreviewLine, StatementImport } from '@lepta/domain';
import { Text, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CaptionedCell, listed, Table } from '../../components';
import { useLineColumns } from '../payments/columns';
import { paymentsStrings } from '../payments/strings';
import { statementsStrings } from './strings';

/** The outcomes that staff can change afterwards, and the status that each leaves its payment in. */
const LEFT_AS: Partial<Record<LineOutcome, BankPayment['status']>> = {
  deposit: 'credited',
  repayment: 'credited',
  unmatched: 'unmatched',
};

/** What the import made of a line or, if staff have moved it since, where it stands now. */
function LineResult({ line, imported }: { line: PreviewLine; imported: boolean }): ReactNode {
  const t = useStrings(statementsStrings);
  const payments = useStrings(paymentsStrings);
  const { id, outcome, cause } = line;
  const payment = useDocument(imported && LEFT_AS[outcome] ? paymentById(id) : null).data;
  const result = cause ? payments(`cause.${cause}`) : t(`outcome.${outcome}`);
  if (!payment || payment.status === LEFT_AS[outcome])
    return <Text color={cause || outcome === 'charge' ? 'warning' : 'secondary'}>{result}</Text>;

  const { status, target } = payment;
  return (
    <CaptionedCell caption={t('atImport', { result })}>
      <Text color={status === 'unmatched' ? 'warning' : 'secondary'}>
        {listed(payments(`status.${status}`), status === 'credited' && target?.name)}
      </Text>
    </CaptionedCell>
  );
}

export function SampleLinesTable({ sample, count, fileName, status }: StatementImport): ReactNode {
  const t = useStrings(statementsStrings);
  const imported = status === 'importing' || status === 'done';
  return (
    <>
      <Table<PreviewLine>
        label={fileName}
        items={sample}
        columns={[
          ...useLineColumns(),
          { title: t('result'), cell: (line) => <LineResult line={line} imported={imported} /> },
        ]}
      />
      {sample.length < count && (
        <Text color="faint">{t('sample', { shown: sample.length, total: count })}</Text>
      )}
    </>
  );
}
