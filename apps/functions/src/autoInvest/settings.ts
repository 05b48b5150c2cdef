import type { AutoInvestSettings, Strategy } from '@lepta/domain';
import { derivedId } from '../core/store/ids';

/** An investor's settings as they are stored. */
export const settingsOf = (id: string, strategy: Strategy, enabled: boolean): AutoInvestSettings => ({
  id,
  userId: id,
  enabled,
  ...strategy,
  ...(strategy.market && { marketLot: derivedId('market', id) }),
});
