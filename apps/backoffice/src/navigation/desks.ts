import { STAFF_ROLES, type StaffRole } from '@lepta/domain';
import type { IconName } from '@lepta/ui';
import type { ComponentType } from 'react';
import { ApplicationsScreen } from '../features/applications/ApplicationsScreen';
import { ApprovalsScreen } from '../features/approvals/ApprovalsScreen';
import { APPROVER_ROLES } from '../features/approvals/proposals';
import { AuditTrailScreen } from '../features/auditTrail/AuditTrailScreen';
import { BooksScreen } from '../features/books/BooksScreen';
import { ClientScreen } from '../features/clients/ClientScreen';
import { ClientsScreen } from '../features/clients/ClientsScreen';
import { CollectionsScreen } from '../features/collections/CollectionsScreen';
import { IdentityChecksScreen } from '../features/identityChecks/IdentityChecksScreen';
import { LoanBookScreen } from '../features/loans/LoanBookScreen';
import { LoanScreen } from '../features/loans/LoanScreen';
import { OverviewScreen } from '../features/overview/OverviewScreen';
import { PaymentsScreen } from '../features/payments/PaymentsScreen';
import { PayoutsScreen } from '../features/payouts/PayoutsScreen';
import { QualificationsScreen } from '../features/qualifications/QualificationsScreen';
import { ReconciliationScreen } from '../features/reconciliation/ReconciliationScreen';
import { ReportsScreen } from '../features/reports/ReportsScreen';
import { RestructuringsScreen } from '../features/restructurings/RestructuringsScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { StaffScreen } from '../features/staff/StaffScreen';
import { StatementsScreen } from '../features/statements/StatementsScreen';
import { TaxScreen } from '../features/tax/TaxScreen';
import type { RouteName, ScreenProps } from './routes';

/** A desk has an icon in the sidebar. A page about one record stands under its desk. */
type Desk<Name extends RouteName> = {
  screen: ComponentType<ScreenProps<Name>>;
  roles: readonly StaffRole[];
} & ({ icon: IconName; under?: never } | { icon?: never; under: RouteName });

export const DESKS: { [Name in RouteName]: Desk<Name> } = {
  Overview: { screen: OverviewScreen, roles: STAFF_ROLES, icon: 'view-dashboard-outline' },
  Approvals: { screen: ApprovalsScreen, roles: APPROVER_ROLES, icon: 'check-decagram-outline' },
  IdentityChecks: { screen: IdentityChecksScreen, roles: ['compliance'], icon: 'account-check-outline' },
  Qualifications: { screen: QualificationsScreen, roles: ['compliance'], icon: 'certificate-outline' },
  Applications: { screen: ApplicationsScreen, roles: ['credit'], icon: 'file-document-edit-outline' },
  Collections: { screen: CollectionsScreen, roles: ['credit'], icon: 'phone-alert-outline' },
  Restructurings: { screen: RestructuringsScreen, roles: ['credit'], icon: 'calendar-edit' },
  LoanBook: { screen: LoanBookScreen, roles: STAFF_ROLES, icon: 'book-open-outline' },
  Loan: { screen: LoanScreen, roles: STAFF_ROLES, under: 'LoanBook' },
  Payments: { screen: PaymentsScreen, roles: ['treasury'], icon: 'tray-arrow-down' },
  Statements: { screen: StatementsScreen, roles: ['treasury'], icon: 'bank-outline' },
  Payouts: { screen: PayoutsScreen, roles: ['treasury'], icon: 'tray-arrow-up' },
  Tax: { screen: TaxScreen, roles: ['treasury'], icon: 'percent-outline' },
  Reconciliation: { screen: ReconciliationScreen, roles: ['treasury'], icon: 'scale-balance' },
  Books: { screen: BooksScreen, roles: ['treasury'], icon: 'book-check-outline' },
  Reports: { screen: ReportsScreen, roles: ['treasury', 'compliance'], icon: 'file-chart-outline' },
  Clients: { screen: ClientsScreen, roles: STAFF_ROLES, icon: 'account-multiple-outline' },
  Client: { screen: ClientScreen, roles: STAFF_ROLES, under: 'Clients' },
  Staff: { screen: StaffScreen, roles: ['admin'], icon: 'shield-account-outline' },
  AuditTrail: { screen: AuditTrailScreen, roles: ['compliance'], icon: 'history' },
  Settings: { screen: SettingsScreen, roles: ['treasury'], icon: 'cog-outline' },
};

export const ROUTE_NAMES = Object.keys(DESKS) as RouteName[];
