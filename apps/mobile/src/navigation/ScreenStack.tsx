import type { Role } from '@lepta/domain';
import type { ReactNode } from 'react';
import { CrashBoundary } from '@/components/CrashBoundary';
import { ApplicationScreen } from '@/screens/app/ApplicationScreen';
import { AutoInvestScreen } from '@/screens/app/AutoInvestScreen';
import { BankAccountScreen } from '@/screens/app/BankAccountScreen';
import { BasketReceiptScreen } from '@/screens/app/BasketReceiptScreen';
import { BasketScreen } from '@/screens/app/BasketScreen';
import { BlockedBorrowersScreen } from '@/screens/app/BlockedBorrowersScreen';
import { BorrowerScreen } from '@/screens/app/BorrowerScreen';
import { CashOutProgressScreen } from '@/screens/app/CashOutProgressScreen';
import { CashOutScreen } from '@/screens/app/CashOutScreen';
import { CloseAccountScreen } from '@/screens/app/CloseAccountScreen';
import { DepositScreen } from '@/screens/app/DepositScreen';
import { DocumentsScreen } from '@/screens/app/DocumentsScreen';
import { EarlierSchedulesScreen } from '@/screens/app/EarlierSchedulesScreen';
import { EarlyRepaymentScreen } from '@/screens/app/EarlyRepaymentScreen';
import { HistoryScreen } from '@/screens/app/HistoryScreen';
import { IdentityScreen } from '@/screens/app/IdentityScreen';
import { LegalTextScreen } from '@/screens/app/LegalTextScreen';
import { LoanDetailScreen } from '@/screens/app/LoanDetailScreen';
import { MyOffersScreen } from '@/screens/app/MyOffersScreen';
import { NewSignInScreen } from '@/screens/app/NewSignInScreen';
import { NotificationsScreen } from '@/screens/app/NotificationsScreen';
import { PaymentDetailsScreen } from '@/screens/app/PaymentDetailsScreen';
import { PayoutAccountScreen } from '@/screens/app/PayoutAccountScreen';
import { PositionDetailScreen } from '@/screens/app/PositionDetailScreen';
import { QualificationScreen } from '@/screens/app/QualificationScreen';
import { RepaymentsScreen } from '@/screens/app/RepaymentsScreen';
import { RestructuringScreen } from '@/screens/app/RestructuringScreen';
import { ReturnsScreen } from '@/screens/app/ReturnsScreen';
import { SecurityScreen } from '@/screens/app/SecurityScreen';
import { SellScreen } from '@/screens/app/SellScreen';
import { StandingWithdrawalScreen } from '@/screens/app/StandingWithdrawalScreen';
import { StatisticsScreen } from '@/screens/app/StatisticsScreen';
import { TaxScreen } from '@/screens/app/TaxScreen';
import { TermsScreen } from '@/screens/app/TermsScreen';
import { WithdrawScreen } from '@/screens/app/WithdrawScreen';
import { YearlyLimitScreen } from '@/screens/app/YearlyLimitScreen';
import { CodeScreen } from '@/screens/auth/CodeScreen';
import { RoleScreen } from '@/screens/auth/RoleScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { RootStack } from './routes';
import { Tabs } from './Tabs';

export type Audience = 'guest' | 'newcomer' | Role;

/** The screens that exist for an audience. A link that arrives before sign-in is opened after it. */
export function ScreenStack({ audience }: { audience: Audience }): ReactNode {
  return (
    <RootStack.Navigator
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children, navigation }) => (
        <CrashBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
          {children}
        </CrashBoundary>
      )}
    >
      {audience === 'guest' && (
        <>
          <RootStack.Screen name="Welcome" component={WelcomeScreen} />
          <RootStack.Screen name="SignIn" component={SignInScreen} />
          <RootStack.Screen name="Code" component={CodeScreen} />
        </>
      )}
      {audience === 'newcomer' && <RootStack.Screen name="Role" component={RoleScreen} />}
      {(audience === 'investor' || audience === 'borrower') && (
        <>
          <RootStack.Screen name="Tabs">{() => <Tabs role={audience} />}</RootStack.Screen>
          <RootStack.Screen name="Identity" component={IdentityScreen} />
          <RootStack.Screen name="Documents" component={DocumentsScreen} />
          <RootStack.Screen name="Notifications" component={NotificationsScreen} />
          <RootStack.Screen name="Security" component={SecurityScreen} />
          <RootStack.Screen name="NewSignIn" component={NewSignInScreen} />
          <RootStack.Screen name="CloseAccount" component={CloseAccountScreen} />
        </>
      )}
      {audience === 'investor' && (
        <>
          <RootStack.Screen name="LoanDetail" component={LoanDetailScreen} />
          <RootStack.Screen name="Borrower" component={BorrowerScreen} />
          <RootStack.Screen name="PositionDetail" component={PositionDetailScreen} />
          <RootStack.Screen name="Basket" component={BasketScreen} />
          <RootStack.Screen name="BasketReceipt" component={BasketReceiptScreen} />
          <RootStack.Screen name="Deposit" component={DepositScreen} />
          <RootStack.Screen name="Withdraw" component={WithdrawScreen} />
          <RootStack.Screen name="CashOut" component={CashOutScreen} />
          <RootStack.Screen name="CashOutProgress" component={CashOutProgressScreen} />
          <RootStack.Screen name="StandingWithdrawal" component={StandingWithdrawalScreen} />
          <RootStack.Screen name="BankAccount" component={BankAccountScreen} />
          <RootStack.Screen name="History" component={HistoryScreen} />
          <RootStack.Screen name="AutoInvest" component={AutoInvestScreen} />
          <RootStack.Screen name="BlockedBorrowers" component={BlockedBorrowersScreen} />
          <RootStack.Screen name="YearlyLimit" component={YearlyLimitScreen} />
          <RootStack.Screen name="Tax" component={TaxScreen} />
          <RootStack.Screen name="Returns" component={ReturnsScreen} />
          <RootStack.Screen name="Sell" component={SellScreen} />
          <RootStack.Screen name="MyOffers" component={MyOffersScreen} />
          <RootStack.Screen name="Qualification" component={QualificationScreen} />
        </>
      )}
      {audience === 'borrower' && (
        <>
          <RootStack.Screen name="Application" component={ApplicationScreen} />
          <RootStack.Screen name="Terms" component={TermsScreen} />
          <RootStack.Screen name="PayoutAccount" component={PayoutAccountScreen} />
          <RootStack.Screen name="PaymentDetails" component={PaymentDetailsScreen} />
          <RootStack.Screen name="EarlyRepayment" component={EarlyRepaymentScreen} />
          <RootStack.Screen name="Restructuring" component={RestructuringScreen} />
          <RootStack.Screen name="Repayments" component={RepaymentsScreen} />
          <RootStack.Screen name="EarlierSchedules" component={EarlierSchedulesScreen} />
        </>
      )}
      <RootStack.Screen name="LegalText" component={LegalTextScreen} navigationKey={audience} />
      <RootStack.Screen name="Statistics" component={StatisticsScreen} navigationKey={audience} />
    </RootStack.Navigator>
  );
}
