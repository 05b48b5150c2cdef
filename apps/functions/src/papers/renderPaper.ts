import { HOUR, PAPERS_AN_HOUR, refuse, type PaperRequest } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { rateLimit, takeTurn } from '../core/commands/rateLimit';
import { loanContract, positionContract } from './contracts';
import { legalPaper } from './legalPaper';
import { openDesk, type Desk, type Paper } from './paper';
import { toPdf } from './pdf';
import { statement } from './statement';
import { yearlyStatement } from './yearlyStatement';

function compose(desk: Desk, request: PaperRequest): Promise<Paper> {
  switch (request.kind) {
    case 'legal':
      return legalPaper(desk, request.text);
    case 'position':
      return positionContract(desk, request.positionId);
    case 'loan':
      return loanContract(desk, request.loanId);
    case 'statement':
      return statement(desk, request.from, request.to);
    case 'year':
      return yearlyStatement(desk, request.year);
  }
}

/** Papers are made from the records on each request, and never stored. */
export const renderPaper: Handler<'renderPaper'> = async (
  { store, now, today },
  { paper: request, language },
  { user },
) => {
  if (!user || (request.kind !== 'legal' && user.kycStatus !== 'approved'))
    refuse({ reason: 'identity-not-approved' });
  const limit = rateLimit('papers', user.id, Math.floor(now / HOUR), PAPERS_AN_HOUR);
  if (!(await store.guarded((work) => takeTurn(work, [limit]))))
    refuse({ reason: 'too-many-papers', limit: PAPERS_AN_HOUR });

  const desk = openDesk(store, user, today, language);
  const [paper, operator] = await Promise.all([compose(desk, request), store.get('settings', 'operator')]);
  const { operatorName = operator?.legalName } = paper;
  const made = `${desk.say('сформировано', 'made on')} ${desk.date(today)}`;
  const { printable } = await import('../core/spelling');
  const pdf = await toPdf(
    printable(paper),
    desk.say('Лепта', 'Lepta'),
    operatorName ? `${made} · ${printable(operatorName)}` : made,
  );
  return { fileName: `lepta-${paper.name}.pdf`, base64: pdf.toString('base64') };
};
