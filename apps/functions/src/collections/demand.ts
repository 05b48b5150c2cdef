import {
  addDays,
  DEFAULT_AFTER_DAYS,
  earlierDay,
  payByDay,
  refuse,
  transferTo,
  type Clause,
  type LoanRecords,
  type Transfer,
} from '@lepta/domain';
import type { Reader } from '../core/store/store';
import { contractNumber } from '../papers/contracts';
import type { Fact, Paper, Wording } from '../papers/paper';
import { nameParty } from '../papers/parties';
import type { Calculation } from './calculation';
import { calculationBlocks } from './demandTables';

const PAY_WITHIN_DAYS = 10;

function clauses(
  { say, date, money }: Wording,
  { calendar }: LoanRecords,
  { state, bill }: Calculation,
): Clause[] {
  const { today, defaulted } = state;
  const missedOn = state.payBy ?? today;
  const defaultOn = addDays(missedOn, DEFAULT_AFTER_DAYS);
  const usual = payByDay(addDays(today, PAY_WITHIN_DAYS), calendar);
  // A demand gives no time past the day of default.
  const deadline = date(defaulted ? usual : earlierDay(usual, addDays(defaultOn, -1)));
  const grounds = defaulted
    ? say(
        `${date(defaulted.date)} по займу наступил дефолт, и вернуть нужно весь долг.`,
        `The loan went into default on ${date(defaulted.date)}, and the whole debt is due.`,
      )
    : say(
        `Платёж со сроком оплаты ${date(missedOn)} не внесён полностью. Если просрочка сохранится, не позднее ${date(defaultOn)} наступит дефолт, и вернуть нужно будет весь долг.`,
        `The installment payable by ${date(missedOn)} has not been paid in full. If it stays unpaid, the loan will be in default by ${date(defaultOn)}, and the whole debt will be due.`,
      );
  return [
    [say('Основание', 'Grounds'), grounds],
    [
      say('Требование', 'Demand'),
      say(
        `Действуя в интересах займодавцев, оператор требует не позднее ${deadline} уплатить ${money(bill.toPay)}, а также то, что будет начислено по договору до дня оплаты. Сумма на день оплаты указана в мобильном приложении. Если долг не будет погашен, он может быть взыскан через суд с отнесением судебных расходов на заёмщика.`,
        `Acting for the lenders, the operator demands that you pay ${money(bill.toPay)} by ${deadline}, with whatever accrues under the contract until the day of payment. The app shows the sum for that day. A debt that is not paid may be recovered in court, with costs.`,
      ),
    ],
  ];
}

function debtFacts({ say, money }: Wording, { state, bill }: Calculation): Fact[] {
  const facts: (Fact | false)[] = [
    [say('Основной долг', 'Principal'), money(bill.principal)],
    [say('Проценты', 'Interest'), money(bill.interest)],
    [say('Пени', 'Late charge'), money(bill.charge)],
    bill.covered > 0 && [say('Внесено в счёт этих платежей', 'Paid towards these'), money(-bill.covered)],
    [say('Итого к оплате', 'Total to pay'), money(bill.toPay)],
    state.payoff !== bill.toPay && [
      say('Для полного погашения займа', 'To repay the whole loan'),
      money(state.payoff),
    ],
  ];
  return facts.filter((fact) => fact !== false);
}

const transferFacts = ({ say }: Wording, transfer: Transfer): Fact[] => [
  [say('Получатель', 'Payee'), transfer.name],
  [say('ИНН / КПП', 'INN / KPP'), `${transfer.inn} / ${transfer.kpp}`],
  [say('Счёт', 'Account'), transfer.account],
  [say('Банк', 'Bank'), `${transfer.bankName}, ${say('БИК', 'BIK')} ${transfer.bik}`],
  [say('Корреспондентский счёт', 'Correspondent account'), transfer.corrAccount],
  [say('Назначение платежа', 'Purpose'), transfer.purpose],
];

/** A demand for what is late or, after a default, for the whole debt. It names the borrower as the contract does. */
export async function demand(
  reader: Reader,
  words: Wording,
  records: LoanRecords,
  debt: Calculation,
): Promise<Paper> {
  const { say, date, money } = words;
  const { loan } = records;
  const [contract, file, operator] = await Promise.all([
    reader.need('contracts', loan.id),
    reader.need('loanFiles', loan.id),
    reader.get('settings', 'operator'),
  ]);
  const transfer = operator && transferTo(operator, 'loan', file.reference);
  if (!transfer) refuse({ reason: 'operator-has-no-account' });
  const { today } = debt.state;
  const number = contractNumber(loan.id);
  return {
    name: `demand-${number}-${today}`,
    title: say('Требование о погашении задолженности', 'Demand for payment'),
    subtitle: date(today),
    blocks: [
      {
        facts: [
          [say('Заёмщику', 'To the borrower'), nameParty(words, contract.signer)],
          [
            say('От оператора платформы', 'From the platform’s operator'),
            nameParty(words, { ...operator, name: operator.legalName }),
          ],
          [
            say('Договор займа', 'Loan contract'),
            `№ ${number} ${say('от', 'of')} ${date(loan.issuedAt)}, ${money(loan.amount)}`,
          ],
        ],
      },
      { clauses: clauses(words, records, debt) },
      { heading: `${say('Задолженность на', 'The debt on')} ${date(today)}`, facts: debtFacts(words, debt) },
      ...calculationBlocks(words, records, debt),
      { heading: say('Реквизиты для оплаты', 'Where to pay'), facts: transferFacts(words, transfer) },
      {
        heading: say('Представитель оператора', 'For the operator'),
        facts: [
          [say('Должность, фамилия и инициалы', 'Name and position'), ''],
          [say('Подпись', 'Signature'), ''],
        ],
      },
    ],
  };
}
