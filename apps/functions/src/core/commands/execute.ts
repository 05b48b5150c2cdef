import assert from 'node:assert';
import {
  commands,
  envelope,
  refuse,
  Refused,
  seenInput,
  type Command,
  type CommandName,
  type SecondedCommand,
} from '@lepta/domain';
import type { z } from 'zod';
import { openContext } from '../context';
import type { Services } from '../services';
import { Contention } from '../store/store';
import { authorise, requireNeed } from './authorise';
import { MoneyAction } from './confirmation';
import type { ConfirmedHandler, Credentials, DirectHandler, OnceHandler, SecondedHandler } from './handlers';
import { runOnce } from './once';
import { proposing } from './proposals';
import { newRequest } from './requests';
import { ifUnchanged } from './seen';

interface Call {
  name: CommandName;
  /** The subject's types tie it to the command's kind. */
  handler: unknown;
  credentials: Credentials;
  data: unknown;
}

function parse<Output>(schema: z.ZodType<Output>, data: unknown): Output {
  const parsed = schema.safeParse(data ?? {}, { error: ({ code }) => code });
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  refuse({ reason: 'invalid-input', field: issue?.path.join('.') ?? '', problem: issue?.message ?? '' });
}

async function dispatch(services: Services, { name, handler, credentials, data }: Call): Promise<unknown> {
  const command: Command = commands[name];
  const context = await openContext(services);
  const caller = await authorise(context.store, command.access, credentials);
  const input = parse(command.input, data);
  if (command.kind === 'direct') {
    if (command.needs && caller.user) requireNeed(command.needs, caller.user);
    return (handler as DirectHandler<unknown, unknown>)(context, input, caller);
  }

  const { requestId, code, language } = parse(envelope, data);
  const request = newRequest(caller.id, requestId, name, input);
  if (command.kind === 'once') {
    const run =
      'seconded' in command
        ? proposing(name as SecondedCommand, handler as SecondedHandler<unknown, unknown, unknown>)
        : (handler as OnceHandler<unknown, unknown>);
    const { seen } = parse(seenInput, data);
    return runOnce(context, seen ? ifUnchanged(name, seen, run) : run, request, input, caller);
  }

  assert(caller.user, 'Only clients confirm with a code');
  const action = new MoneyAction(
    context,
    handler as ConfirmedHandler<unknown, unknown, unknown>,
    request,
    input,
    caller.user,
  );
  return code ? action.confirm(code) : action.quote(language, caller.address);
}

/** The one path of every command: authorise, parse, check the code, decide, commit. */
export async function execute(services: Services, call: Call): Promise<unknown> {
  const requestId = envelope.shape.requestId.safeParse(
    (call.data as { requestId?: unknown } | null)?.requestId,
  ).data;
  const fields = { command: call.name, uid: call.credentials.uid, requestId };
  try {
    const reply = await dispatch(services, call);
    services.log.info('Command answered', fields);
    return reply;
  } catch (error) {
    if (error instanceof Refused)
      services.log.info('Command refused', { ...fields, reason: error.refusal.reason });
    else
      services.log.error('Command failed', {
        ...fields,
        cause: error instanceof Error ? error.stack : error,
      });
    throw error instanceof Contention ? new Refused({ reason: 'busy' }) : error;
  }
}
