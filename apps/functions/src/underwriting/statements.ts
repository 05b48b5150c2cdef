import { hash } from 'node:crypto';
import { BORROWER_STATEMENT_LIMITS as LIMITS, isRemovable, refuse, sum, type Loan } from '@lepta/domain';
import { currentFiles, keepFiles, storeDigest } from '../cashFlow/records';
import type { Handler } from '../core/commands/handlers';
import { perDay, takeTurn } from '../core/commands/rateLimit';
import { derivedId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import { openApplication } from '../loans/application';
import type { Insiders } from './classify';

async function applicationOf(work: Work, borrowerId: string): Promise<Loan | undefined> {
  const open = await openApplication(work, borrowerId);
  return open?.status === 'review' ? open : undefined;
}

async function insidersOf(work: Work, borrowerId: string): Promise<Insiders> {
  const [company, representative, operator] = await Promise.all([
    work.need('companies', borrowerId),
    work.need('profiles', borrowerId),
    work.get('settings', 'operator'),
  ]);
  return { inn: company.inn, representativeInn: representative.inn, operatorInn: operator?.inn || null };
}

export const addBorrowerStatement: Handler<'addBorrowerStatement'> = async (
  { store, today },
  { fileName, base64 },
  { id: borrowerId },
) => {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length > LIMITS.bytes) refuse({ reason: 'statement-file-too-large' });
  // In a commit of its own, so that a file that is refused counts too.
  await store.transact(async (work) => {
    const ceiling = perDay(work, 'statements', borrowerId, LIMITS.uploadsADay);
    if (!(await takeTurn(work, [ceiling]))) refuse({ reason: 'too-many-uploads', retryAt: ceiling.endsAt });
  });

  // Loaded here, since the reader's encoding tables would slow every function's start.
  const { summarise } = await import('./summarise');
  const { digest, ...summary } = summarise(bytes, await insidersOf(store.scratch(), borrowerId), today);
  const fileId = derivedId(borrowerId, hash('sha256', bytes));

  await store.transact(async (work) => {
    const others = await currentFiles(work, borrowerId);
    if (others.some(({ id }) => id === fileId)) return;
    const files = [...others, { ...summary, id: fileId, name: fileName, addedAt: work.now }];
    if (files.length > LIMITS.files || sum(files.map(({ payments }) => payments)) > LIMITS.payments)
      refuse({ reason: 'too-many-statements' });
    storeDigest(work, fileId, digest);
    await keepFiles(work, borrowerId, files, (await applicationOf(work, borrowerId))?.id);
  });
  return { fileId };
};

export const removeBorrowerStatement: Handler<'removeBorrowerStatement'> = (
  { store },
  { fileId },
  { id: borrowerId },
) =>
  store.transact(async (work) => {
    const files = await currentFiles(work, borrowerId);
    const file = files.find(({ id }) => id === fileId);
    if (!file) return null;
    const application = await applicationOf(work, borrowerId);
    if (!isRemovable(file, application)) refuse({ reason: 'statement-in-use' });
    const rest = files.filter((each) => each !== file);
    await keepFiles(work, borrowerId, rest, application?.id);
    return null;
  });
