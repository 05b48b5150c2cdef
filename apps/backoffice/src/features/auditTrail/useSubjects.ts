import { readDocuments, useClient, type DocumentSpec } from '@lepta/client';
import { nameOfClient, type AuditEntry, type Documents, type Kopecks } from '@lepta/domain';
import { useFormat, useStrings } from '@lepta/ui';
import { listed } from '../../components';
import { useStaff } from '../../hooks';
import { approvalsStrings } from '../approvals/strings';
import { useProposalWords } from '../approvals/useProposalWords';
import { payoutsStrings } from '../payouts/strings';
import { auditStrings } from './strings';

type Kind =
  | 'users'
  | 'loans'
  | 'staff'
  | 'approvals'
  | 'payoutBatches'
  | 'statementImports'
  | 'payouts'
  | 'bankPayments'
  | 'paymentApprovals'
  | 'bankDetailsApprovals'
  | 'reconciliations';

export type Subject = DocumentSpec<Kind>;

interface Subjects {
  /** The record that an entry is about, if this member of staff may read it. */
  subjectOf(entry: AuditEntry): Subject | null;
  /** Without its record, an entry is known by a name in its input, or by the start of an id. */
  nameOf(entry: AuditEntry, record: Documents[Kind] | null | undefined): string;
  lookUp(entries: AuditEntry[]): Promise<(entry: AuditEntry) => string>;
}

const sentWith = ({ input }: AuditEntry): Partial<Record<string, string>> => JSON.parse(input);

function firstNamed(entry: AuditEntry, seesBank: boolean): Subject | null {
  const { command, subjects } = entry;
  const sent = sentWith(entry);
  const named: [Kind, string | false | undefined][] = [
    ['users', sent.to === 'investor' ? sent.targetId : sent.userId],
    ['loans', sent.to === 'loan' ? sent.targetId : sent.loanId],
    ['staff', sent.staffId],
    ['approvals', command.endsWith('Proposal') && sent.approvalId],
    ['payoutBatches', seesBank && command.endsWith('Batch') && subjects.at(-1)],
    ['statementImports', seesBank && command.endsWith('Statement') && subjects.at(-1)],
    ['payouts', seesBank && sent.payoutId],
    ['bankPayments', seesBank && sent.paymentId],
    ['paymentApprovals', seesBank && command.endsWith('Payment') && sent.approvalId],
    ['bankDetailsApprovals', seesBank && command.endsWith('BankDetails') && subjects.at(-1)],
    ['reconciliations', command === 'reconcile' && subjects.at(-1)],
  ];
  const [collection, id] = named.find(([, each]) => each) ?? [];
  return collection && id ? { collection, id } : null;
}

export function useSubjects(): Subjects {
  const t = useStrings(auditStrings);
  const payouts = useStrings(payoutsStrings);
  const approvals = useStrings(approvalsStrings);
  const { titleOf } = useProposalWords();
  const { money } = useFormat();
  const { firestore } = useClient();
  const seesBank = useStaff().holds('treasury');

  const transfer = (party: string, amount: Kopecks): string => listed(party, money(amount));
  const names: { [Name in Kind]: (record: Documents[Name]) => string } = {
    users: nameOfClient,
    loans: ({ companyName }) => companyName,
    staff: ({ name }) => name,
    approvals: (proposal) =>
      listed(
        titleOf(proposal),
        proposal.subjectName,
        proposal.status === 'lapsed' && approvals('outcome.lapsed'),
      ),
    payoutBatches: ({ number }) => payouts('batch.name', { number }),
    statementImports: ({ fileName }) => fileName,
    payouts: ({ payee, amount }) => transfer(payee.name, amount),
    bankPayments: ({ counterparty, amount }) => transfer(counterparty.name, amount),
    paymentApprovals: ({ target, amount }) => transfer(target.name, amount),
    bankDetailsApprovals: ({ bank }) => `${bank.bankName} · ${bank.account}`,
    reconciliations: ({ date }) => t('balanceOn', { date }),
  };
  const nameIn = <Name extends Kind>(kind: Name, record: Documents[Name]): string => names[kind](record);

  const subjectOf: Subjects['subjectOf'] = (entry) => firstNamed(entry, seesBank);

  const nameOf: Subjects['nameOf'] = (entry, record) => {
    const subject = subjectOf(entry);
    if (subject && record) return nameIn(subject.collection, record);
    const { name, fileName } = sentWith(entry);
    return name ?? fileName ?? entry.subjects.at(-1)?.slice(0, 8) ?? '';
  };

  const lookUp: Subjects['lookUp'] = async (entries) => {
    const subjects = entries.flatMap((entry) => subjectOf(entry) ?? []);
    const records = new Map<Kind, Map<string, Documents[Kind]>>();
    for (const kind of new Set(subjects.map(({ collection }) => collection))) {
      const ids = subjects.filter(({ collection }) => collection === kind).map(({ id }) => id);
      records.set(kind, await readDocuments(firestore, kind, ids));
    }
    return (entry) => {
      const subject = subjectOf(entry);
      return nameOf(entry, subject && records.get(subject.collection)?.get(subject.id));
    };
  };

  return { subjectOf, nameOf, lookUp };
}
