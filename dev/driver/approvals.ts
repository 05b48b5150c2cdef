import assert from 'node:assert';
import {
  awaitsApproval,
  commands,
  type AwaitsApproval,
  type InputOf,
  type ResultOf,
  type SecondedCommand,
} from '@lepta/domain';
import { addStaff } from './people';
import type { Actor, Platform } from './platform';

/** Another member of staff who may approve this command. One is enrolled if there is none. */
export async function colleagueFor(
  platform: Platform,
  staff: Pick<Actor, 'id'>,
  name: SecondedCommand,
): Promise<Actor> {
  const { store } = platform;
  const roles = [...commands[name].access];
  const able = await store.list(
    store.collection('staff').where('roles', 'array-contains-any', [...roles, 'admin']),
  );
  return able.find(({ id }) => id !== staff.id) ?? addStaff(platform, roles);
}

/** Calls a command and, if it needs a second member, has a colleague approve it. Gives its result. */
export async function callSeconded<Name extends SecondedCommand>(
  platform: Platform,
  staff: Actor,
  name: Name,
  input: InputOf<Name>,
): Promise<Exclude<ResultOf<Name>, AwaitsApproval>> {
  type Result = Exclude<ResultOf<Name>, AwaitsApproval>;
  const reply: unknown = await platform.call(staff, name, input as InputOf<Name> & object);
  if (!awaitsApproval(reply)) return reply as Result;
  const { status, result } = await platform.call(
    await colleagueFor(platform, staff, name),
    'approveProposal',
    reply,
  );
  assert.equal(status, 'approved');
  return result as Result;
}
