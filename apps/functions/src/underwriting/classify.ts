import { foldCase } from '@lepta/domain';
import type { StatementPayment } from '../bank/statement';
import type { FlowKind } from '../cashFlow/digest';

/** Who is no customer or supplier. */
export interface Insiders {
  inn: string;
  representativeInn: string;
  operatorInn: string | null;
}

// The Bank of Russia's chart of accounts says what an account is for by its first digits.
const TAX_ACCOUNT = /^(03100|40101)/;
const LOAN_ACCOUNT = /^(4[45]|47427)/;
const OVERDRAFT_ACCOUNT = /^45[24]01/;
const BUSINESS_DEPOSIT = /^42[0-2]/;
const CLIENT_ACCOUNT = /^(40[5-8]|42)/;

/** Each is matched from the start of a word: «наличные» are not «личные», nor an «аккредитив» a «кредит». */
const phrases = (...patterns: RegExp[]): RegExp =>
  new RegExp(`(?<![а-я])(?:${patterns.map(({ source }) => source).join('|')})`);

const TAX = phrases(/единый налоговый/, /енп(?![а-я])/);
const LOAN = phrases(
  /(микро|авто)?кредит(?!ор|н\S+ (карт|банк|организац))/,
  /кред\. ?дог/,
  /(микро)?за[йе]м/,
  /овердрафт/,
  /ссуд[аыун]/,
);
/** A bank that takes an installment often names only the contract. */
const INSTALLMENT = phrases(
  /основно\S+ долг/,
  /((по)?гашение|[оу]плата|списание) ([а-я]+ )?(процентов|%)/,
  /(по)?гашение (\S+ ){0,3}(од|кд)(?![а-я])/,
);
const INTEREST = /процент|%|комисси|пользовани/;
const LEASING = /лизинг|финансовой аренды/i;
const LENDING = /^(выдача|предоставление)/;
/** A sale stays one when the buyer has borrowed for it. */
const TRADE = /за (товар|услуг|работ|поставк)|эквайринг/;
const OWN_MONEY = phrases(
  /(собств|личн)\S+ (денежн\S+ )?средств/,
  /личн\S+ (нужд|карт)|собственные нужды/,
  /между (\S+ )?счетами/,
  /уставн\S+ капитал|взнос учредителя|вклад в имущество|финансов\S+ помощ|дивиденд/,
  /доход\S* от предпринимательской|предпринимательск\S+ доход/,
);
const TOP_UP =
  /^пополнение ((расчетного )?счета|р\/с)|(возврат|закрытие|процент\S*) (\S+ )?(депозит|вклад)[ау]/;
const FEE = /^комиссия/;
/** At the start only: a bank's card takings name the day's refunds further on. A retention is pay for work. */
const REFUND = /^(\S+ ){0,2}возврат(?![а-я]| гарантийн\S+ удержан)/;

/** By the other side's account and INN where they tell, and otherwise by the purpose. */
export function classify(
  { direction, payer, payee, purpose }: StatementPayment,
  insiders: Insiders,
): FlowKind {
  const isIn = direction === 'in';
  const { account, inn, name } = isIn ? payer : payee;
  const text = foldCase(purpose);
  if (inn === insiders.operatorInn) return isIn ? 'loan' : 'lepta';
  // An overdraft is drawn and repaid many times a month, so only its interest is debt service.
  if (OVERDRAFT_ACCOUNT.test(account) || (text.includes('овердрафт') && !INTEREST.test(text))) return 'loan';
  if (LOAN_ACCOUNT.test(account)) return isIn ? 'loan' : 'debt';
  if (TAX_ACCOUNT.test(account)) return isIn ? 'refund' : 'tax';
  // Banks put the client's INN on their own fees and card payments too, so the INN alone does not tell.
  const isHeldBy = (holder: string): boolean => inn === holder && CLIENT_ACCOUNT.test(account);
  if (isHeldBy(insiders.inn) || BUSINESS_DEPOSIT.test(account)) return 'own';

  if (!isIn && TAX.test(text)) return 'tax';
  if (!isIn && (LEASING.test(text) || LEASING.test(name))) return 'debt';
  const isOfLoan = LOAN.test(text) || (!isIn && INSTALLMENT.test(text));
  if (isOfLoan && !TRADE.test(text)) return isIn || LENDING.test(text) ? 'loan' : 'debt';
  if (isIn && (isHeldBy(insiders.representativeInn) || TOP_UP.test(text))) return 'own';
  if (OWN_MONEY.test(text) && !FEE.test(text)) return 'own';
  return REFUND.test(text) ? 'refund' : 'operating';
}
