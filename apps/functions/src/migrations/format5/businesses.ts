import { businessIdOf, conductOf, isIssued, isPublished, stateOn, type User } from '@lepta/domain';
import { describeBusiness } from '../../businesses/describe';
import { recordLoan } from '../../businesses/record';
import { overEach, type Pass } from '../../core/formats/migration';
import { readLoanRecords } from '../../portfolio/schedules';

const hasBorrowersInn = ({ role, kycStatus }: User): boolean =>
  role === 'borrower' && kycStatus === 'approved';

/** An INN has one open account at a time, so the first to close was the first to have it. */
const findFirstAccounts = overEach('companies', async (work, { id, inn, firstAccountId }) => {
  if (firstAccountId || !hasBorrowersInn(await work.need('users', id))) return;
  const alike = await work.list(work.collection('companies').where('inn', '==', inn));
  const owners = await Promise.all(alike.map(({ ownerUserId }) => work.need('users', ownerUserId)));
  const [first] = owners
    .filter((owner) => hasBorrowersInn(owner) && owner.closedAt !== null)
    .sort((one, other) => Number(one.closedAt) - Number(other.closedAt));
  if (first && first.id !== id) work.update('companies', id, { firstAccountId: first.id });
});

const recordLoans = overEach('loans', async (work, { id, businessId: named, companyId }) => {
  if (named) return;
  const businessId = businessIdOf(await work.need('companies', companyId));
  work.update('loans', id, { businessId });
  const loan = await work.need('loans', id);
  if (!isPublished(loan)) return;

  const recorded = Object.values((await work.get('businesses', businessId))?.loans ?? {});
  if (recorded.every(({ publishedAt }) => publishedAt <= loan.publishedAt))
    await describeBusiness(work, loan);
  if (!isIssued(loan)) return recordLoan(work, id);
  const records = await readLoanRecords(work, id);
  const state = stateOn(records, records.journal.revisedOn ?? work.today);
  await recordLoan(work, id, conductOf(state, records.calendar));
});

const nameBusiness = (collection: 'reservations' | 'positions' | 'marketOffers'): Pass =>
  overEach(collection, async (work, { id, loanId, businessId }) => {
    if (!businessId)
      work.update(collection, id, { businessId: (await work.need('loans', loanId)).businessId });
  });

/** Each loan names its business, which gets its page and its record. */
export const businessPasses: Pass[] = [
  findFirstAccounts,
  recordLoans,
  nameBusiness('reservations'),
  nameBusiness('positions'),
  nameBusiness('marketOffers'),
];
