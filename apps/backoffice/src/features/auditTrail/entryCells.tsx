import { loanById, staffMember, useDocument, userById } from '@lepta/client';
import { nameOfClient, type AuditEntry, type Kopecks, type StaffRole } from '@lepta/domain';
import { Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Link } from '../../components';
import { shellStrings } from '../../navigation/strings';

/** The fields that mean the same in every command that has them. */
type CommonInput = Partial<
  Record<
    'userId' | 'loanId' | 'staffId' | 'to' | 'targetId' | 'name' | 'cause' | 'reason' | 'text',
    string
  > & {
    amount: Kopecks;
    roles: StaffRole[];
  }
>;

const inputOf = (entry: AuditEntry): CommonInput => JSON.parse(entry.input);

export function EntrySubject({ entry }: { entry: AuditEntry }): ReactNode {
  const { to, targetId, staffId, name, ...input } = inputOf(entry);
  const userId = to === 'investor' ? targetId : input.userId;
  const loanId = to === 'loan' ? targetId : input.loanId;
  const user = useDocument(userId ? userById(userId) : null).data;
  const loan = useDocument(loanId ? loanById(loanId) : null).data;
  const member = useDocument(staffId ? staffMember(staffId) : null).data;
  if (user) return <Link to={['Client', { userId: user.id }]}>{nameOfClient(user)}</Link>;
  if (loan) return <Link to={['Loan', { loanId: loan.id }]}>{loan.companyName}</Link>;
  return member?.name ?? name ?? '—';
}

export function EntryDetails({ entry }: { entry: AuditEntry }): ReactNode {
  const shell = useStrings(shellStrings);
  const format = useFormat();
  const { amount, roles = [], cause, reason, text } = inputOf(entry);
  const details = [
    amount && format.money(amount),
    ...roles.map((role) => shell(`role.${role}`)),
    cause ?? reason ?? text,
  ];
  return (
    <Text color="secondary" numberOfLines={2} style={styles.details}>
      {details.filter(Boolean).join(', ') || '—'}
    </Text>
  );
}

const styles = StyleSheet.create({ details: { maxWidth: 280 } });
