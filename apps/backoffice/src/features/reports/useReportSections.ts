import {
  ACCOUNT_KINDS,
  CLIENT_LINES,
  LOAN_LINES,
  OPERATOR_LINES,
  sum,
  type AccountKind,
  type AtBothEnds,
  type PeriodReport,
} from '@lepta/domain';
import { useFormat, useStrings } from '@lepta/ui';
import { figureStrings } from './figureStrings';

export interface ReportRow {
  label: string;
  /** Null is unknown. */
  figures: (number | null)[];
  strong?: boolean;
}

/** One table of the report, as the screen and the CSV both show it. */
export interface ReportSection {
  title: string;
  note: string;
  heads: string[];
  kind: 'money' | 'number';
  rows: ReportRow[];
}

type SectionName = 'accounts' | 'bank' | 'operator' | 'principal' | 'count' | 'clients';

const KINDS = Object.keys(ACCOUNT_KINDS) as AccountKind[];
const MONEY_KINDS = KINDS.filter((kind) => ACCOUNT_KINDS[kind].line);
const MEMO_KINDS = KINDS.filter((kind) => !ACCOUNT_KINDS[kind].line && kind !== 'bank');
const TURNOVER = ['opening', 'in', 'out', 'closing'] as const;
const CHANGE = ['opening', 'change', 'closing'] as const;

function changeOf<Figures>(
  ends: AtBothEnds<Figures>,
  read: (figures: Figures) => number,
): ReportRow['figures'] {
  const opening = ends.opening ? read(ends.opening) : null;
  const closing = ends.closing ? read(ends.closing) : null;
  return [opening, opening === null || closing === null ? null : closing - opening, closing];
}

export function useReportSections(report: PeriodReport): Record<SectionName, ReportSection> {
  const t = useStrings(figureStrings);
  const { numericDay } = useFormat();
  const { accounts, bank, operator, loans, clients } = report;

  const accountRow = (kind: AccountKind): ReportRow => ({
    label: t(`kind.${kind}`),
    figures: TURNOVER.map((figure) => accounts[kind][figure]),
  });
  // The ledger's account is the outside world's, so the bank's own is its mirror.
  const inBank = 0 - accounts.bank.closing;
  const bankFigures = [0 - accounts.bank.opening, accounts.bank.out, accounts.bank.in, inBank];
  const notKept = ({ opening, closing }: AtBothEnds<object>): string[] =>
    opening && closing ? [] : [t('notKept')];
  const changeHeads = CHANGE.map((head) => t(`head.${head}`));
  const loansBy = (figure: 'principal' | 'count'): ReportSection => ({
    title: t(figure),
    note: [t('loansNote'), ...notKept(loans)].join(' '),
    heads: [t('head.loans'), ...changeHeads],
    kind: figure === 'count' ? 'number' : 'money',
    rows: LOAN_LINES.map((line) => ({
      label: t(`loan.${line}`),
      figures: changeOf(loans, (book) => book[line][figure]),
    })),
  });
  const countedLate = (['opening', 'closing'] as const).flatMap((end) => {
    const day = clients[end]?.countedLateOn;
    return day ? t(`countedLate.${end}`, { date: numericDay(day) }) : [];
  });

  return {
    accounts: {
      title: t('accounts'),
      note: t('accountsNote'),
      heads: [t('head.account'), ...TURNOVER.map((head) => t(`head.${head}`))],
      kind: 'money',
      rows: [
        ...MONEY_KINDS.map(accountRow),
        {
          label: t('total'),
          figures: TURNOVER.map((figure) => sum(MONEY_KINDS.map((kind) => accounts[kind][figure]))),
          strong: true,
        },
        { label: t('kind.bank'), figures: bankFigures, strong: true },
        ...MEMO_KINDS.map(accountRow).filter(({ figures }) => figures.some(Boolean)),
      ],
    },
    bank: {
      title: t('bank'),
      note: bank ? '' : t('noStatement'),
      heads: [t('head.line'), t('head.amount')],
      kind: 'money',
      rows: [
        ...(bank
          ? [
              {
                label: t('tie.stated', { date: numericDay(bank.date) }),
                figures: [bank.stated],
                strong: true,
              },
              { label: t('tie.movedSince'), figures: [bank.movedSince] },
              { label: t('tie.bookedLater'), figures: [0 - bank.bookedLater] },
              { label: t('tie.unconfirmed'), figures: [bank.unconfirmed] },
              { label: t('tie.unexplained'), figures: [bank.unexplained] },
            ]
          : []),
        { label: t('inBank'), figures: [inBank], strong: true },
      ],
    },
    operator: {
      title: t('operator'),
      note: '',
      heads: [t('head.line'), t('head.amount')],
      kind: 'money',
      rows: [
        { label: t('head.opening'), figures: [accounts.operator.opening], strong: true },
        ...OPERATOR_LINES.map((line) => ({ label: t(`line.${line}`), figures: [operator[line]] })),
        { label: t('head.closing'), figures: [accounts.operator.closing], strong: true },
      ],
    },
    principal: loansBy('principal'),
    count: loansBy('count'),
    clients: {
      title: t('clients'),
      note: [t('clientsNote'), ...notKept(clients), ...countedLate].join(' '),
      heads: [t('head.clients'), ...changeHeads],
      kind: 'number',
      rows: [
        ...CLIENT_LINES.map((line) => ({
          label: t(`client.${line}`),
          figures: changeOf(clients, ({ counts }) => counts[line]),
        })),
        {
          label: t('total'),
          figures: changeOf(clients, ({ counts }) => sum(Object.values(counts))),
          strong: true,
        },
      ],
    },
  };
}
