import { MAX_OFFERS_CHANGED, type MarketOffer } from '@lepta/domain';
import { useState } from 'react';

interface OfferSelection {
  /** Those that are still open. They stay chosen from one search to the next. */
  chosen: MarketOffer[];
  full: boolean;
  /** How many of those found are not chosen, and how many of these there is room for. */
  unchosen: number;
  addable: number;
  toggle(id: string, on: boolean): void;
  addFound(): void;
  clear(): void;
}

export function useOfferSelection(open: MarketOffer[], found: MarketOffer[]): OfferSelection {
  const [ids, setIds] = useState<string[]>([]);
  const chosen = open.filter(({ id }) => ids.includes(id));
  const unchosen = found.filter(({ id }) => !ids.includes(id));
  const addable = unchosen.slice(0, MAX_OFFERS_CHANGED - chosen.length);
  return {
    chosen,
    full: chosen.length >= MAX_OFFERS_CHANGED,
    unchosen: unchosen.length,
    addable: addable.length,
    toggle: (id, on) => setIds(on ? [...ids, id] : ids.filter((each) => each !== id)),
    addFound: () => setIds([...ids, ...addable.map(({ id }) => id)]),
    clear: () => setIds([]),
  };
}
