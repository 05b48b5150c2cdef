import type { LinkingOptions, PathConfigMap } from '@react-navigation/native';
import type { Routes, TabName } from './routes';

/** Firestore would read an escaped slash in an id as part of a path. */
const ID = '([\\w-]+)';

const tabs: Record<TabName, string> = {
  Home: 'home',
  Loans: 'loans',
  Market: 'market',
  Portfolio: 'portfolio',
  MyLoan: 'my-loan',
  Schedule: 'schedule',
  Profile: 'profile',
};

const screens: Required<PathConfigMap<Routes>> = {
  Welcome: 'welcome',
  SignIn: 'sign-in',
  Code: 'sign-in/code',
  Role: 'role',
  LegalText: 'legal/:text(rules|risks|personalData)',
  Statistics: 'statistics',

  Tabs: { screens: tabs },
  Identity: 'identity',
  Documents: 'documents',
  Notifications: 'notifications',
  Security: 'security',
  NewSignIn: 'new-sign-in',
  CloseAccount: 'close-account',

  LoanDetail: `loans/:loanId${ID}`,
  Borrower: `borrowers/:businessId${ID}`,
  PositionDetail: `positions/:positionId${ID}`,
  Deposit: 'deposit',
  Withdraw: 'withdraw',
  BankAccount: 'bank-account',
  History: 'history',
  AutoInvest: 'auto-invest',
  BlockedBorrowers: 'blocked-borrowers',
  YearlyLimit: 'yearly-limit',
  Tax: 'tax',
  Returns: 'returns',
  Sell: `sell/:positionId${ID}?`,
  MyOffers: 'my-offers',
  Qualification: 'qualification',
  Basket: 'invest',
  BasketReceipt: `baskets/:basketId${ID}`,
  CashOut: 'cash-out',
  CashOutProgress: `cash-outs/:cashOutId${ID}`,
  StandingWithdrawal: 'standing-withdrawal',

  Application: 'application',
  Terms: 'terms/:loanId',
  PayoutAccount: 'payout-account/:loanId',
  PaymentDetails: {
    path: 'payment/:loanId/:installment?',
    parse: {
      installment: (text) =>
        ['arrears', 'charge', 'payoff'].includes(text) ? text : Number(text) || undefined,
    },
  },
  EarlyRepayment: 'early-repayment/:loanId',
  Restructuring: 'restructuring/:loanId',
  Repayments: 'repayments/:loanId',
  EarlierSchedules: 'earlier-schedules/:loanId',
};

export const linking: LinkingOptions<Routes> = {
  prefixes: ['lepta://'],
  config: { initialRouteName: 'Tabs', screens },
};
