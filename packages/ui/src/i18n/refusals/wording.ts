import type { Instant, Language, Tighter } from '@lepta/domain';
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

/** A refusal, followed by what can be invested where its own figure would not do. */
export const withLargest =
  <Refusal extends Tighter>(wording: (refusal: Refusal, format: Format) => Sentence): Wording<Refusal> =>
  (refusal, format) => {
    const { ru, en } = wording(refusal, format);
    if (refusal.largest === undefined) return { ru, en };
    const largest = format.money(refusal.largest);
    return refusal.largest > 0
      ? { ru: `${ru} Вы можете вложить до ${largest}.`, en: `${en} You can invest up to ${largest}.` }
      : {
          ru: `${ru} Сейчас вложить в этот заём не получится.`,
          en: `${en} You cannot invest in this loan for now.`,
        };
  };
