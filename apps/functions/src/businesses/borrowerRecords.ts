import { newestLoansFirst, type NamedLoan } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';

export const borrowerRecords: Handler<'borrowerRecords'> = async ({ store }, { loanId }) => {
  const work = store.scratch();
  const { representativeInn } = await work.need('loanFiles', loanId);
  const files = await work.list(
    work.collection('loanFiles').where('representativeInn', '==', representativeInn),
  );
  await work.load(files.map(({ id }) => ['loans', id]));
  const applied = await Promise.all(files.map(({ id }) => work.need('loans', id)));
  const businessIds = [...new Set(applied.map(({ businessId }) => businessId))];
  await work.load(businessIds.map((id) => ['businesses', id]));

  const published = businessIds
    .flatMap((id) => work.peek('businesses', id) ?? [])
    .flatMap(({ id: businessId, name: companyName, loans }): NamedLoan[] =>
      Object.values(loans).map((loan) => ({ ...loan, businessId, companyName })),
    );
  const others = newestLoansFirst(published.filter(({ id }) => id !== loanId));
  const { businessId } = await work.need('loans', loanId);
  return {
    company: others.filter((loan) => loan.businessId === businessId),
    representative: others.filter((loan) => files.some(({ id }) => id === loan.id)),
  };
};
