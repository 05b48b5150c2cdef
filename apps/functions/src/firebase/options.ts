import { FUNCTIONS_REGION, PAPER_SECONDS, type CallableName } from '@lepta/domain';
import type { GlobalOptions } from 'firebase-functions/options';

type Sizing = Pick<GlobalOptions, 'memory' | 'cpu' | 'timeoutSeconds' | 'concurrency' | 'maxInstances'> & {
  region: string;
};
type CallableSizing = Sizing & { maxBodyBytes: number };

const KIB = 1024;
const MIB = 1024 * KIB;

export const TIME_ZONE = 'Europe/Moscow';

/** Concurrency above 1 needs a whole CPU. */
const EVERYWHERE = { region: FUNCTIONS_REGION, cpu: 1, memory: '512MiB' } satisfies Sizing;

/** 540 s is the most that an event trigger may have. */
export const JOB: Sizing = {
  ...EVERYWHERE,
  memory: '1GiB',
  timeoutSeconds: 540,
  concurrency: 4,
  maxInstances: 10,
};

export const SWEEP: Sizing = { ...JOB, concurrency: 1, maxInstances: 1 };

const CALLABLE: CallableSizing = {
  ...EVERYWHERE,
  timeoutSeconds: 60,
  concurrency: 40,
  maxInstances: 5,
  maxBodyBytes: 64 * KIB,
};

const EXCEPTIONS: Partial<Record<CallableName, Partial<CallableSizing>>> = {
  // Orders that meet in one instance share a commit, so few busy instances beat many idle ones.
  invest: { memory: '1GiB', concurrency: 500, maxInstances: 3 },
  // Most of what the phone app does goes through it.
  client: { maxInstances: 10 },
  // The BIK directory comes through it, in base64.
  staff: { maxBodyBytes: 3 * MIB },
  renderPaper: { memory: '1GiB', timeoutSeconds: PAPER_SECONDS, concurrency: 8 },
  uploadStatement: { memory: '2GiB', timeoutSeconds: 540, concurrency: 2, maxBodyBytes: 10 * MIB },
  addBorrowerStatement: { memory: '2GiB', timeoutSeconds: 300, concurrency: 4, maxBodyBytes: 21 * MIB },
};

export const sizingOf = (name: CallableName): CallableSizing => ({ ...CALLABLE, ...EXCEPTIONS[name] });
