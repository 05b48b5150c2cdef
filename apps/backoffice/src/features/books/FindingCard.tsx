import { loanById, useDocument } from '@lepta/client';
import type { Audited, AuditedFigure, AuditFinding, Difference } from '@lepta/domain';
import { Card, DividedList, Row, Stack, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CommandButton, Link } from '../../components';
import { ClientLink } from '../clients/ClientLink';
import { booksStrings } from './strings';

const NOT_MONEY: AuditedFigure[] = ['investorsCount', 'holders', 'offer', 'loanState'];

/** Offers and loans have figures of every sort, which only their fields' names tell apart. */
const isMoney = ({ figure, what }: Difference): boolean =>
  NOT_MONEY.includes(figure) ? /\.(amount|principal\w*|interest)$/.test(what) : !what.endsWith('.count');

function LoanLink({ loanId }: { loanId: string }): ReactNode {
  const { data: loan, isPending } = useDocument(loanById(loanId));
  return isPending ? '…' : <Link to={['Loan', { loanId }]}>{loan?.companyName ?? loanId}</Link>;
}

export function SubjectLink({ scope, subjectId }: Audited): ReactNode {
  const t = useStrings(booksStrings);
  if (scope === 'house') return <Link to={['Reconciliation']}>{t('houseAccounts')}</Link>;
  return scope === 'loan' ? <LoanLink loanId={subjectId} /> : <ClientLink userId={subjectId} />;
}

function DifferenceRow({ difference }: { difference: Difference }): ReactNode {
  const t = useStrings(booksStrings);
  const { money } = useFormat();
  const shown = (value: number | string): string =>
    isMoney(difference) && Number.isSafeInteger(value) ? money(Number(value)) : String(value);
  return (
    <Row wrap gap={16} justify="flex-end" style={styles.row}>
      <Stack gap={0} style={styles.figure}>
        <Text>{t(`figure.${difference.figure}`)}</Text>
        <Text variant="caption" color="faint">
          {difference.what}
        </Text>
      </Stack>
      {difference.figure !== 'unreadable' &&
        difference.figure !== 'row' &&
        (['stored', 'rebuilt'] as const).map((side) => (
          <Stack key={side} gap={0} align="flex-end" style={styles.value}>
            <Text variant="label">{shown(difference[side])}</Text>
            <Text variant="caption" color="faint">
              {t(side)}
            </Text>
          </Stack>
        ))}
    </Row>
  );
}

export function FindingCard({ finding }: { finding: AuditFinding }): ReactNode {
  const t = useStrings(booksStrings);
  const { dateTime } = useFormat();
  const { scope, subjectId, differences, differencesCount, createdAt, checkedAt } = finding;
  const unlisted = differencesCount - differences.length;
  return (
    <Card gap={8} testID="finding">
      <Row wrap>
        <Stack flex gap={0}>
          <Text role="heading" aria-level={2} variant="subheading">
            <SubjectLink scope={scope} subjectId={subjectId} />
          </Text>
          <Text variant="caption" color="faint">
            {t(`scope.${scope}`)} · {t('dates', { found: dateTime(createdAt), checked: dateTime(checkedAt) })}
          </Text>
        </Stack>
        {differences.some(({ figure }) => figure === 'summary') && (
          <CommandButton
            command="rebuildSummary"
            title={t('rebuild')}
            variant="tinted"
            message={t('rebuildMessage')}
            done={t('rebuildDone')}
            input={() => ({ userId: subjectId })}
          />
        )}
        <CommandButton
          command="auditAgain"
          title={t('again')}
          variant="outline"
          message={t('againMessage')}
          done={t('againDone')}
          input={() => ({ scope, subjectId })}
        />
      </Row>
      <DividedList>
        {differences.map((difference, index) => (
          <DifferenceRow key={index} difference={difference} />
        ))}
      </DividedList>
      {unlisted > 0 && <Text color="secondary">{t('unlisted', { unlisted })}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, rowGap: 4 },
  figure: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  value: { minWidth: 150, maxWidth: '100%' },
});
