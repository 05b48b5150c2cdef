import {
  formatIdentifier,
  type BankPayment,
  type CallOutcome,
  type ContractKind,
  type Day,
  type InvestorType,
  type KycStatus,
  type LoanStatus,
  type Payout,
  type ScheduleType,
  type StaffRole,
  type WithdrawalFailure,
} from '@lepta/domain';
import { commonStrings, useFormat, useStrings } from '@lepta/ui';
import { clientsStrings } from '../clients/strings';
import { collectionsStrings } from '../collections/strings';
import { contractStrings } from '../contracts/strings';
import { paymentsStrings } from '../payments/strings';
import { payoutsStrings } from '../payouts/strings';
import { useRoleNames } from '../staff/useRoleNames';
import { auditStrings } from './strings';

const MONEY =
  /^(amount|promisedAmount|bankBalance|annualRevenue|annualProfit|debt|available|principalOutstanding|lateCharge)$/;

/** Words the value of a field of a command's input, or of a record in a collection. */
export function useFieldValue(): (key: string, value: unknown, collection?: string) => string {
  const t = useStrings(auditStrings);
  const common = useStrings(commonStrings);
  const clients = useStrings(clientsStrings);
  const collections = useStrings(collectionsStrings);
  const contracts = useStrings(contractStrings);
  const payments = useStrings(paymentsStrings);
  const payouts = useStrings(payoutsStrings);
  const roleNames = useRoleNames();
  const format = useFormat();

  function statusIn(collection: string | undefined, status: unknown): string {
    if (collection === 'loans') return common(`loanStatus.${status as LoanStatus}`);
    if (collection === 'payouts') return payouts(`status.${status as Payout['status']}`);
    if (collection === 'bankPayments') return payments(`status.${status as BankPayment['status']}`);
    return String(status);
  }

  return (key, value, collection) => {
    if (value === null || value === '') return '—';
    if (typeof value === 'boolean') return t(value ? 'yes' : 'no');
    if (MONEY.test(key)) return format.money(Number(value));
    if (/^rate$|Rate$|Percent$/.test(key)) return format.percent(Number(value));
    if (/^date$|(Day|Date|At)$/.test(key)) return format.numericDay(value as Day);
    if (/^(identifier|phone|email)$/.test(key)) return formatIdentifier(String(value));
    if (key === 'status') return statusIn(collection, value);
    if (key === 'kycStatus') return clients(`standing.${value as KycStatus}`);
    if (key === 'investorType') return clients(`type.${value as InvestorType}`);
    if (key === 'scheduleType') return common(`scheduleType.${value as ScheduleType}`);
    if (key === 'failure') return common(`withdrawalFailure.${value as WithdrawalFailure}`);
    if (key === 'outcome') return collections(`entry.${value as CallOutcome}`);
    if (key === 'contractKind') return contracts(`kind.${value as ContractKind}`);
    if (key === 'roles') return roleNames(...(value as StaffRole[])) || '—';
    return Array.isArray(value) ? value.join(', ') || '—' : String(value);
  };
}
