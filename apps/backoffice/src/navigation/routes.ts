import {
  CommonActions,
  getPathFromState,
  useNavigation,
  type LinkingOptions,
  type RouteProp,
} from '@react-navigation/native';

const PATHS = {
  Overview: '',
  Approvals: 'approvals',
  IdentityChecks: 'identity-checks',
  Qualifications: 'qualifications',
  Clients: 'clients',
  Client: 'clients/:userId',
  Applications: 'applications',
  Collections: 'collections',
  Restructurings: 'restructurings',
  LoanBook: 'loans',
  Loan: 'loans/:loanId',
  Payments: 'payments',
  Statements: 'statements',
  Payouts: 'payouts',
  Tax: 'tax',
  Reconciliation: 'reconciliation',
  Books: 'books',
  Reports: 'reports',
  Staff: 'staff',
  AuditTrail: 'audit-trail',
  Settings: 'settings',
};

export type RouteName = keyof typeof PATHS;

interface PathParams {
  Client: { userId: string };
  Loan: { loanId: string };
}

/** Any page may also carry its filters. */
export type Routes = {
  [Name in RouteName]: Name extends keyof PathParams ? PathParams[Name] : Record<string, string> | undefined;
};

/** Where a link leads: `['Loan', { loanId }]`, or `['LoanBook', { status: 'overdue' }]`. */
export type Place = {
  [Name in RouteName]: Name extends keyof PathParams
    ? readonly [Name, Routes[Name]]
    : readonly [Name, Routes[Name]?];
}[RouteName];

export interface ScreenProps<Name extends RouteName> {
  route: RouteProp<Routes, Name>;
}

export const linking: LinkingOptions<Routes> = { prefixes: [], config: { screens: PATHS } };

export const hrefOf = ([name, params]: Place): string =>
  getPathFromState({ routes: [{ name, params }] }, linking.config);

export function useGo(): (place: Place) => void {
  const navigation = useNavigation();
  return ([name, params]) => navigation.dispatch(CommonActions.navigate(name, params));
}
