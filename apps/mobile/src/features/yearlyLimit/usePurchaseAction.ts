import { mustDeclare, type InputOf } from '@lepta/domain';
import { useState } from 'react';
import { useMoneyAction, type MoneyAction } from '@/features/money';
import { useBuyer, useToday } from '@/hooks';

export type PurchaseCommand = 'invest' | 'buyOffer' | 'buyBasket' | 'placeAutoInvest';

export interface PurchaseAction<Name extends PurchaseCommand> extends MoneyAction<Name> {
  /** Set while the purchase waits for the answer about other platforms. */
  question: { onAnswered(): void; onClose(): void } | null;
}

/** A money action that uses the yearly limit. Once a year it asks about other platforms before a code is sent. */
export function usePurchaseAction<Name extends PurchaseCommand>(name: Name): PurchaseAction<Name> {
  const action = useMoneyAction(name);
  const buyer = useBuyer().data;
  const today = useToday();
  const [waiting, setWaiting] = useState<InputOf<Name> | null>(null);

  return {
    ...action,
    question:
      waiting && !action.error
        ? { onAnswered: () => action.start(waiting), onClose: () => setWaiting(null) }
        : null,
    start(input) {
      if (buyer && mustDeclare(buyer, today)) {
        action.reset();
        setWaiting(input);
      } else {
        setWaiting(null);
        action.start(input);
      }
    },
    reset() {
      setWaiting(null);
      action.reset();
    },
    close() {
      setWaiting(null);
      action.close();
    },
  };
}
