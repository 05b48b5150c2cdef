import {
  buildSchedule,
  installmentsOf,
  isIssued,
  refuse,
  sum,
  totalOf,
  type Day,
  type Installment,
  type IssuedLoan,
} from '@lepta/domain';
import { derivedId } from '../core/store/ids';
import { scheduleOf } from '../portfolio/schedules';
import { ASSIGNMENT_CLAUSES, LOAN_CLAUSES } from './contractClauses';
import type { Block, Desk, Fact, Paper } from './paper';
import { describeParty } from './parties';

export const contractNumber = (id: string): string => derivedId('contract', id).slice(0, 14).toUpperCase();

const heading = ({ say, date }: Desk, id: string, madeOn: Day): Pick<Paper, 'name' | 'subtitle'> => ({
  name: `contract-${contractNumber(id)}`,
  subtitle: `№ ${contractNumber(id)} ${say('от', 'of')} ${date(madeOn)}`,
});

const loanFacts = ({ say, percent, date }: Desk, loan: IssuedLoan): Fact[] => [
  [say('Ставка, годовых', 'Rate, per year'), percent(loan.rate)],
  [say('Срок, месяцев', 'Term, months'), String(loan.termMonths)],
  [say('Дата выдачи', 'Issued on'), date(loan.issuedAt)],
  [say('Цель', 'Purpose'), loan.purpose],
  [say('Обеспечение', 'Collateral'), loan.collateralNote || say('Нет', 'None')],
];

function scheduleBlock({ say, money, date }: Desk, installments: Installment[]): Block {
  const amounts = (parts: Omit<Installment, 'dueDate'>): string[] =>
    [parts.principal, parts.interest, totalOf(parts)].map(money);
  const total = (part: 'principal' | 'interest'): number => sum(installments.map((each) => each[part]));
  const titles = [say('Основной долг', 'Principal'), say('Проценты', 'Interest'), say('Платёж', 'Payment')];
  return {
    heading: say('График платежей', 'Repayment schedule'),
    table: {
      columns: [
        { title: say('Дата', 'Date'), width: '*' },
        ...titles.map((title) => ({ title, width: 125, align: 'right' as const })),
      ],
      rows: [
        ...installments.map((each) => [date(each.dueDate), ...amounts(each)]),
        [say('Итого', 'Total'), ...amounts({ principal: total('principal'), interest: total('interest') })],
      ],
    },
  };
}

async function issuedLoan({ store }: Desk, loanId: string): Promise<IssuedLoan> {
  const loan = await store.need('loans', loanId);
  return isIssued(loan) ? loan : refuse({ reason: 'not-found' });
}

/** The borrower's contract with all of a loan's investors. */
export async function loanContract(desk: Desk, loanId: string): Promise<Paper> {
  const { user, language, say, money } = desk;
  const loan = await issuedLoan(desk, loanId);
  if (loan.borrowerId !== user.id) refuse({ reason: 'not-found' });

  const facts: Fact[] = [
    [say('Заёмщик', 'Borrower'), await describeParty(desk, user.id)],
    [
      say('Займодавцы', 'Lenders'),
      `${say('Инвесторы по реестру оператора', 'The investors in the operator’s register')}: ${loan.investorsCount}`,
    ],
    [say('Сумма займа', 'Amount'), money(loan.amount)],
    [say('Комиссия, удержанная при выдаче', 'Fee withheld at issue'), money(loan.fee)],
    ...loanFacts(desk, loan),
  ];
  return {
    ...heading(desk, loan.id, loan.issuedAt),
    title: say('Договор займа', 'Loan contract'),
    blocks: [{ facts }, { clauses: LOAN_CLAUSES[language] }, scheduleBlock(desk, buildSchedule(loan))],
  };
}

/** An investor's contract as it was made: a loan, or for a market purchase an assignment. */
export async function positionContract(desk: Desk, positionId: string): Promise<Paper> {
  const { store, user, language, say, money } = desk;
  const position = await store.need('positions', positionId);
  if (position.investorId !== user.id) refuse({ reason: 'not-found' });
  const loan = await issuedLoan(desk, position.loanId);
  const [investor, borrower] = await Promise.all([
    describeParty(desk, user.id),
    describeParty(desk, loan.borrowerId),
  ]);

  const { purchasedAt, purchasePrice, principalBought, interestBought } = position;
  const bought = position.source === 'secondary';
  const price: Fact[] = bought
    ? [
        [say('Остаток долга', 'Outstanding principal'), money(principalBought)],
        [say('Цена', 'Price'), money(purchasePrice - interestBought)],
        [say('Накопленные проценты', 'Accrued interest'), money(interestBought)],
        [say('Всего уплачено', 'Total paid'), money(purchasePrice)],
      ]
    : [[say('Сумма займа', 'Amount'), money(principalBought)]];
  const facts: Fact[] = [
    [bought ? say('Покупатель', 'Buyer') : say('Займодавец', 'Lender'), investor],
    [say('Заёмщик', 'Borrower'), borrower],
    ...price,
    [say('Часть займа', 'Part of loan'), `№ ${contractNumber(loan.id)}, ${money(loan.amount)}`],
    ...loanFacts(desk, loan),
  ];
  // Nothing trades while an installment is due, so all that had fallen due by the purchase were paid.
  const paidInstallments = buildSchedule(loan).filter(({ dueDate }) => dueDate <= purchasedAt).length;
  return {
    ...heading(desk, position.id, purchasedAt),
    title: bought
      ? say('Договор уступки права требования', 'Assignment contract')
      : say('Договор займа', 'Loan contract'),
    blocks: [
      { facts },
      { clauses: (bought ? ASSIGNMENT_CLAUSES : LOAN_CLAUSES)[language] },
      scheduleBlock(
        desk,
        installmentsOf({ ...position, paidInstallments }, await scheduleOf(store, position)),
      ),
    ],
  };
}
