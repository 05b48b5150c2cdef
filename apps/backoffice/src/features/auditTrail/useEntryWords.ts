import {
  leavesOf,
  type AuditChange,
  type AuditedProposal,
  type AuditEntry,
  type SecondedCommand,
} from '@lepta/domain';
import { useFormat, useLanguage, useStrings } from '@lepta/ui';
import type { Change } from '../../components';
import { outcomeOf, PROPOSALS } from '../approvals/proposals';
import { approvalsStrings } from '../approvals/strings';
import { useProposalWords } from '../approvals/useProposalWords';
import { payoutsStrings } from '../payouts/strings';
import { ACTIONS } from './actions';
import { ACCOUNTS, FIELDS, OWN_FIELDS } from './fields';
import { auditStrings } from './strings';
import { useFieldValue } from './useFieldValue';

interface Fact {
  label: string;
  value: string;
}

interface EntryWords {
  actionOf(entry: AuditEntry): string;
  titleOf(proposal: AuditedProposal): string;
  timeOf(entry: AuditEntry): string;
  /** The clients beyond those that it names, if any. */
  othersOf(entry: AuditEntry): string;
  /** Its record, unless a client's name says as much. */
  recordOf(entry: AuditEntry): string;
  /** Who proposed it, what was typed, old and new values, and what money moved. */
  factsOf(entry: AuditEntry): Fact[];
}

const ORDER = Object.keys(FIELDS);
const keyOf = (path: string): string => path.replace(/.*\./, '');

/** Any entry of the audit trail in the language in use. */
export function useEntryWords(): EntryWords {
  const t = useStrings(auditStrings);
  const approvals = useStrings(approvalsStrings);
  const payouts = useStrings(payoutsStrings);
  const proposalWords = useProposalWords();
  const worded = useFieldValue();
  const format = useFormat();
  const language = useLanguage();

  const titleOf: EntryWords['titleOf'] = ({ command }) =>
    PROPOSALS[command as SecondedCommand].title[language];

  function wordChange({ collection, field, before, after }: AuditChange): Change {
    const key = keyOf(field);
    return {
      label: (OWN_FIELDS[`${collection}.${key}`] ?? FIELDS[key])?.[language] ?? field,
      before: worded(key, before, collection),
      after: worded(key, after, collection),
    };
  }

  function changesOf({ changes, proposal }: AuditEntry): Change[] {
    const made = changes.map(wordChange);
    if (!proposal?.figures) return made;
    const { before, after } = JSON.parse(proposal.figures);
    const proposed = proposalWords
      .changesOf(proposal.command as SecondedCommand, before, after)
      .filter((figure) => figure.before !== figure.after);
    const isMade = (figure: Change): boolean =>
      made.some(
        ({ label, before, after }) =>
          label === figure.label || (before === figure.before && after === figure.after),
      );
    return [...proposed.filter((figure) => !isMade(figure)), ...made];
  }

  function factsOf(entry: AuditEntry): Fact[] {
    const { input, proposal, moved } = entry;
    const changedKeys = [
      ...entry.changes.map(({ field }) => keyOf(field)),
      ...Object.keys(proposal?.figures ? JSON.parse(proposal.figures).after : {}),
    ];
    const typed = leavesOf(JSON.parse(proposal?.input ?? input))
      .map(([path, value]) => ({ key: keyOf(path), value }))
      // Ids and the sum are shown apart.
      .filter(({ key, value }) => value !== null && !/^(to|scope|amount)$|Ids?$/.test(key))
      .filter(({ key }) => !changedKeys.includes(key))
      .sort((a, b) => ORDER.indexOf(a.key) - ORDER.indexOf(b.key))
      .map(({ key, value }) => ({ label: FIELDS[key]?.[language] ?? key, value: worded(key, value) }));
    const changed = changesOf(entry).map(({ label, before, after }) => ({
      label,
      value: before === '—' ? after : `${before} → ${after}`,
    }));
    const rows = moved
      .filter(({ from, to }) => from in ACCOUNTS && to in ACCOUNTS)
      .map(({ from, to, amount }) => ({
        label: [from, to].map((kind) => ACCOUNTS[kind]?.[language]).join(' → '),
        value: format.money(amount),
      }));
    const decides = proposal !== null && proposal.status !== 'pending';
    const author = decides ? [{ label: approvals('proposedBy'), value: proposal.proposedByName }] : [];
    return [...author, ...typed, ...changed, ...rows];
  }

  function recordOf({ record, clients }: AuditEntry): string {
    if (!record) return '';
    if (record.collection === 'payoutBatches') return payouts('batch.name', { number: record.name });
    if (record.collection === 'reconciliations') return t('balanceOn', { date: record.name });
    if (clients.every(({ name }) => name !== record.name)) return record.name;
    return record.collection === 'loans' ? t('loan') : '';
  }

  return {
    actionOf({ command, proposal, staffId }) {
      if (!proposal) return ACTIONS[command]?.[language] ?? command;
      return t(`proposal.${outcomeOf({ ...proposal, decidedBy: staffId })}`, { title: titleOf(proposal) });
    },
    titleOf,
    timeOf: ({ createdAt }) => `${format.numericDay(createdAt)} ${format.time(createdAt)}`,
    othersOf: ({ clients, clientCount }) =>
      clientCount > clients.length ? ` ${t('others', { others: clientCount - clients.length })}` : '',
    recordOf,
    factsOf,
  };
}
