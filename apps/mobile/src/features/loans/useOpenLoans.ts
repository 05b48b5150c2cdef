import { openLoans, useList, usePagedList } from '@lepta/client';
import {
  isFoundBy,
  isPublished,
  isRaising,
  type Instant,
  type LoanFilter,
  type LoanSort,
  type PublishedLoan,
} from '@lepta/domain';
import type { ListSource } from '@/components';

interface Wanted {
  filter: LoanFilter;
  sort: LoanSort;
  keywords: string[];
}

/**
 * The loans that are raising money, a page at a time. A search reads them all, unless the pages have, and matches
 * here, since a loan holds no word of a sole proprietor's name.
 */
export function useOpenLoans({ filter, sort, keywords }: Wanted, now: Instant): ListSource<PublishedLoan> {
  const searching = keywords.length > 0;
  const pages = usePagedList(openLoans(filter, sort));
  const needsAll = searching && pages.hasNextPage;
  const all = useList(needsAll ? openLoans(filter, sort) : null);
  const read = needsAll ? { ...all, hasNextPage: false } : pages;
  const data = read.data
    ?.filter(isPublished)
    .filter((loan) => isRaising(loan, now))
    .filter(({ companyName, purpose }) => !searching || isFoundBy(`${companyName} ${purpose}`, keywords));
  return { ...pages, ...read, data };
}
