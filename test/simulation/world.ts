import { randomUUID } from 'node:crypto';
import {
  Refused,
  type CommandName,
  type InputOf,
  type Position,
  type ReplyOf,
  type ResultOf,
  type Role,
  type StaffRole,
} from '@lepta/domain';
import type { Backend, Connection, Write } from '@lepta/functions';
import type { Stored, StoredName } from '../../apps/functions/src/core/store/collections';
import { Tally } from '../../apps/functions/src/core/ledger/differences';
import { credentialsOf, Platform, type Actor } from '../../dev/driver/platform';
import type { Bank } from './bank';
import { CommitRules, created } from './commitRules';
import { ALL_STATUSES, statusesIn, type Coverage } from './coverage';
import { Dice } from '../../dev/driver/dice';
import { isFault, observed, unreliable, unreliableSender } from './faults';
import type { Insider } from './insider';
import { isMigrated } from './loans';
import { Mirror } from './mirror';
import { kindsOfTrade } from './tradeRules';

const START = Date.parse('2027-12-05T10:00:00+03:00');

/** Sends a money action's code, perhaps long after it was quoted. */
export type Confirm = () => Promise<unknown>;

/** One run's platform, people and bank, and the ways in which they act. */
export class World {
  readonly dice: Dice;
  readonly mirror = new Mirror();
  /** Free of faults, for setting up and checking. */
  readonly platform: Platform;
  readonly breaches: string[] = [];
  readonly quoted: Confirm[] = [];
  bank: Bank;
  staff: Record<StaffRole, Actor>;
  secondAdmin: Actor;
  insider: Insider;
  steps = 0;
  /** What investors were told they had withdrawn. */
  withdrawn = 0;
  /** The path of the record that a move has damaged. No other may be set aside. */
  damaged: string | null = null;
  /** During a race, how often each document has been written. */
  private raced: Tally | null = null;
  private readonly instances: Backend[];

  constructor(
    connection: Connection,
    seed: number,
    readonly coverage: Coverage,
  ) {
    this.dice = new Dice(`moves ${seed}`);
    const rules = new CommitRules(this.mirror);
    const watched = observed(connection, (writes) => {
      for (const write of writes) this.follow(write);
      this.countTrades(writes);
      this.breaches.push(...rules.breaches(writes, !this.raced));
    });
    const log = {
      info() {},
      error: (message: string, fields: { record?: string }) => {
        if (message.includes('set aside') && fields.record !== this.damaged)
          this.breaches.push(`${message}: ${JSON.stringify(fields)}`);
      },
    };
    // Small pages and chunks, so that a job of a few dozen holders can die part-way. The emulator scans the whole
    // ledger for each of a day's sums, so only the busiest days are added up in that way.
    this.platform = new Platform(
      {
        connection: watched,
        log,
        tuning: { pageSize: 40, chunkSize: 20, concurrency: 3, quietDayRows: 600, formatLease: Infinity },
      },
      START,
    );

    const weather = {
      dice: new Dice(`faults ${seed}`),
      onFault: (name: string) => coverage.faults.add(name, 1),
    };
    const sender = unreliableSender(this.platform.services.sms, weather);
    this.instances = [1, 2, 3].map(() =>
      this.platform.instance({ connection: unreliable(watched, weather), email: sender, sms: sender }),
    );
  }

  get today() {
    return this.platform.today;
  }

  /** A document that suits the move, or now and then one that does not. */
  some<Name extends StoredName>(name: Name, suits: (document: Stored[Name]) => unknown = () => true) {
    const all = this.mirror.all(name).filter((document) => !this.insider.owns(document));
    return this.dice.pick(this.dice.chance(0.03) ? all : all.filter(suits));
  }

  client(role: Role) {
    return this.some(
      'users',
      (user) => user.role === role && user.kycStatus === 'approved' && !user.closedAt,
    );
  }

  /** Runs on one of three server instances. A fault ends it quietly, and any other error ends the run. */
  async onServer(action: (backend: Backend) => Promise<unknown>, faultName: string) {
    await action(this.dice.pick(this.instances)).catch((error) => {
      if (!isFault(error)) throw error;
      this.coverage.faults.add(faultName, 1);
    });
  }

  /** Calls until it has an answer, under one request id. A refusal gives undefined. */
  async call<Name extends CommandName>(
    actor: Actor | null,
    name: Name,
    input: InputOf<Name>,
  ): Promise<ReplyOf<Name> | undefined> {
    const data = { requestId: randomUUID(), ...(input as object) };
    this.steps++;
    for (;;) {
      const reply = await this.send(actor, name, data);
      if (reply !== 'unknown') return reply;
    }
  }

  /** Asks for a money action's code. After a lost answer its sender repeats the call, or asks what happened. */
  async quote<Name extends CommandName>(
    actor: Actor,
    name: Name,
    input: InputOf<Name>,
    onDone?: (result: ResultOf<Name>) => void,
  ): Promise<Confirm | undefined> {
    const requestId = randomUUID();
    if (!(await this.call(actor, name, { ...(input as object), requestId } as InputOf<Name>)))
      return undefined;
    const data = { ...(input as object), requestId, code: this.platform.lastCode(actor.identifier) };
    let told = false;
    return async () => {
      this.steps++;
      if (this.dice.chance(0.03))
        await this.send(actor, name, { ...data, code: data.code === '000000' ? '000001' : '000000' });
      let reply: unknown = 'unknown';
      do reply = await this.send(actor, name, data);
      while (reply === 'unknown' && this.dice.chance(0.5));
      if (reply === 'unknown') reply = await this.call(actor, 'resolveRequest', { requestId });
      if (reply?.status === 'done' && !told) {
        told = true;
        onDone?.(reply.result);
      }
    };
  }

  /** A whole money action. Some codes are kept to be sent after other moves. */
  async act(...action: Parameters<World['quote']>) {
    const confirm = await this.quote(...action);
    if (confirm && this.dice.chance(0.1)) this.quoted.push(confirm);
    else await confirm?.();
  }

  async atOnce(actions: (Confirm | undefined)[]) {
    this.coverage.faults.add('calls at once', 1);
    const raced = (this.raced = new Tally());
    const endings = await Promise.allSettled(actions.map((action) => action?.()));
    this.raced = null;
    const contested = [...raced].flatMap(([path, writes]) => (writes > 1 ? path : []));
    await this.mirror.refresh(this.platform.store, contested);
    for (const ending of endings) if (ending.status === 'rejected') throw ending.reason;
  }

  private async send<Name extends CommandName>(actor: Actor | null, name: Name, data: object) {
    try {
      const reply = await this.dice.pick(this.instances).call(name, credentialsOf(actor), data);
      if (reply?.status !== 'code-sent') this.coverage.commands.add(name, 1);
      return reply;
    } catch (error) {
      if (isFault(error)) return 'unknown';
      if (!(error instanceof Refused)) throw new Error(`${name} crashed`, { cause: error });
      this.coverage.refusals.add(error.refusal.reason, 1);
      return undefined;
    }
  }

  private follow(write: Write) {
    this.mirror.follow(write);
    this.raced?.add(write.path, 1);
    if (write.kind === 'delete') return;
    for (const status of statusesIn(write.path.split('/')[0], write.data)) {
      this.coverage.statuses.add(status, 1);
      if (!ALL_STATUSES.includes(status)) this.breaches.push(`the coverage report does not list ${status}`);
    }
  }

  private countTrades(writes: Write[]) {
    for (const bought of created<Position>(writes, 'positions')) {
      if (bought.source !== 'secondary') continue;
      for (const kind of kindsOfTrade(this.mirror, bought, writes)) this.coverage.trades.add(kind, 1);
      if (isMigrated(this.mirror, bought.loanId)) this.coverage.trades.add('of a migrated loan', 1);
    }
  }
}

/** How often a move is made, and the move. One with nothing to act on does nothing. */
export type Moves = Record<string, [weight: number, move: (world: World) => Promise<unknown>]>;
