import { addDays, AUDIT_ROTATION_NIGHTS, type AuditRun, type Day } from '@lepta/domain';
import type { Query } from 'firebase-admin/firestore';
import { enqueue, type JobHandler, type Progress } from '../core/jobs/handler';
import { alertAdmins } from '../core/messaging/alerts';
import type { Context } from '../core/services';
import type { Store } from '../core/store/store';
import type { Work } from '../core/store/work';
import type { Sweep } from '../core/sweeps';
import { archiveSummaries } from '../portfolio/archive';
import { draftFindings } from './findings';
import { PASSES, ROTATED } from './passes';

/** A query can name no more. After a longer gap, the following nights catch up. */
const MOST_DAYS = 30;

async function nextShare(
  store: Store,
  scope: keyof typeof ROTATED,
  last: AuditRun | undefined,
): Promise<AuditRun['rotation'][typeof scope]> {
  const after = !last || last.rotation[scope].wraps ? '' : last.rotation[scope].through;
  const everyone = await store.count(store.collection(ROTATED[scope]) as Query);
  return { after, through: after, left: Math.ceil(everyone / AUDIT_ROTATION_NIGHTS), wraps: false };
}

export const auditNightly: Sweep = {
  schedule: 'everyHour',
  hours: [3],
  async run({ store, today, now }) {
    const [last] = await store.list(store.collection('auditRuns').orderBy('id', 'desc').limit(1));
    if (last && (last.id >= today || last.finishedAt === null)) return;

    const yesterday = addDays(today, -1);
    const from = last ? addDays(last.to, 1) : yesterday;
    const furthest = addDays(from, MOST_DAYS - 1);
    const run: AuditRun = {
      id: today,
      from,
      to: furthest < yesterday ? furthest : yesterday,
      pass: 0,
      cursor: '',
      rotation: {
        investor: await nextShare(store, 'investor', last),
        loan: await nextShare(store, 'loan', last),
      },
      checked: { investor: 0, loan: 0, house: 0 },
      differing: 0,
      createdAt: now,
      finishedAt: null,
    };
    await store.guarded(async (work) => {
      if (await work.get('auditRuns', today)) return;
      work.create('auditRuns', run);
      enqueue(work, 'audit', { kind: 'audit-books', day: today });
    });
  },
};

async function finish({ store }: Context, work: Work, day: Day): Promise<void> {
  const differing = await store.count(store.collection('auditFindings').where('status', '==', 'differs'));
  work.update('auditRuns', day, { differing, finishedAt: work.now });
  if (differing === 0) return;
  await alertAdmins(work, `audit ${day}`, {
    subject: { ru: 'расхождения в учёте', en: 'differences in the books' },
    text: {
      ru: `Ночная проверка нашла цифры, которые не сходятся с записями. Инвесторов, займов и счетов с расхождениями: ${differing}. Откройте раздел «Проверка учёта».`,
      en: `The nightly audit found figures that their records do not explain. Investors, loans and accounts that differ: ${differing}. Open “Audit of the books” in the back-office.`,
    },
  });
}

/** The run holds its own place, and commits it with the findings, so no step counts twice. */
export const continueAudit: JobHandler<{ day: Day }> = (context, { task: { day } }) =>
  context.store.guarded(async (work): Promise<Progress> => {
    const run = await work.need('auditRuns', day);
    const pass = PASSES[run.pass];
    if (!pass) {
      if (run.finishedAt === null) await finish(context, work, day);
      return { cursor: null, processed: 0 };
    }

    const page = await pass(context.store, run, context.services.tuning.chunkSize);
    const audited = await draftFindings(context, work, page.subjects);
    const investors = audited.filter(({ scope }) => scope === 'investor').map(({ subjectId }) => subjectId);
    await archiveSummaries(context, investors);
    const checked = { ...run.checked };
    for (const { scope } of audited) checked[scope]++;
    const place = page.cursor ? { pass: run.pass, cursor: page.cursor } : { pass: run.pass + 1, cursor: '' };
    work.update('auditRuns', day, { ...place, checked, rotation: page.rotation ?? run.rotation });
    return { cursor: `${place.pass}:${place.cursor}`, processed: audited.length };
  });
