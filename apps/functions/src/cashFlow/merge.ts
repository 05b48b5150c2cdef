import { sum, type Day, type Kopecks } from '@lepta/domain';
import type { AccountDigest, Digest, Flow } from './digest';
import { groupBy } from '../core/groupBy';

/** An account's day, or as much of it as one file has. */
interface AccountDay {
  opening: Kopecks;
  closing: Kopecks;
  flows: Flow[];
}

/** A day that some statement shows, over all the accounts. */
export interface BusinessDay {
  flows: Flow[];
  /** Null if an account's statement for the day is missing. */
  closing: Kopecks | null;
}

const net = (flows: readonly Flow[]): Kopecks => sum(flows.map(({ amount }) => amount));

/** Parts that overlap share their like payments. One that opens at another's closing balance shares none. */
function joinParts(parts: readonly AccountDay[]): Flow[] {
  const adjoining = parts.flatMap((first) =>
    parts
      .filter(
        ({ opening, closing }) => opening === first.closing && ![first.opening, closing].includes(opening),
      )
      .map((second) => [...first.flows, ...second.flows]),
  );
  const most = new Map<string | undefined, Flow[]>();
  for (const flows of [...parts.map((part) => part.flows), ...adjoining])
    for (const [mark, alike] of groupBy(flows, (flow) => flow.mark))
      if (alike.length > (most.get(mark)?.length ?? 0)) most.set(mark, alike);
  return [...most.values()].flat();
}

function mergeDay(parts: readonly AccountDay[]): AccountDay | undefined {
  const active = parts.filter(({ flows }) => flows.length > 0);
  const [first, second] = active;
  if (!first || !second) return first ?? parts.at(-1);
  const whole = active.find(({ flows }) => !flows[0]?.mark);
  if (whole) return whole;

  const flows = joinParts(active);
  const moved = net(flows);
  const earliest = active.find((part) => active.some(({ closing }) => closing === part.opening + moved));
  const { opening } = earliest ?? first;
  return { opening, closing: opening + moved, flows };
}

/** The account's days in the order given, with a hole for each that no file shows. */
function mergeAccount(files: readonly AccountDigest[], days: readonly Day[]): (AccountDay | undefined)[] {
  const series = files
    .toSorted((a, b) => a.from.localeCompare(b.from) || a.to.localeCompare(b.to) || a.opening - b.opening)
    .map((file) => {
      const earlier = Object.entries(file.flows).filter(([day]) => day < (days[0] ?? ''));
      let closing = file.opening + net(earlier.flatMap(([, flows]) => flows));
      return days.map((day): AccountDay | undefined => {
        if (day < file.from || day > file.to) return undefined;
        const [opening, flows] = [closing, file.flows[day] ?? []];
        closing += net(flows);
        return { opening, closing, flows };
      });
    });
  return days.map((_, index) => mergeDay(series.flatMap((each) => each[index] ?? [])));
}

/** An account whose statements begin with no money had not been opened, and one that ends with none was closed. */
function balancesOf(account: readonly (AccountDay | undefined)[]): (Kopecks | null)[] {
  const [first, last] = [account.findIndex(Boolean), account.findLastIndex(Boolean)];
  return account.map((day, index) => {
    if (day) return day.closing;
    if (index < first) return account[first]?.opening === 0 ? 0 : null;
    return index > last && account[last]?.closing === 0 ? 0 : null;
  });
}

/** Counts each payment of these consecutive days once, however the files overlap and in whatever order they came. */
export function mergeDigests(digests: readonly Digest[], days: readonly Day[]): Map<Day, BusinessDay> {
  const byAccount = groupBy(
    digests.flatMap((digest) => digest.accounts),
    ({ id }) => id,
  );
  const accounts = [...byAccount.values()]
    .map((files) => mergeAccount(files, days))
    .filter((account) => account.some(Boolean));
  const balances = accounts.map(balancesOf);

  const merged = new Map<Day, BusinessDay>();
  for (const [index, day] of days.entries()) {
    const shown = accounts.flatMap((account) => account[index] ?? []);
    const closings = balances.flatMap((account) => account[index] ?? []);
    if (shown.length > 0)
      merged.set(day, {
        flows: shown.flatMap(({ flows }) => flows),
        closing: closings.length === accounts.length ? sum(closings) : null,
      });
  }
  return merged;
}
