import { addDays, HOUR, moscowDay, type Day, type Instant } from '@lepta/domain';
import { Dice } from '../driver/dice';
import { ISSUED, OPEN } from './businesses';
import type { Episode } from './cast';
import { arrivals } from './crowd';
import { fillDesks } from './desks';
import { untilIssued, whileOpen } from './fundraising';
import { installments } from './installments';
import { monthEnds } from './statements';
import { STORIES } from './stories';
import { taxPayments } from './taxPayments';
import { officeTime, workingDayBy } from './workingDays';

function stories(today: Day): Episode[] {
  const episodes: Episode[] = [];
  let at = 0;
  for (const { days, play } of STORIES.toSorted((one, other) => other.days - one.days)) {
    // Holidays can bring several stories to one day, where they keep their order.
    at = Math.max(at, officeTime(workingDayBy(addDays(today, -days)), new Dice(`story ${days}`)));
    episodes.push({ at, play }, { at, play: ({ platform }) => platform.backend.finishJobs() });
  }
  return episodes;
}

/** Everything that happens in a demo that ends at `now`, in order. */
export function timeline(now: Instant): Episode[] {
  const today = moscowDay(now);
  const history = [
    ...arrivals(today),
    ...ISSUED.flatMap((business) => [...untilIssued(business, today), ...installments(business, today)]),
    ...OPEN.flatMap((business) => whileOpen(business, today)),
    ...stories(today),
  ];
  const opening = moscowDay(Math.min(...history.map(({ at }) => at)));
  const treasury = [...taxPayments(opening, today), ...monthEnds(opening, today)];
  return [...history, ...treasury, { at: now - HOUR, play: fillDesks }].sort(
    (one, other) => one.at - other.at,
  );
}
