import type { Instant, Language } from '@lepta/domain';
import type { Format } from '../../format/formats';

type Sentence = Record<Language, string>;

export type Wording<Refusal> = Sentence | ((refusal: Refusal, format: Format) => Sentence);

/** A sentence for each reason of a subject, so that a reason without one fails the type check. */
export type RefusalWording<Refusal extends { reason: string }> = {
  [Reason in Refusal['reason']]: Wording<Refusal & { reason: Reason }>;
};

/** What has reached its ceiling, and when to try again. */
export const withRetryTime =
  ({ ru, en }: Sentence): Wording<{ retryAt: Instant }> =>
  ({ retryAt }, { day, time }) => ({
    ru: `${ru} Повторите ${day(retryAt)} после ${time(retryAt)} по Москве.`,
    en: `${en} Try again on ${day(retryAt)} after ${time(retryAt)} Moscow time.`,
  });
