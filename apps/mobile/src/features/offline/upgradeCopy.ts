import { isLiveKey, journalOf, schedulesOf, scheduleUnder, type AnyListSpec } from '@lepta/client';
import {
  isIssued,
  moscowDay,
  planAtIssue,
  recordsAtUpgrade,
  scheduleFor,
  standingAfter,
  unfoldedTypes,
  type Claim,
  type Day,
  type Loan,
  type LoanBeforeEvents,
  type StoredInstallment,
} from '@lepta/domain';
import { hashKey, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import type { SavedQuery } from './serializeCopy';

/** Raise it when a saved document changes shape, and teach `upgradeCopy` the step from the version before. */
export const FORMAT_VERSION = '2';

/** Adds to the copy a read that a saved document implies. */
type Imply = (queryKey: QueryKey, data: unknown) => void;

const collectionOf = ({ queryKey }: SavedQuery): string | null =>
  isLiveKey(queryKey) ? queryKey[1].collection : null;

function mapDocuments<Document>(query: SavedQuery, change: (document: Document) => Document): SavedQuery {
  function changed(data: unknown): unknown {
    if (query.queryKey[0] === 'document') return data && change(data as Document);
    if (query.queryKey[0] === 'list') return (data as Document[]).map(change);
    const { pages, pageParams } = data as InfiniteData<Document[]>;
    return { pageParams, pages: pages.map((page) => page.map(change)) };
  }
  return { ...query, state: { ...query.state, data: changed(query.state.data) } };
}

/** The first release kept a default's reason on the loan, in place of `defaultPosted`. */
function withoutDefaultReason(loan: LoanBeforeEvents): LoanBeforeEvents {
  if (!('defaultReason' in loan.servicing)) return loan;
  const { defaultReason, ...servicing } = loan.servicing;
  return { ...loan, servicing: { ...servicing, defaultPosted: defaultReason !== null } };
}

// An old app goes on saving what it reads, so its copy can hold documents that the server has already migrated.

function upgradeLoan(loan: Loan, rows: StoredInstallment[], readOn: Day, imply: Imply): Loan {
  if (Object.hasOwn(loan, 'lateChargeRate')) return loan;
  if (!isIssued(loan)) return { ...loan, lateChargeRate: 0 };
  const old = withoutDefaultReason(loan as unknown as LoanBeforeEvents);
  const ownRows = rows.filter(({ loanId }) => loanId === loan.id);
  const records = recordsAtUpgrade(old, ownRows, 0, readOn);
  imply(['document', journalOf(loan.id)], records.journal);
  imply(['list', schedulesOf(loan)], records.schedules);
  imply(['document', scheduleUnder({ loanId: loan.id, scheduleVersion: 1 })], records.schedules[0]);
  return records.loan;
}

function upgradeClaim(old: Claim, imply: Imply): Claim {
  if (Object.hasOwn(old, 'scheduleVersion')) return old;
  const { loanId, terms, paidInstallments } = old;
  const claim = { ...old, ...standingAfter(paidInstallments, terms) };
  const spec = scheduleUnder(claim);
  imply(['document', spec], { ...scheduleFor(terms, planAtIssue(terms)), id: spec.id, loanId, version: 1 });
  return claim;
}

type OfBusiness = Partial<Pick<Loan, 'businessId' | 'companyId'> & Pick<Claim, 'loanId'>>;

/** Only the server knows a business's id. Until it answers, the account or else the loan stands for it. */
function namingBusinesses(query: SavedQuery): SavedQuery {
  if (!['loans', 'reservations', 'positions', 'marketOffers'].includes(collectionOf(query) ?? ''))
    return query;
  return mapDocuments<OfBusiness>(query, (old) => ({ businessId: old.companyId ?? old.loanId, ...old }));
}

/** A saved history is found by its filter. Today's asks for all unfolded rows, or for `debt` beside `reversal`. */
function withTodaysTypes(query: SavedQuery): SavedQuery {
  const [kind, spec] = query.queryKey as [string, AnyListSpec];
  const where = spec.where?.map(([field, operator, value]) => {
    if (!Array.isArray(value) || !value.includes('reversal')) return [field, operator, value];
    return value.includes('withdrawal')
      ? ['unfolded', '==', true]
      : [field, operator, unfoldedTypes('deposits')];
  });
  const queryKey = [kind, { ...spec, where }];
  return { ...query, queryKey, queryHash: hashKey(queryKey) };
}

/** Version 1 is from before loans kept their events and schedules. This does to it what the server's migration does. */
function fromVersion1(queries: SavedQuery[]): SavedQuery[] {
  const rows = queries
    .filter((query) => collectionOf(query) === 'repayments')
    .flatMap(({ state }) => state.data as StoredInstallment[]);
  const implied = new Map<string, SavedQuery>();

  function upgrade(query: SavedQuery): SavedQuery {
    const imply: Imply = (queryKey, data) => {
      const queryHash = hashKey(queryKey);
      // The newest reads come first.
      if (!implied.has(queryHash))
        implied.set(queryHash, {
          dehydratedAt: query.dehydratedAt,
          queryKey,
          queryHash,
          state: { ...query.state, data },
        });
    };
    switch (collectionOf(query)) {
      case 'loans':
        return mapDocuments<Loan>(query, (loan) =>
          upgradeLoan(loan, rows, moscowDay(query.state.dataUpdatedAt), imply),
        );
      case 'positions':
      case 'marketOffers':
        return mapDocuments<Claim>(query, (claim) => upgradeClaim(claim, imply));
      case 'transactions':
        return withTodaysTypes(query);
      default:
        return query;
    }
  }

  const upgraded = queries.map(upgrade).map(namingBusinesses);
  return [...upgraded, ...implied.values()];
}

/** Brings a copy that an earlier release saved to this release's format. */
export function upgradeCopy(copy: PersistedClient): PersistedClient {
  if (copy.buster !== '1') return copy;
  const queries = fromVersion1(copy.clientState.queries);
  return { ...copy, buster: FORMAT_VERSION, clientState: { ...copy.clientState, queries } };
}
