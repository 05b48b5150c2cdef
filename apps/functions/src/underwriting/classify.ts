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
const LOAN_ACCOUNT = /^4[45]/;
const BUSINESS_DEPOSIT = /^42[0-2]/;
const CLIENT_ACCOUNT = /^(40[5-8]|42)/;

const TAX = /единый налоговый|(?<![а-я])енп(?![а-я])/;
const LOAN = /кредит(?!ор)|займ|(?<![а-я])(микро)?заем|овердрафт|ссуд[аыун]/;
const LEASING = /лизинг|финансовой аренды/;
const LENDING = /^(выдача|предоставление)/;
/** A sale stays one when the buyer has borrowed for it. */
const TRADE = /за (товар|услуг|работ|поставк)|эквайринг/;
const OWN_MONEY =
  /(собственн|личн)\S+ (денежн\S+ )?(средств|нужд)|между (\S+ )?счетами|уставн\S+ капитал|финансов\S+ помощ|дивиденд|доход\S* от предпринимательской|предпринимательск\S+ доход/;
const TOP_UP =
  /^пополнение ((расчетного )?счета|р\/с)|(возврат|закрытие|процент\S*) (\S+ )?(депозит|вклад)[ау]/;
const FEE = /^комиссия/;
/** At the start only: a bank's card takings name the day's refunds further on. */
const REFUND = /^(\S+ ){0,2}возврат(?![а-я])/;

/** By the other side's account and INN where they tell, and otherwise by the purpose. */
export function classify(
  { direction, payer, payee, purpose }: StatementPayment,
  insiders: Insiders,
): FlowKind {
  const isIn = direction === 'in';
  const { account, inn } = isIn ? payer : payee;
  if (inn === insiders.operatorInn) return isIn ? 'loan' : 'lepta';
  if (LOAN_ACCOUNT.test(account)) return isIn ? 'loan' : 'debt';
  if (TAX_ACCOUNT.test(account)) return isIn ? 'refund' : 'tax';
  // Banks put the client's INN on their own fees and card payments too, so the INN alone does not tell.
  const isHeldBy = (holder: string): boolean => inn === holder && CLIENT_ACCOUNT.test(account);
  if (isHeldBy(insiders.inn) || BUSINESS_DEPOSIT.test(account)) return 'own';

  const text = purpose.toLowerCase().replaceAll('ё', 'е');
  if (!isIn && TAX.test(text)) return 'tax';
  if (!isIn && LEASING.test(text)) return 'debt';
  if (LOAN.test(text) && !TRADE.test(text)) return isIn || LENDING.test(text) ? 'loan' : 'debt';
  if (isIn && (isHeldBy(insiders.representativeInn) || TOP_UP.test(text))) return 'own';
  if (OWN_MONEY.test(text) && !FEE.test(text)) return 'own';
  return REFUND.test(text) ? 'refund' : 'operating';
}
