import type { AuditEntry } from '@lepta/domain';
import { DividedList, LabelValueRow, Sheet, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { ChangesTable, Link } from '../../components';
import { approvalsStrings } from '../approvals/strings';
import { EntrySubject } from './EntrySubject';
import { auditStrings } from './strings';
import { useEntryWords } from './useEntryWords';

export function EntrySheet({ entry, onClose }: { entry: AuditEntry; onClose: () => void }): ReactNode {
  const t = useStrings(auditStrings);
  const approvals = useStrings(approvalsStrings);
  const format = useFormat();
  const words = useEntryWords();
  const { proposal, amount, staffName } = entry;
  const changes = words.changesOf(entry);
  const wasDone = !proposal || proposal.status === 'approved';
  return (
    <Sheet
      visible
      title={words.actionOf(entry)}
      subtitle={`${staffName} · ${words.timeOf(entry)}`}
      onClose={onClose}
    >
      <DividedList>
        <LabelValueRow
          label={t('about')}
          value={
            <Text align="right">
              <EntrySubject entry={entry} />
            </Text>
          }
        />
        {amount !== null && <LabelValueRow label={t('amount')} value={format.money(amount)} />}
        {proposal && proposal.status !== 'pending' && (
          <LabelValueRow
            label={approvals('what')}
            value={
              <Text align="right">
                <Link to={['Approvals', { view: 'decided', decision: proposal.id }]}>
                  {words.titleOf(proposal)}
                </Link>
              </Text>
            }
          />
        )}
        {words.factsOf(entry).map((fact) => (
          <LabelValueRow key={fact.label} {...fact} />
        ))}
      </DividedList>
      {changes.length > 0 && (
        <ChangesTable label={t(wasDone ? 'changes' : 'proposedChanges')} changes={changes} />
      )}
    </Sheet>
  );
}
