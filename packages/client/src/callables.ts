import {
  commands,
  Refused,
  SECOND,
  type CommandName,
  type Refusal,
  type ReplyOf,
  type RequestOf,
} from '@lepta/domain';
import { httpsCallable, type Functions, type FunctionsError } from 'firebase/functions';
import { Unanswered } from './failure';

const CLIENT_TIMEOUT = 30 * SECOND;
/** Staff import statements and reconcile the ledger. */
const STAFF_TIMEOUT = 300 * SECOND;

const isRefusal = (details: unknown): details is Refusal =>
  typeof details === 'object' && details !== null && 'reason' in details;

/** Calls a Cloud Function. It rejects with `Refused` or `Unanswered`, and nothing else. */
export async function callCommand<Name extends CommandName>(
  functions: Functions,
  name: Name,
  request: RequestOf<Name>,
): Promise<ReplyOf<Name>> {
  const { kind, access }: { kind: string; access: unknown } = commands[name];
  const timeout = Array.isArray(access) ? STAFF_TIMEOUT : CLIENT_TIMEOUT;
  try {
    return (await httpsCallable<RequestOf<Name>, ReplyOf<Name>>(functions, name, { timeout })(request)).data;
  } catch (error) {
    const { details } = error as FunctionsError;
    if (isRefusal(details)) throw new Refused(details);
    const commits = kind === 'once' || (kind === 'confirmed' && 'code' in request);
    throw new Unanswered(commits ? 'outcome-unknown' : 'unreachable', error);
  }
}
