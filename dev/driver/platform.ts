import assert from 'node:assert';
import { hash, randomUUID } from 'node:crypto';
import {
  DAY,
  moscowDay,
  type CommandOfKind,
  type Day,
  type Done,
  type InputOf,
  type Instant,
  type Quoted,
  type QuoteOf,
  type ResultOf,
} from '@lepta/domain';
import {
  createBackend,
  DEFAULT_TUNING,
  fenced,
  Store,
  type Backend,
  type Connection,
  type Credentials,
  type Services,
} from '@lepta/functions';

/** Whoever makes a call: a client or a member of staff. */
export interface Actor {
  id: string;
  identifier: string;
  sessionEpoch?: number;
}

type MoneyCommand = CommandOfKind<'confirmed'>;

/** A money action that has its quote and code, and waits to be confirmed. */
export interface Pending<Name extends MoneyCommand> {
  requestId: string;
  quote: QuoteOf<Name>;
  code: string;
  confirm(options?: { code?: string; backend?: Backend }): Promise<ResultOf<Name>>;
}

/** Where the clock starts in tests and benchmarks. */
export const START: Instant = Date.parse('2027-03-01T12:00:00+03:00');

export const codeIn = (text: string): string | null => /^(?:Код|Code) (\d{6})\./.exec(text)?.[1] ?? null;

/** Each actor has a network of their own, in the range kept for examples, as limits by address would stop a crowd. */
function addressOf({ id }: Actor): string {
  const digest = hash('sha256', id);
  return `2001:db8:${digest.slice(0, 4)}:${digest.slice(4, 8)}::1`;
}

export const credentialsOf = (actor: Actor | null): Credentials => ({
  uid: actor?.id ?? null,
  epoch: actor?.sessionEpoch ?? 0,
  sessionAge: 0,
  address: actor ? addressOf(actor) : '127.0.0.1',
});

/** Drives the real handlers in this process, with its own clock and inbox. Jobs run when it is told to. */
export class Platform {
  /** Oldest first. */
  readonly inbox: { to: string; text: string }[] = [];
  readonly services: Services;
  readonly backend: Backend;
  private readonly connection: Connection;

  constructor(
    services: Pick<Services, 'connection'> & Partial<Services>,
    /** It moves a millisecond with each call, so that records keep their order. */
    public now: Instant,
  ) {
    const sender = { send: async (message: { to: string; text: string }) => void this.inbox.push(message) };
    this.services = {
      accounts: {
        createCustomToken: async (uid, { epoch }) => JSON.stringify({ id: uid, sessionEpoch: epoch }),
        revokeRefreshTokens: async () => {},
      },
      email: sender,
      sms: sender,
      clock: () => ++this.now,
      codeSecret: randomUUID(),
      log: { info: () => {}, error: () => {} },
      tuning: DEFAULT_TUNING,
      ...services,
    };
    this.connection = fenced(this.services);
    this.backend = createBackend(this.services);
  }

  get today(): Day {
    return moscowDay(this.now);
  }

  get store(): Store {
    return new Store(this.connection, this.now);
  }

  /** Another server instance on the same data, with any of its services changed. */
  instance(changes: Partial<Services> = {}): Backend {
    return createBackend({ ...this.services, ...changes });
  }

  lastCode(identifier: string): string {
    const code = codeIn(this.inbox.findLast(({ to, text }) => to === identifier && codeIn(text))?.text ?? '');
    assert(code, `No code was sent to ${identifier}`);
    return code;
  }

  /** Signs in, which registers a new identifier. */
  async signIn(identifier: string): Promise<Actor> {
    await this.call(null, 'requestCode', { identifier });
    const { token } = await this.call(null, 'verifyCode', { identifier, code: this.lastCode(identifier) });
    return { ...(JSON.parse(token) as Actor), identifier };
  }

  /** Calls a command that takes no code, under a new request id unless the input has one. */
  call<Name extends CommandOfKind<'direct' | 'once'>>(
    actor: Actor | null,
    name: Name,
    input: InputOf<Name> & { requestId?: string },
  ): Promise<ResultOf<Name>> {
    const data = { requestId: randomUUID(), ...(input as object) };
    return this.backend.call(name, credentialsOf(actor), data) as Promise<ResultOf<Name>>;
  }

  /** The first call of a money action. Await it before the same actor's next, or their codes get mixed up. */
  async begin<Name extends MoneyCommand>(
    actor: Actor,
    name: Name,
    input: InputOf<Name>,
  ): Promise<Pending<Name>> {
    const requestId = randomUUID();
    const send = (backend: Backend, code?: string): Promise<unknown> =>
      backend.call(name, credentialsOf(actor), { ...(input as object), requestId, code });
    const { quote } = (await send(this.backend)) as Quoted<QuoteOf<Name>>;
    const sent = this.lastCode(actor.identifier);
    return {
      requestId,
      quote,
      code: sent,
      confirm: async ({ code = sent, backend = this.backend } = {}) =>
        ((await send(backend, code)) as Done<ResultOf<Name>>).result,
    };
  }

  /** Both calls of a money action. */
  async confirm<Name extends MoneyCommand>(
    actor: Actor,
    name: Name,
    input: InputOf<Name>,
  ): Promise<ResultOf<Name>> {
    return (await this.begin(actor, name, input)).confirm();
  }

  /** Every sweep but the nightly audit, which changes no books and is run by name. */
  get routineSweeps(): string[] {
    return Object.keys(this.backend.sweeps).filter((name) => name !== 'auditNightly');
  }

  /** Runs the named scheduled functions, or the routine ones, and then every job. */
  async sweep(...names: string[]): Promise<void> {
    for (const name of names.length > 0 ? names : this.routineSweeps) {
      const sweep = this.backend.sweeps[name];
      assert(sweep, `No scheduled function is named ${name}`);
      await sweep.run();
    }
    await this.backend.finishJobs();
  }

  /** Moves the clock, then sweeps. */
  async passDays(days: number): Promise<void> {
    this.now += days * DAY;
    await this.sweep();
  }
}
