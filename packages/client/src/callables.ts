import {
  callableOf,
  commands,
  isForStaff,
  PAPER_SECONDS,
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
/** The server's own limit, and the usual wait for its answer to arrive. */
const PAPER_TIMEOUT = PAPER_SECONDS * SECOND + CLIENT_TIMEOUT;
/** A year's statement can take minutes to send over a mobile network. */
const UPLOAD_TIMEOUT = 300 * SECOND;

function timeoutOf(name: CommandName): number {
  if (name === 'renderPaper') return PAPER_TIMEOUT;
  if (name === 'addBorrowerStatement') return UPLOAD_TIMEOUT;
  return isForStaff(commands[name].access) ? STAFF_TIMEOUT : CLIENT_TIMEOUT;
}

const isRefusal = (details: unknown): details is Refusal =>
  typeof details === 'object' && details !== null && 'reason' in details;

/** Calls a Cloud Function. It rejects with `Refused` or `Unanswered`, and nothing else. */
export async function callCommand<Name extends CommandName>(
  functions: Functions,
  name: Name,
  request: RequestOf<Name>,
): Promise<ReplyOf<Name>> {
  const { kind } = commands[name];
  const callable = callableOf(name);
  const body = callable === name ? request : { ...request, command: name };
  const timeout = timeoutOf(name);
  try {
    return (await httpsCallable<unknown, ReplyOf<Name>>(functions, callable, { timeout })(body)).data;
  } catch (error) {
    const { details } = error as FunctionsError;
    if (isRefusal(details)) throw new Refused(details);
    const commits = kind === 'once' || (kind === 'confirmed' && 'code' in request && !!request.code);
    throw new Unanswered(commits ? 'outcome-unknown' : 'unreachable', error);
  }
}
