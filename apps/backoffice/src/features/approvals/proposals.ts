import {
  commands,
  type Day,
  type Kopecks,
  type ParsedOf,
  type Proposal,
  type QuoteOf,
  type SecondedCommand,
} from '@lepta/domain';
import type { Format } from '@lepta/ui';
import type { Place } from '../../navigation/routes';
import type { Wording } from '../auditTrail/actions';

interface Fact<Value> {
  label: Wording;
  show: (value: Value, format: Format) => string;
}

/** How each field of a record is named and written, in the order shown. */
export type Facts<Fields> = { [Key in keyof Fields]: Fact<Fields[Key]> };

const shownAs =
  <Value>(show: Fact<Value>['show']) =>
  (ru: string, en: string): Fact<Value> => ({ label: { ru, en }, show });

const text = shownAs<string>((value) => value);
const count = shownAs<number>((value, format) => format.number(value));
const money = shownAs<Kopecks>((value, format) => format.money(value));
const day = shownAs<Day | null>((value, format) => (value ? format.numericDay(value) : '—'));

interface ProposalKind<Name extends SecondedCommand> {
  title: Wording;
  /** What approving it does. */
  effect: Wording;
  page: (subjectId: string) => Place;
  input: Partial<Facts<ParsedOf<Name>>>;
  figures: Facts<QuoteOf<Name>>;
}

const loanPage = (loanId: string): Place => ['Loan', { loanId }];
const reason = text('Причина', 'Reason');

/** How the Approvals desk shows each command that needs two people. */
export const PROPOSALS: { [Name in SecondedCommand]: ProposalKind<Name> } = {
  proposeRestructuring: {
    title: { ru: 'Реструктуризация', en: 'Restructuring' },
    effect: {
      ru: 'Заёмщик получит предложение. График изменится, когда он его примет.',
      en: 'The borrower gets the offer. The schedule changes once they accept it.',
    },
    page: loanPage,
    input: {
      months: count('Новый срок, месяцев', 'New term, months'),
      holidayMonths: count('Из них только проценты', 'Interest-only months'),
      reason,
    },
    figures: {
      monthsLeft: count('Осталось платежей', 'Installments left'),
      nextPayment: money('Очередной платёж', 'First unpaid installment'),
      lastDueDate: day('Последний платёж', 'Last due date'),
      totalInterest: money('Проценты за весь срок', 'Interest in all'),
    },
  },
  waiveLateCharge: {
    title: { ru: 'Списание пеней', en: 'Late charge waiver' },
    effect: {
      ru: 'Пени спишутся сразу, и инвесторы их не получат. Это действие необратимо.',
      en: 'The charge is waived at once, and holders will not receive it. This cannot be undone.',
    },
    page: loanPage,
    input: { amount: money('Сумма', 'Amount'), reason },
    figures: {
      lateCharge: money('Пени', 'Late charge'),
      payoff: money('Полное погашение', 'Payoff'),
    },
  },
};

export const SECONDED_COMMANDS = Object.keys(PROPOSALS) as SecondedCommand[];

export const APPROVER_ROLES = SECONDED_COMMANDS.flatMap((name) => commands[name].access);

export const outcomeOf = ({ status, decidedBy, proposedBy }: Proposal): Proposal['status'] | 'takenBack' =>
  status === 'declined' && decidedBy === proposedBy ? 'takenBack' : status;
