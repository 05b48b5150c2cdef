import { CALLABLES } from '@lepta/domain';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { createBackend } from '../backend';
import { DEFAULT_TUNING, type Services } from '../core/services';
import { connect } from '../core/store/connection';
import { SCHEDULES, type Schedule } from '../core/sweeps';
import { answer } from './answer';
import { JOB, sizingOf, SWEEP, TIME_ZONE } from './options';

/** Every function by its name: the callables, the schedules and the job trigger. */
export function cloudFunctions(
  services: Pick<Services, 'email' | 'sms' | 'clock' | 'codeSecret'>,
  secrets: GlobalOptions['secrets'] = [],
): Record<string, unknown> {
  const backend = createBackend({
    ...services,
    connection: connect(getFirestore()),
    accounts: getAuth(),
    log: logger,
    tuning: DEFAULT_TUNING,
  });

  const callables = CALLABLES.map((name) => {
    const { maxBodyBytes, ...sizing } = sizingOf(name);
    return [name, onCall({ ...sizing, secrets }, (request) => answer(backend, name, request))];
  });
  const schedules = Object.entries(SCHEDULES).map(([name, schedule]) => [
    name,
    onSchedule(
      { ...SWEEP, secrets, schedule, timeZone: TIME_ZONE, retryCount: 3, minBackoffSeconds: 60 },
      ({ scheduleTime }) => backend.runSchedule(name as Schedule, Date.parse(scheduleTime)),
    ),
  ]);
  const runJob = onDocumentCreated({ ...JOB, secrets, document: 'jobs/{id}', retry: true }, ({ params }) =>
    backend.runJob(params.id),
  );

  return { ...Object.fromEntries([...callables, ...schedules]), runJob };
}
