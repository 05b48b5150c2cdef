import type { Role } from '@lepta/domain';
import type { ReactNode } from 'react';
import { CrashBoundary } from '../components/CrashBoundary';
import { CloseAccountScreen } from '../screens/account/CloseAccountScreen';
import { NotificationsScreen } from '../screens/account/NotificationsScreen';
import { SecurityScreen } from '../screens/account/SecurityScreen';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { RoleScreen } from '../screens/auth/RoleScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { AutoInvestScreen } from '../screens/autoInvest/AutoInvestScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { IdentityScreen } from '../screens/identity/IdentityScreen';
import { QualificationScreen } from '../screens/identity/QualificationScreen';
import { LoanDetailScreen } from '../screens/investing/LoanDetailScreen';
import { YearlyLimitScreen } from '../screens/investing/YearlyLimitScreen';
import { ApplicationScreen } from '../screens/loans/ApplicationScreen';
import { PaymentDetailsScreen } from '../screens/loans/PaymentDetailsScreen';
import { PayoutAccountScreen } from '../screens/loans/PayoutAccountScreen';
import { TermsScreen } from '../screens/loans/TermsScreen';
import { MyOffersScreen } from '../screens/market/MyOffersScreen';
import { SellScreen } from '../screens/market/SellScreen';
import { DocumentsScreen } from '../screens/papers/DocumentsScreen';
import { LegalTextScreen } from '../screens/papers/LegalTextScreen';
import { PositionDetailScreen } from '../screens/portfolio/PositionDetailScreen';
import { BankAccountScreen } from '../screens/wallet/BankAccountScreen';
import { DepositScreen } from '../screens/wallet/DepositScreen';
import { WithdrawScreen } from '../screens/wallet/WithdrawScreen';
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
          <RootStack.Screen name="CloseAccount" component={CloseAccountScreen} />
        </>
      )}
      {audience === 'investor' && (
        <>
          <RootStack.Screen name="LoanDetail" component={LoanDetailScreen} />
          <RootStack.Screen name="PositionDetail" component={PositionDetailScreen} />
          <RootStack.Screen name="Deposit" component={DepositScreen} />
          <RootStack.Screen name="Withdraw" component={WithdrawScreen} />
          <RootStack.Screen name="BankAccount" component={BankAccountScreen} />
          <RootStack.Screen name="History" component={HistoryScreen} />
          <RootStack.Screen name="AutoInvest" component={AutoInvestScreen} />
          <RootStack.Screen name="YearlyLimit" component={YearlyLimitScreen} />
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
        </>
      )}
      <RootStack.Screen name="LegalText" component={LegalTextScreen} navigationKey={audience} />
    </RootStack.Navigator>
  );
}
