import { refuse, type PaperRequest } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { reconciliationAct } from './borrower/act';
import { loanMonths } from './borrower/months';
import { yearlyCosts } from './borrower/yearlyCosts';
import { loanContract, positionContract } from './contracts';
import { legalPaper } from './legalPaper';
import { periodUntilToday, wordingIn, type Desk, type Paper } from './paper';
import { printPaper, takePaperTurn } from './printing';
import { statement } from './statement';
import { taxCertificate } from './taxCertificate';
import { yearlyStatement } from './yearlyStatement';

function compose(desk: Desk, request: Exclude<PaperRequest, { kind: 'months' }>): Promise<Paper> {
  const isBorrower = desk.user.role === 'borrower';
  switch (request.kind) {
    case 'legal':
      return legalPaper(desk, request.text, request.version);
    case 'position':
      return positionContract(desk, request.positionId);
    case 'loan':
      return loanContract(desk, request.loanId);
    case 'statement':
      return (isBorrower ? reconciliationAct : statement)(desk, periodUntilToday(desk, request));
    case 'year':
      return (isBorrower ? yearlyCosts : yearlyStatement)(desk, request.year);
    case 'tax':
      return taxCertificate(desk, request.year);
  }
}

/** Papers are made from the records on each request, and never stored. */
export const renderPaper: Handler<'renderPaper'> = async (
  context,
  { paper: request, language },
  { user },
) => {
  if (!user || (request.kind !== 'legal' && user.kycStatus !== 'approved'))
    refuse({ reason: 'identity-not-approved' });
  await takePaperTurn(context, user.id);
  const desk = { ...wordingIn(language), store: context.store, user, today: context.today };
  if (request.kind === 'months') return loanMonths(desk, periodUntilToday(desk, request));
  return printPaper(context, desk, await compose(desk, request));
};
