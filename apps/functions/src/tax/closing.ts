import {
  MINUTE,
  nextTaxPeriod,
  startOfMoscowDay,
  sum,
  TAX_QUEUE,
  taxDeadline,
  taxPeriodOf,
  type Kopecks,
  type TaxPeriod,
  type TaxSpan,
  type TaxTask,
} from '@lepta/domain';
import pMap from 'p-map';
import { enqueue, type JobHandler } from '../core/jobs/handler';
import { walkJob } from '../core/jobs/walkJob';
import { postUnlessZero } from '../core/ledger/post';
import type { Context } from '../core/services';
import type { Work } from '../core/store/work';
import type { Subject } from '../core/subject';
import type { Sweep } from '../core/sweeps';
import { readCalendar } from '../portfolio/schedules';
import { latestAccountOf } from '../transfers/latestAccount';
import { closeWallet } from './closeWallet';
import { IncomeReader } from './incomeReader';

/** The mark that holds the day on which a platform that was already running began to withhold. */
export const TAX_BEGAN = 'taxBegan';

/** No function runs for so long. */
const LONGEST_STEP = 15 * MINUTE;

/** A period's document, which is drafted if there is none yet. */
export async function openTaxPeriod(work: Work, span: TaxSpan): Promise<TaxPeriod> {
  if (!(await work.get('taxPeriods', span.id)))
    work.create('taxPeriods', {
      ...span,
      status: 'running',
      deadline: taxDeadline(span, await readCalendar(work)),
      ...{ investors: 0, base: 0, tax: 0, shortfall: 0, refunded: 0, offset: 0 },
      ...{ payable: 0, sent: 0, paid: 0, paidOn: null, payoutId: null },
      createdAt: work.now,
    });
  return work.need('taxPeriods', span.id);
}

async function firstNotBegun(work: Work): Promise<TaxSpan> {
  const newest = await work.list(work.collection('taxPeriods').orderBy('from', 'desc').limit(2));
  const latest = newest.find(({ status }) => status !== 'running');
  if (latest) return nextTaxPeriod(latest);
  const upgrade = await work.get('sweepMarks', TAX_BEGAN);
  if (upgrade) return taxPeriodOf(upgrade.round);
  const [oldest] = await work.list(work.collection('transactions').orderBy('day').orderBy('userId').limit(1));
  return taxPeriodOf(oldest?.day ?? work.today);
}

/** A job's step dates its rows by its start, so one that began before midnight can still add to the old period. */
async function mayStillCredit({ store, now, today }: Context): Promise<boolean> {
  const midnight = startOfMoscowDay(taxPeriodOf(today).from);
  if (now - midnight > LONGEST_STEP) return false;
  const running = store.collection('jobs').where('status', '==', 'pending').where('touchedAt', '<', midnight);
  return (await store.count(running)) > 0;
}

/** Queues the closing of every period that has ended, oldest first. */
const beginTaxClosing: Sweep = {
  schedule: 'everyHour',
  async run(context) {
    if (await mayStillCredit(context)) return;
    await context.store.guarded(async (work) => {
      for (let span = await firstNotBegun(work); span.to < work.today; span = nextTaxPeriod(span)) {
        if ((await openTaxPeriod(work, span)).status !== 'running') continue;
        work.update('taxPeriods', span.id, { status: 'closing' });
        enqueue(work, TAX_QUEUE, { kind: 'close-tax-period', periodId: span.id });
      }
    });
  },
};

/** The refunds and advances that tax has yet to repay. */
export async function owedToOperator(work: Work): Promise<Kopecks> {
  const periods = await work.list(work.collection('taxPeriods'));
  return sum(periods.map(({ refunded, advance = 0, offset }) => refunded + advance - offset));
}

/** The operator takes back, from this period's tax, what it has refunded or advanced for the Treasury. */
async function finish(work: Work, periodId: string): Promise<void> {
  const { status, payable, sent } = await work.need('taxPeriods', periodId);
  if (status === 'closed') return;
  const offset = Math.min(payable - sent, await owedToOperator(work));
  postUnlessZero(work, { type: 'taxTransfer', amount: offset, from: 'taxDue', to: 'operator' });
  work.update('taxPeriods', periodId, { status: 'closed', offset, payable: payable - offset });
}

const closeTaxPeriod: JobHandler<TaxTask> = async (context, job) => {
  const { store, services } = context;
  const period = await store.need('taxPeriods', job.task.periodId);
  if (period.status === 'closed' && !job.retrying) return { cursor: null, processed: 0 };
  // A retry makes up every period that has closed since.
  const periods = job.retrying
    ? await store.list(store.collection('taxPeriods').orderBy('from', 'desc'))
    : [];
  const through = periods.find(({ status }) => status === 'closed') ?? period;
  const reader = new IncomeReader(store);

  const progress = await walkJob(context, job, {
    collection: 'wallets',
    where: (all) => all,
    describe: (_wallet, userId) => ({ userId, cursor: period.from }),
    async apply(work, wallets) {
      const ids = wallets.map(({ id }) => id);
      const userIds = await Promise.all(ids.map((id) => latestAccountOf(work, id)));
      const incomes = await reader.inPeriod(through.id, ids);
      const close = (id: string): Promise<void> =>
        closeWallet(work, id, through, reader, ids.includes(id) ? (incomes.get(id) ?? []) : null);
      await pMap(new Set(userIds), close, { concurrency: services.tuning.concurrency });
    },
  });
  if (progress.cursor === null) await store.guarded((work) => finish(work, period.id));
  return progress;
};

export const taxClosing = (): Subject<Record<never, never>, TaxTask> => ({
  handlers: {},
  jobs: { 'close-tax-period': closeTaxPeriod },
  sweeps: { beginTaxClosing },
});
