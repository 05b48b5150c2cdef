import {
  installmentsOf,
  isIssued,
  refuse,
  sliceAtVersion,
  type Day,
  type Installment,
  type IssuedLoan,
  type StoredSchedule,
} from '@lepta/domain';
import type { SignedContract } from '../core/store/collections';
import { derivedId } from '../core/store/ids';
import { scheduleOf } from '../portfolio/schedules';
import { annexBlocks, scheduleBlock } from './contractSchedules';
import type { Block, Desk, Fact, Paper } from './paper';
import { describeParty, nameParty } from './parties';

export const contractNumber = (id: string): string => derivedId('contract', id).slice(0, 14).toUpperCase();

const heading = ({ say, date }: Desk, id: string, madeOn: Day): Pick<Paper, 'name' | 'subtitle'> => ({
  name: `contract-${contractNumber(id)}`,
  subtitle: `№ ${contractNumber(id)} ${say('от', 'of')} ${date(madeOn)}`,
});

const loanFacts = ({ say, percent, date }: Desk, loan: IssuedLoan): Fact[] => [
  [say('Ставка, годовых', 'Rate, per year'), percent(loan.rate)],
  ...(loan.lateChargeRate > 0
    ? [[say('Пени, в день', 'Late charge, a day'), percent(loan.lateChargeRate)] satisfies Fact]
    : []),
  [say('Срок, месяцев', 'Term, months'), String(loan.termMonths)],
  [say('Дата выдачи', 'Issued on'), date(loan.issuedAt)],
  [say('Цель', 'Purpose'), loan.purpose],
  [say('Обеспечение', 'Collateral'), loan.collateralNote || say('Нет', 'None')],
];

async function clausesBlock({ store, language }: Desk, { textId }: SignedContract): Promise<Block> {
  const { clauses } = await store.need('contractTexts', textId);
  return { clauses: clauses[language].map((clause) => [clause.heading, clause.text]) };
}

const versionsNow = ({ servicing }: IssuedLoan): { atEnd: number; inForce: number } => ({
  atEnd: servicing.schedules,
  inForce: servicing.standing.scheduleVersion,
});

async function issuedLoan({ store }: Desk, loanId: string): Promise<IssuedLoan> {
  const loan = await store.need('loans', loanId);
  return isIssued(loan) ? loan : refuse({ reason: 'not-found' });
}

/** The borrower's contract with all of a loan's investors. */
export async function loanContract(desk: Desk, loanId: string): Promise<Paper> {
  const { store, user, say, money } = desk;
  const loan = await issuedLoan(desk, loanId);
  if (loan.borrowerId !== user.id) refuse({ reason: 'not-found' });
  const contract = await store.need('contracts', loanId);
  const schedule = await scheduleOf(store, { loanId, scheduleVersion: 1 });
  const versions = { loanId, signed: 1, atSigning: 1, ...versionsNow(loan) };

  const facts: Fact[] = [
    [say('Заёмщик', 'Borrower'), nameParty(desk, contract.signer)],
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
    operatorName: contract.operatorName,
    blocks: [
      { facts },
      await clausesBlock(desk, contract),
      scheduleBlock(desk, schedule.installments),
      ...(await annexBlocks(desk, versions, ({ installments }) => installments)),
    ],
  };
}

/** An investor's contract as it was made: a loan, or for a market purchase an assignment. */
export async function positionContract(desk: Desk, positionId: string): Promise<Paper> {
  const { store, user, say, money } = desk;
  const position = await store.need('positions', positionId);
  if (position.investorId !== user.id) refuse({ reason: 'not-found' });
  const loan = await issuedLoan(desk, position.loanId);
  const ofLoan = await store.need('contracts', loan.id);
  const contract = position.source === 'secondary' ? await store.need('contracts', positionId) : ofLoan;
  const { purchase } = contract;

  const { purchasedAt, purchasePrice, principalBought, interestBought } = position;
  const price: Fact[] = purchase
    ? [
        [say('Остаток долга', 'Outstanding principal'), money(principalBought)],
        [say('Цена', 'Price'), money(purchasePrice - interestBought)],
        [say('Накопленные проценты', 'Accrued interest'), money(interestBought)],
        [say('Всего уплачено', 'Total paid'), money(purchasePrice)],
      ]
    : [[say('Сумма займа', 'Amount'), money(principalBought)]];
  const facts: Fact[] = [
    // A lender is named by their approved identity check, which nothing edits.
    purchase
      ? [say('Покупатель', 'Buyer'), nameParty(desk, contract.signer)]
      : [say('Займодавец', 'Lender'), await describeParty(desk, user.id)],
    [say('Заёмщик', 'Borrower'), nameParty(desk, ofLoan.signer)],
    ...price,
    [say('Часть займа', 'Part of loan'), `№ ${contractNumber(loan.id)}, ${money(loan.amount)}`],
    ...loanFacts(desk, loan),
  ];
  const unpaid = { ...position, paidInstallments: 0, ahead: { principal: 0, interest: 0 } };
  const shareThen = (schedule: StoredSchedule, isAnnex: boolean): Installment[] =>
    installmentsOf({ ...unpaid, ...(isAnnex && sliceAtVersion(position, schedule.version)) }, schedule);
  const signed = purchase?.standing.scheduleVersion ?? 1;
  const schedule = await scheduleOf(store, { loanId: loan.id, scheduleVersion: signed });
  const asSigned = { ...unpaid, ...purchase?.standing, ...sliceAtVersion(position, signed) };
  const versions = {
    loanId: loan.id,
    signed,
    atSigning: purchase?.schedules ?? 1,
    ...(position.sale
      ? { atEnd: position.scheduleVersion, inForce: position.scheduleVersion }
      : versionsNow(loan)),
  };
  return {
    ...heading(desk, position.id, purchasedAt),
    title: purchase
      ? say('Договор уступки права требования', 'Assignment contract')
      : say('Договор займа', 'Loan contract'),
    operatorName: contract.operatorName,
    blocks: [
      { facts },
      await clausesBlock(desk, contract),
      scheduleBlock(desk, installmentsOf(asSigned, schedule)),
      ...(await annexBlocks(desk, versions, shareThen)),
    ],
  };
}
