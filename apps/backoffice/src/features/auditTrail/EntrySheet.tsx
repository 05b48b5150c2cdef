import { commands, type AuditEntry, type SecondedCommand } from '@lepta/domain';
import { DividedList, LabelValueRow, Sheet, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Link } from '../../components';
import { useStaff } from '../../hooks';
import { approvalsStrings } from '../approvals/strings';
import { EntrySubject } from './EntrySubject';
import { auditStrings } from './strings';
import { useEntryWords } from './useEntryWords';

export function EntrySheet({ entry, onClose }: { entry: AuditEntry; onClose: () => void }): ReactNode {
  const t = useStrings(auditStrings);
  const approvals = useStrings(approvalsStrings);
  const format = useFormat();
  const { holds } = useStaff();
  const words = useEntryWords();
  const { proposal, amount, staffName } = entry;
  const isDecided = proposal !== null && proposal.status !== 'pending';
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
        {isDecided && holds(...commands[proposal.command as SecondedCommand].access) && (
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
        {words.factsOf(entry).map((fact, index) => (
          <LabelValueRow key={index} {...fact} />
        ))}
      </DividedList>
    </Sheet>
  );
}
