import { account } from './account';
import { audit } from './audit';
import { auth } from './auth';
import { autoBuy } from './autoBuy';
import { autoInvest } from './autoInvest';
import { bank } from './bank';
import { baskets } from './baskets';
import { businesses } from './businesses';
import { cashOut } from './cashOut';
import { collections } from './collections';
import { directory } from './directory';
import { identity } from './identity';
import { investing } from './investing';
import { loans } from './loans';
import { market } from './market';
import { papers } from './papers';
import { reports } from './reports';
import { servicing } from './servicing';
import { staff } from './staff';
import { standingWithdrawal } from './standingWithdrawal';
import { stats } from './stats';
import { taxClosing } from './tax/closing';
import { underwriting } from './underwriting';
import { wallet } from './wallet';

/** Each is called once per server instance, so it can keep state such as a queue of waiting orders. */
export const subjects = [
  auth,
  identity,
  staff,
  account,
  papers,
  businesses,
  loans,
  underwriting,
  investing,
  autoInvest,
  servicing,
  collections,
  market,
  baskets,
  autoBuy,
  wallet,
  standingWithdrawal,
  cashOut,
  taxClosing,
  bank,
  directory,
  stats,
  reports,
  audit,
];
