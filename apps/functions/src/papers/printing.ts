import { EXPORT_PAGES_AN_HOUR, HOUR, PAPERS_AN_HOUR, refuse, type PaperFile } from '@lepta/domain';
import { rateLimit, takeTurn } from '../core/commands/rateLimit';
import type { Context } from '../core/services';
import type { Paper, Wording } from './paper';
import { toPdf } from './pdf';

export async function takePaperTurn({ store, now }: Context, callerId: string): Promise<void> {
  const limit = rateLimit('papers', callerId, Math.floor(now / HOUR), PAPERS_AN_HOUR);
  if (!(await store.guarded((work) => takeTurn(work, [limit]))))
    refuse({ reason: 'too-many-papers', limit: PAPERS_AN_HOUR });
}

export async function takePageTurn({ store, now }: Context, callerId: string): Promise<void> {
  const limit = rateLimit('history-pages', callerId, Math.floor(now / HOUR), EXPORT_PAGES_AN_HOUR);
  if (!(await store.guarded((work) => takeTurn(work, [limit])))) refuse({ reason: 'too-many-exports' });
}

export async function printPaper(
  { store, today }: Context,
  { say, date }: Wording,
  paper: Paper,
): Promise<PaperFile> {
  const { operatorName = (await store.get('settings', 'operator'))?.legalName } = paper;
  const made = `${say('сформировано', 'made on')} ${date(today)}`;
  const { printable } = await import('../core/spelling');
  const pdf = await toPdf(
    printable(paper),
    say('Лепта', 'Lepta'),
    operatorName ? `${made} · ${printable(operatorName)}` : made,
  );
  return { fileName: `lepta-${paper.name}.pdf`, base64: pdf.toString('base64') };
}
