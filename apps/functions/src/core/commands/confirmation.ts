import { isDeepStrictEqual } from 'node:util';
import {
  commands,
  DAY,
  refuse,
  Refused,
  type Done,
  type Language,
  type Quoted,
  type Refusal,
  type User,
} from '@lepta/domain';
import type { Context } from '../services';
import type { StoredRequest } from '../store/collections';
import type { Work } from '../store/work';
import { requireNeed } from './authorise';
import { moneyCodeLimits, strangerLimits } from './codeLimits';
import { CodeSlot } from './codes';
import type { ConfirmedHandler, Decision } from './handlers';
import { earlierUse } from './requests';

export type Outcome<Result> = Done<Result> | { status: 'refused'; refusal: Refusal };

/** A money action that came back with its code. */
export interface Confirmation<Result> {
  user: User;
  /** The id of its document in `requests`, for reading ahead. */
  requestKey: string;
  /**
   * Checks the code, decides again, and drafts the action with its result. A refusal is returned, and drafts
   * nothing but a counted attempt, so several confirmations can share one unit of work.
   */
  redeem(work: Work): Promise<Outcome<Result>>;
}

const refused = (refusal: Refusal): Outcome<never> => ({ status: 'refused', refusal });

function asOutcome(error: unknown): Outcome<never> {
  if (error instanceof Refused) return refused(error.refusal);
  throw error;
}

/** One money action, which is called twice with the same request id: for a quote, then with the code. */
export class MoneyAction<Input, Quote, Result> {
  private readonly slot: CodeSlot;

  constructor(
    private readonly context: Context,
    private readonly handler: ConfirmedHandler<Input, Quote, Result>,
    private readonly request: StoredRequest,
    private readonly input: Input,
    private readonly user: User,
  ) {
    this.slot = new CodeSlot(context, 'requests', request.id, user.sessionEpoch);
  }

  /** Validates the action, and only then sends a code. */
  async quote(language: Language, address: string): Promise<Quoted<Quote> | Done<Result>> {
    const { context, request, user, slot } = this;
    await this.handler.beforeQuote?.(context, user);
    const step = await context.store.guarded(async (work) => {
      const done = await this.earlierResult(work);
      if (done) return done;
      const { quote, purpose, sendTo = user.identifier } = await this.decide(work);
      const limits = moneyCodeLimits(work, user.id, request.command);
      if (sendTo !== user.identifier) limits.push(...strangerLimits(work, sendTo, address));
      const { code, sent } = await slot.draw(work, limits);
      work.set('requests', { ...request, quote, code: sent, expireAt: new Date(work.now + DAY) });
      return { quote, purpose, code, sendTo };
    });
    if ('status' in step) return step;
    const sent = await slot.send(step.code, step.sendTo, step.purpose, language);
    return { status: 'code-sent', quote: step.quote, ...sent };
  }

  /** Using up the code, moving the money and storing the result are one commit. */
  async confirm(code: string): Promise<Done<Result>> {
    const { context, handler, request, input, user } = this;
    const redeem = (work: Work): Promise<Outcome<Result>> => this.redeem(work, code);
    const outcome = handler.commit
      ? await handler.commit(context, input, { user, requestKey: request.id, redeem })
      : // Repeats and wrong codes are answered first without locks, so a burst of guesses blocks nothing.
        ((await context.store.guarded((work) => this.admit(work, code))) ??
        (await context.store.transact(redeem, handler.changesSummary && ['summaries', user.id])));
    return outcome.status === 'done' ? outcome : refuse(outcome.refusal);
  }

  private async redeem(work: Work, code: string): Promise<Outcome<Result>> {
    const step =
      (await this.admit(work, code).catch(asOutcome)) ?? (await this.decide(work).catch(asOutcome));
    if ('status' in step) return step;

    const { id, quote } = await work.need('requests', this.request.id);
    if (!isDeepStrictEqual(step.quote, quote)) return refused({ reason: 'quote-changed', quote: step.quote });

    const result = await step.apply();
    await this.slot.useUp(work);
    work.update('requests', id, { done: true, result, expireAt: null });
    return { status: 'done', result };
  }

  /** The outcome of a repeat or of a bad code, or null if the action may go ahead. */
  private async admit(work: Work, code: string): Promise<Outcome<Result> | null> {
    const done = await this.earlierResult(work);
    if (done) return done;
    const refusal = await this.slot.check(work, code);
    return refusal && refused(refusal);
  }

  private async earlierResult(work: Work): Promise<Done<Result> | null> {
    const earlier = await earlierUse(work, this.request);
    return earlier?.done ? { status: 'done', result: earlier.result as Result } : null;
  }

  private async decide(work: Work): Promise<Decision<Quote, Result>> {
    const { needs } = commands[this.request.command];
    if (needs) requireNeed(needs, this.user);
    return this.handler.decide(work, this.input, this.user);
  }
}
