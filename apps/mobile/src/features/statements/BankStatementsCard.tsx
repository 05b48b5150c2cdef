import { statementsOfBorrower, useDocument } from '@lepta/client';
import { BORROWER_STATEMENT_LIMITS, firstDayAskedFor, isRemovable, type Loan } from '@lepta/domain';
import {
  Banner,
  Button,
  Card,
  DividedList,
  ListRow,
  QueryContent,
  Spinner,
  Text,
  useFailureText,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { useMe, useToday } from '@/hooks';
import { CoveredMonths } from './CoveredMonths';
import { StatementRow } from './StatementRow';
import { statementStrings } from './strings';
import { useAddStatements } from './useAddStatements';

const megabytes = BORROWER_STATEMENT_LIMITS.bytes / 2 ** 20;

/** `application` is the one under review, once it has been sent. */
export function BankStatementsCard({ application }: { application?: Loan }): ReactNode {
  const t = useStrings(statementStrings);
  const { numericDay } = useFormat();
  const failureText = useFailureText();
  const from = firstDayAskedFor(useToday());
  const query = useDocument(statementsOfBorrower(useMe().id));
  const { pick, pickFailed, uploads } = useAddStatements();
  const sending = uploads.find(({ error }) => !error);
  const files = query.data?.files.filter(({ to }) => to >= from) ?? [];
  // The list is not saved on the device, and My loan is whole without it.
  if (application && query.data === undefined && !query.isError) return null;

  return (
    <QueryContent query={query}>
      {(statements) => (
        <Card testID="bank-statements" title={t('title')} subtitle={t('subtitle')}>
          {statements && files.length > 0 ? (
            <CoveredMonths months={statements.months} />
          ) : (
            <Text color="secondary">{t('howTo', { from: numericDay(from), megabytes })}</Text>
          )}
          {(files.length > 0 || sending) && (
            <DividedList>
              {files.map((file) => (
                <StatementRow key={file.id} file={file} removable={isRemovable(file, application)} />
              ))}
              {sending && <ListRow title={sending.file.name} caption={t('sending')} trailing={<Spinner />} />}
            </DividedList>
          )}
          {uploads.map(
            ({ file, error }, index) =>
              error && <Banner key={index} tone="error" title={file.name} message={failureText(error)} />,
          )}
          {pickFailed && <Banner tone="error" message={t('pickFailed')} />}
          <Button
            variant="tinted"
            icon="paperclip"
            title={t(files.length > 0 ? 'addMore' : 'add')}
            disabled={!!sending}
            onPress={pick}
          />
          <Text variant="caption" color="faint">
            {t('privacy')}
          </Text>
        </Card>
      )}
    </QueryContent>
  );
}
