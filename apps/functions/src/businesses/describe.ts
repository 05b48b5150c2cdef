import { isProprietor, moscowDay, turnoverIn, type PublishedLoan } from '@lepta/domain';
import type { Work } from '../core/store/work';

/** Puts on the borrower's page what came with a loan's application. What that lacks stays as it was. */
export async function describeBusiness(work: Work, loan: PublishedLoan): Promise<void> {
  const [earlier, company, { declared }, analysis] = await Promise.all([
    work.get('businesses', loan.businessId),
    work.need('companies', loan.companyId),
    work.need('loanFiles', loan.id),
    work.get('statementAnalyses', loan.id),
  ]);
  work.set('businesses', {
    id: loan.businessId,
    ownerId: loan.borrowerId,
    kind: isProprietor(company) ? 'proprietor' : 'company',
    name: company.name,
    inn: company.inn,
    ogrn: company.ogrn,
    describedOn: moscowDay(loan.publishedAt),
    industry: (declared ?? earlier)?.industry ?? null,
    region: (declared ?? earlier)?.region ?? null,
    yearsInBusiness: loan.financials.yearsInBusiness,
    turnover: (analysis && turnoverIn(analysis)) ?? earlier?.turnover ?? null,
    loans: earlier?.loans ?? {},
  });
}
