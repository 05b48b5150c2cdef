import type { walletCommands } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { payClosedWallet, tellOfMoneyLeftBehind } from './closedWallets';
import { collectDebts } from './debts';
import { forwardLateMoney } from './lateMoney';
import { saveBankAccount, withdraw } from './withdrawals';

export const wallet = (): Subject<typeof walletCommands> => ({
  handlers: { saveBankAccount, withdraw, payClosedWallet },
  jobs: {},
  sweeps: { collectDebts, forwardLateMoney, tellOfMoneyLeftBehind },
});
