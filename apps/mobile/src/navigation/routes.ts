import type { LegalText, MarketOffer, Payable } from '@lepta/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Loans: undefined;
  Market: undefined;
  Portfolio: undefined;
  MyLoan: { loanId?: string } | undefined;
  Schedule: { loanId?: string } | undefined;
  Profile: undefined;
};

export type TabName = keyof TabRoutes;

export type Routes = {
  Welcome: undefined;
  SignIn: { register?: boolean } | undefined;
  Code: undefined;
  Role: undefined;
  LegalText: { text: LegalText };
  Statistics: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Identity: undefined;
  Documents: undefined;
  Notifications: undefined;
  Security: undefined;
  NewSignIn: undefined;
  CloseAccount: undefined;

  LoanDetail: { loanId: string };
  Borrower: { businessId: string };
  PositionDetail: { positionId: string };
  Deposit: undefined;
  Withdraw: undefined;
  BankAccount: undefined;
  History: undefined;
  AutoInvest: undefined;
  BlockedBorrowers: undefined;
  YearlyLimit: undefined;
  Tax: undefined;
  Returns: undefined;
  Sell: { positionId?: string } | undefined;
  MyOffers: { status?: MarketOffer['status'] } | undefined;
  Qualification: undefined;
  Basket: undefined;
  BasketReceipt: { basketId: string };
  /** `amount` is in rubles, as it would be typed. */
  CashOut: { amount?: string } | undefined;
  CashOutProgress: { cashOutId: string };
  StandingWithdrawal: undefined;

  Application: undefined;
  Terms: { loanId: string };
  PayoutAccount: { loanId: string };
  PaymentDetails: { loanId: string; installment?: Payable };
  EarlyRepayment: { loanId: string };
  Restructuring: { loanId: string };
  Repayments: { loanId: string };
  EarlierSchedules: { loanId: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const RootStack = createNativeStackNavigator<Routes>();

type AppStack = typeof RootStack;

// This types `useNavigation()` everywhere.
declare module '@react-navigation/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends AppStack {}
}
